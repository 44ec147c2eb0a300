import { useWindowDimensions } from 'react-native';

export const SIDEBAR_WIDTH = 264;
export const MAX_SHEET_WIDTH = 560;

interface Layout {
  /** The workspace has a sidebar instead of bottom tabs. */
  isTablet: boolean;
  /** Side panels fit beside the content instead of opening as sheets. */
  isWide: boolean;
}

/** Chooses by window width, so that Split View and rotation work. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isTablet: width >= 768, isWide: width >= 1100 };
}
