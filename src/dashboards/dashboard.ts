import { z } from 'zod';
import { chartSettingsSchema } from '../charts/chart-settings';

const widgetSchema = chartSettingsSchema.extend({
  id: z.string(),
  title: z.string(),
  sql: z.string(),
});

export const dashboardSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** In display order. */
  widgets: z.array(widgetSchema),
  updatedAt: z.iso.datetime(),
});

export type Widget = z.infer<typeof widgetSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
