import type { Dashboard, Widget } from '../../src/dashboards/dashboard';

/** The title is also the id. Columns are chosen from the result unless `overrides` names them. */
export function buildWidget(
  title,
  chartType = 'bar',
  sql = 'SELECT 1',
  overrides = {},
): Widget {
  return {
    id: title,
    title,
    sql,
    chartType,
    xColumn: null,
    yColumns: [],
    ...overrides,
  };
}

/** The name is also the id. */
export function buildDashboard(name, widgets = []): Dashboard {
  return { id: name, name, widgets, updatedAt: '2026-10-01T09:00:00.000Z' };
}
