import { useWindowDimensions } from 'react-native';

export const SIDEBAR_WIDTH = 264;
export const MAX_SHEET_WIDTH = 560;

interface Layout {
  /** The workspace has a sidebar instead of bottom tabs. */
  isTablet: boolean;
  /** Side panels fit beside the content instead of opening as sheets. */
  isWide: boolean;
  /** A phone in landscape: too low for the sidebar, or for stacked bars. */
  isShort: boolean;
}

/** Chooses by window size, so that Split View and rotation work. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isShort = height < 500 && width >= 640;
  const isTablet = width >= 768 && !isShort;
  return { isTablet, isWide: isTablet && width >= 1100, isShort };
}
