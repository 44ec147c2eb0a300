import { OTHER_SERIES_COLOR, SERIES_COLORS } from '../../theme/colors';

/** The thirteenth slice of a pie is "Other", which is grey. */
export function getSeriesColor(index: number): string {
  return SERIES_COLORS[index] ?? OTHER_SERIES_COLOR;
}
