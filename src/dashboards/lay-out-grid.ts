import { clamp, sumBy } from 'es-toolkit';
import { hasAxes } from '../charts/chart-settings';
import type { Widget } from './dashboard';

export const GRID_GAP = 14;
const MIN_COLUMN_WIDTH = 250;
const MAX_COLUMN_COUNT = 3;

export interface Point {
  x: number;
  y: number;
}

export interface GridCell {
  widget: Widget;
  x: number;
  width: number;
}

function getSpan(widget: Widget): number {
  return hasAxes(widget.chartType) ? 2 : 1;
}

/** Numbers are much shorter than the other types, so they share rows only with each other. */
function canShareRow(widgets: Widget[], columnCount: number): boolean {
  const numberCount = widgets.filter(
    ({ chartType }) => chartType === 'number',
  ).length;
  if (numberCount > 0 && numberCount < widgets.length) {
    return false;
  }
  // Two wide charts take half of three columns each.
  return widgets.length < columnCount || sumBy(widgets, getSpan) <= columnCount;
}

function splitIntoRows(widgets: Widget[], columnCount: number): Widget[][] {
  const rows: Widget[][] = [];
  for (const widget of widgets) {
    const row = rows.at(-1);
    if (row && canShareRow([...row, widget], columnCount)) {
      row.push(widget);
    } else {
      rows.push([widget]);
    }
  }
  return rows;
}

/** Arranges `widgets` in order in one to three columns. Each row is stretched to `gridWidth`. */
export function layOutGrid(
  widgets: Widget[],
  gridWidth: number,
  fontScale: number,
): GridCell[][] {
  const minColumnWidth = MIN_COLUMN_WIDTH * Math.max(fontScale, 1);
  const columnCount = clamp(
    Math.floor((gridWidth + GRID_GAP) / (minColumnWidth + GRID_GAP)),
    1,
    MAX_COLUMN_COUNT,
  );
  return splitIntoRows(widgets, columnCount).map(row => {
    const columnStep = (gridWidth + GRID_GAP) / sumBy(row, getSpan);
    const getX = (index: number): number =>
      Math.round(sumBy(row.slice(0, index), getSpan) * columnStep);
    return row.map((widget, index) => ({
      widget,
      x: getX(index),
      width: getX(index + 1) - getX(index) - GRID_GAP,
    }));
  });
}

/** Returns the top left corner of each widget. `heights` maps widget ids to measured heights. */
export function listCellOrigins(
  rows: GridCell[][],
  heights: ReadonlyMap<string, number>,
): Point[] {
  const origins: Point[] = [];
  let y = 0;
  for (const row of rows) {
    origins.push(...row.map(({ x }) => ({ x, y })));
    y +=
      Math.max(...row.map(({ widget }) => heights.get(widget.id) ?? 0)) +
      GRID_GAP;
  }
  return origins;
}

/** Returns the index of the cell under `point`, or of the nearest one if `point` is outside the grid. */
export function findCellIndex(origins: Point[], point: Point): number {
  return origins
    .map(({ x, y }) => x <= Math.max(point.x, 0) && y <= Math.max(point.y, 0))
    .lastIndexOf(true);
}
