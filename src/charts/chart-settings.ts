import { z } from 'zod';

export const CHART_TYPES = ['bar', 'line', 'pie', 'number', 'table'] as const;

/** A null `xColumn` and an empty `yColumns` are chosen from each result. */
export const chartSettingsSchema = z.object({
  chartType: z.enum(CHART_TYPES),
  xColumn: z.string().nullable(),
  yColumns: z.array(z.string()),
});

export type ChartSettings = z.infer<typeof chartSettingsSchema>;
export type ChartType = ChartSettings['chartType'];

/** Only these types draw more than one Y column. */
export function hasAxes(chartType: ChartType): chartType is 'bar' | 'line' {
  return chartType === 'bar' || chartType === 'line';
}
