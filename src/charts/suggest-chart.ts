import { uniq } from 'es-toolkit';
import type { QueryResult } from '../database/query';
import { listChartColumns, type ChartColumn } from './chart-columns';
import { hasAxes, type ChartSettings, type ChartType } from './chart-settings';

/** Numbers that identify or group rows instead of measuring them, such as `customer_id` or `YEAR(created_at)`. */
const DIMENSION_PATTERN =
  /^(.+_id|id|year|quarter|month|week|weekday|day|hour)( ?\(.*\))?$/i;
/** A series this many times smaller than the largest would look flat on the shared axis. */
const MAX_MAGNITUDE_RATIO = 20;
const MAX_SUGGESTED_SERIES_COUNT = 4;

function isMeasure({ kind, name }: ChartColumn): boolean {
  return kind === 'number' && !DIMENSION_PATTERN.test(name);
}

function getMagnitude(column: ChartColumn): number {
  return Math.max(0, ...column.texts.map(text => Math.abs(Number(text))));
}

function hasDistinctValues(column: ChartColumn): boolean {
  return uniq(column.texts).length === column.texts.length;
}

function suggestXColumn(
  columns: ChartColumn[],
  yColumns: string[],
): string | null {
  const candidates = columns.filter(({ name }) => !yColumns.includes(name));
  const dimensions = [
    ...candidates.filter(column => column.isTemporal),
    ...candidates.filter(({ kind }) => kind !== 'number' && kind !== 'binary'),
    ...candidates.filter(({ name }) => DIMENSION_PATTERN.test(name)),
  ];
  const column =
    dimensions.find(hasDistinctValues) ?? dimensions[0] ?? candidates[0];
  return column && columns.length > 1 ? column.name : null;
}

function suggestYColumns(
  columns: ChartColumn[],
  xColumn: string | null,
): string[] {
  const numerics = columns.filter(
    column => column.isNumeric && column.name !== xColumn,
  );
  const measures = numerics.filter(isMeasure);
  const candidates = measures.length > 0 ? measures : numerics.slice(-1);
  const maxMagnitude = Math.max(...candidates.map(getMagnitude));
  return candidates
    .filter(
      column => getMagnitude(column) * MAX_MAGNITUDE_RATIO >= maxMagnitude,
    )
    .slice(0, MAX_SUGGESTED_SERIES_COUNT)
    .map(column => column.name);
}

/** Chooses the columns that `settings` leaves open, and drops the Y columns that its type cannot draw. */
export function completeSettings(
  columns: ChartColumn[],
  settings: ChartSettings,
): ChartSettings {
  const { chartType } = settings;
  const xColumn =
    chartType === 'number'
      ? null
      : settings.xColumn ?? suggestXColumn(columns, settings.yColumns);
  const yColumns =
    settings.yColumns.length > 0
      ? settings.yColumns
      : suggestYColumns(columns, xColumn);
  return {
    chartType,
    xColumn,
    yColumns: hasAxes(chartType) ? yColumns : yColumns.slice(0, 1),
  };
}

/** Keeps the columns of `settings` that `result` has, and chooses the others. */
export function adaptSettings(
  result: QueryResult,
  { chartType, xColumn, yColumns }: ChartSettings,
): ChartSettings {
  const columns = listChartColumns(result);
  const hasColumn = (name: string | null): boolean =>
    columns.some(column => column.name === name);
  return completeSettings(columns, {
    chartType,
    xColumn: hasColumn(xColumn) ? xColumn : null,
    yColumns: yColumns.filter(hasColumn),
  });
}

/** Chooses a type and columns from the column kinds. A result that measures nothing gives a table. */
export function suggestChart(result: QueryResult): ChartSettings {
  const columns = listChartColumns(result);
  const buildSettings = (chartType: ChartType): ChartSettings =>
    completeSettings(columns, { chartType, xColumn: null, yColumns: [] });
  if (!columns.some(isMeasure)) {
    return buildSettings('table');
  }
  if (result.rows.length === 1) {
    return buildSettings('number');
  }
  const settings = buildSettings('bar');
  const xColumn = columns.find(column => column.name === settings.xColumn);
  const isTimeSeries = xColumn?.isTemporal && hasDistinctValues(xColumn);
  return isTimeSeries ? buildSettings('line') : settings;
}
