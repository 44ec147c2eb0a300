import { partition } from 'es-toolkit';
import type { Dashboard, Widget } from './dashboard';

export type DashboardChange = { dashboardId: string } & (
  | { type: 'createDashboard'; name: string; widgets: Widget[] }
  | { type: 'renameDashboard'; name: string }
  | { type: 'deleteDashboard' }
  /** Replaces the widget with the same id, or else appends. */
  | { type: 'saveWidget'; widget: Widget }
  | { type: 'deleteWidget'; widgetId: string }
  | { type: 'moveWidget'; widgetId: string; toIndex: number }
);

function upsertItem<Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(current => (current.id === item.id ? item : current))
    : [...items, item];
}

function moveWidget(
  widgets: Widget[],
  widgetId: string,
  toIndex: number,
): Widget[] {
  const [moved, others] = partition(widgets, ({ id }) => id === widgetId);
  return [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)];
}

/** Throws if `change` edits a dashboard that does not exist. */
export function applyChange(
  dashboards: Dashboard[],
  change: DashboardChange,
): Dashboard[] {
  const id = change.dashboardId;
  const updatedAt = new Date().toISOString();
  if (change.type === 'createDashboard') {
    const { name, widgets } = change;
    return upsertItem(dashboards, { id, name, widgets, updatedAt });
  }
  if (change.type === 'deleteDashboard') {
    return dashboards.filter(dashboard => dashboard.id !== id);
  }

  const dashboard = dashboards.find(candidate => candidate.id === id);
  if (!dashboard) {
    throw new Error(`No dashboard has dashboardId=${id}`);
  }
  const { widgets } = dashboard;
  const updateFields = (fields: Partial<Dashboard>): Dashboard[] =>
    upsertItem(dashboards, { ...dashboard, ...fields, updatedAt });
  switch (change.type) {
    case 'renameDashboard':
      return updateFields({ name: change.name });
    case 'saveWidget':
      return updateFields({ widgets: upsertItem(widgets, change.widget) });
    case 'deleteWidget':
      return updateFields({
        widgets: widgets.filter(widget => widget.id !== change.widgetId),
      });
    case 'moveWidget':
      return updateFields({
        widgets: moveWidget(widgets, change.widgetId, change.toIndex),
      });
  }
}
