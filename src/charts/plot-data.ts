import { range, sortBy, uniqBy } from 'es-toolkit';
import { getRowLabel, type ChartColumn } from './chart-columns';
import { parseTime } from './time-values';

export interface Series {
  name: string;
  /** The exact value of each point. */
  texts: (string | null)[];
  /** Rounded to doubles, for positioning only. */
  values: (number | null)[];
}

export interface ContinuousAxis {
  kind: 'time' | 'number';
  /** Ascending, one per point. */
  positions: number[];
}

export interface PlotData {
  type: 'bar' | 'line';
  labels: string[];
  /** Null if the points are evenly spaced categories, in the result's order. */
  axis: ContinuousAxis | null;
  series: Series[];
  /** Rows that have no position on `axis` because their X is NULL or an invalid date. */
  omittedRowCount: number;
}

interface PositionedRow {
  rowIndex: number;
  position: number;
}

/** A tick would show a number beyond 2 ** 53, such as a BIGINT id, with the wrong digits. */
function canUseNumberAxis({ kind, texts }: ChartColumn): boolean {
  return (
    kind === 'number' &&
    texts.every(text => Math.abs(Number(text)) <= Number.MAX_SAFE_INTEGER)
  );
}

/** Returns null if `column` must be drawn as categories. */
function positionRows(
  type: PlotData['type'],
  column: ChartColumn,
): PositionedRow[] | null {
  if (!column.isTemporal && (type === 'bar' || !canUseNumberAxis(column))) {
    return null;
  }
  const parsePosition = column.isTemporal ? parseTime : Number;
  const rows = column.texts.flatMap((text, rowIndex) => {
    const position = text === null ? null : parsePosition(text);
    return position === null ? [] : [{ rowIndex, position }];
  });
  const hasOverlappingBars =
    type === 'bar' && uniqBy(rows, row => row.position).length < rows.length;
  return rows.length === 0 || hasOverlappingBars
    ? null
    : sortBy(rows, ['position']);
}

export function buildPlotData(
  type: PlotData['type'],
  xColumn: ChartColumn | undefined,
  yColumns: ChartColumn[],
): PlotData {
  const rowCount = yColumns[0]?.texts.length ?? 0;
  const rows = xColumn ? positionRows(type, xColumn) : null;
  const rowIndexes = rows?.map(row => row.rowIndex) ?? range(rowCount);
  return {
    type,
    labels: rowIndexes.map(rowIndex => getRowLabel(xColumn, rowIndex)),
    axis: rows && {
      kind: xColumn?.isTemporal ? 'time' : 'number',
      positions: rows.map(row => row.position),
    },
    series: yColumns.map(column => {
      const texts = rowIndexes.map(rowIndex => column.texts[rowIndex] ?? null);
      const values = texts.map(text => (text === null ? null : Number(text)));
      return { name: column.name, texts, values };
    }),
    omittedRowCount: rowCount - rowIndexes.length,
  };
}
