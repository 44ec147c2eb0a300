import { useWindowDimensions } from 'react-native';

export const SIDEBAR_WIDTH = 264;
export const MAX_SHEET_WIDTH = 560;

interface Layout {
  /** The workspace has a sidebar instead of bottom tabs. */
  isTablet: boolean;
  /** Side panels fit beside the content instead of opening as sheets. */
  isWide: boolean;
}

/** Chooses by window size, so that Split View and rotation work. A phone in landscape is too low for the sidebar. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= 768 && height >= 500;
  return { isTablet, isWide: isTablet && width >= 1100 };
}
