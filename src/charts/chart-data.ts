import { isNotNil } from 'es-toolkit';
import type { QueryResult } from '../database/query';
import {
  getRowLabel,
  listChartColumns,
  type ChartColumn,
} from './chart-columns';
import type { ChartSettings } from './chart-settings';
import { buildPieData, type PieData } from './pie-data';
import { buildPlotData, type PlotData } from './plot-data';
import { completeSettings } from './suggest-chart';

/** The settings do not suit the result. */
interface InvalidChart {
  type: 'invalid';
  reason: 'missingColumn' | 'noNumericColumn' | 'notNumeric' | 'negativeSlice';
  columnName?: string;
}

interface EmptyChart {
  type: 'empty';
  reason: 'noRows' | 'onlyNulls' | 'noSlices';
}

export interface NumberData {
  type: 'number';
  /** Says which value this is. Null if the result has no other column. */
  caption: string | null;
  text: string | null;
}

export type ChartData =
  | PlotData
  | PieData
  | NumberData
  | { type: 'table' }
  | InvalidChart
  | EmptyChart;

function buildNumberData(
  columns: ChartColumn[],
  yColumn: ChartColumn,
): NumberData {
  const labelColumn = columns.find(column => !column.isNumeric);
  const caption = labelColumn
    ? `${getRowLabel(labelColumn, 0)} · ${yColumn.name}`
    : yColumn.name;
  return {
    type: 'number',
    caption: columns.length > 1 ? caption : null,
    text: yColumn.texts[0] ?? null,
  };
}

function buildCheckedPie(
  xColumn: ChartColumn | undefined,
  yColumn: ChartColumn,
): ChartData {
  if (yColumn.texts.some(text => Number(text) < 0)) {
    return {
      type: 'invalid',
      reason: 'negativeSlice',
      columnName: yColumn.name,
    };
  }
  const pie = buildPieData(xColumn, yColumn);
  return pie.slices.length > 0 ? pie : { type: 'empty', reason: 'noSlices' };
}

/** Returns what to draw for `result`, or the reason why there is nothing to draw. */
export function buildChartData(
  result: QueryResult,
  settings: ChartSettings,
): ChartData {
  const type = settings.chartType;
  if (result.rows.length === 0) {
    return { type: 'empty', reason: 'noRows' };
  }
  if (type === 'table') {
    return { type };
  }

  const columns = listChartColumns(result);
  const names = completeSettings(columns, settings);
  const findColumn = (name: string | null): ChartColumn | undefined =>
    columns.find(column => column.name === name);
  const missingName = [names.xColumn, ...names.yColumns]
    .filter(isNotNil)
    .find(name => !findColumn(name));
  if (missingName !== undefined) {
    return {
      type: 'invalid',
      reason: 'missingColumn',
      columnName: missingName,
    };
  }

  const xColumn = findColumn(names.xColumn);
  const yColumns = names.yColumns.map(findColumn).filter(isNotNil);
  const [yColumn] = yColumns;
  const textColumn = yColumns.find(column => !column.isNumeric);
  if (!yColumn) {
    return { type: 'invalid', reason: 'noNumericColumn' };
  }
  if (textColumn) {
    return {
      type: 'invalid',
      reason: 'notNumeric',
      columnName: textColumn.name,
    };
  }

  if (type === 'number') {
    return buildNumberData(columns, yColumn);
  }
  if (type === 'pie') {
    return buildCheckedPie(xColumn, yColumn);
  }
  return yColumns.some(column => column.texts.some(isNotNil))
    ? buildPlotData(type, xColumn, yColumns)
    : { type: 'empty', reason: 'onlyNulls' };
}
