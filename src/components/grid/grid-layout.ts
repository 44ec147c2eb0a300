import { bisectLeft, bisectRight, cumsum } from 'd3-array';
import { clamp, sum } from 'es-toolkit';
import { estimateMaxWidth, estimateTextWidth } from '../../charts/text-width';
import { isPartialValue, type Cell } from '../../tables/cell';
import { formatCell } from '../../tables/format-cell';
import type { GridColumn } from './grid-column';

const CELL_FONT_SIZE = 14;
/** Tabular figures are wider than proportional ones. */
const NUMBER_FONT_SIZE = CELL_FONT_SIZE * 1.04;
const HEADER_FONT_SIZE = 13;
const CAPTION_FONT_SIZE = 11;
const CELL_PADDING = 26;
const ICON_WIDTH = 17;
const MIN_CONTENT_WIDTH = 24;
const MAX_TEXT_WIDTH = 260;
const MIN_SHRUNK_WIDTH = 140;
/** Enough for the longest DECIMAL, so that no number is cut off. */
const MEASURED_CHARACTER_COUNT = 70;
const SAMPLED_ROW_COUNT = 4;
/** Space before the first column and after the last. */
const EDGE_INSET = 4;

/** The mounted columns, and the space that stands for the others. */
export interface ColumnWindow {
  columns: { column: GridColumn; index: number; width: number }[];
  padding: { paddingLeft: number; paddingRight: number };
}

export function getRowHeight(fontScale: number): number {
  return Math.max(44, Math.ceil(20 * fontScale) + 16);
}

function getCellLength(cell: Cell): number {
  if (!isPartialValue(cell)) {
    return cell?.length ?? 0;
  }
  return cell.type === 'text' ? cell.prefix.length : cell.byteCount;
}

/** Returns a column's first cells, its longest cell, and NULL and the empty string if they occur. */
function sampleCells(rows: Cell[][], columnIndex: number): Cell[] {
  const samples = new Set<Cell>();
  let longestCell: Cell = ' ';
  rows.forEach((row, rowIndex) => {
    const cell = row[columnIndex] ?? null;
    if (rowIndex < SAMPLED_ROW_COUNT || !cell) {
      samples.add(cell);
    } else if (getCellLength(cell) >= getCellLength(longestCell)) {
      longestCell = cell;
    }
  });
  return [...samples, longestCell];
}

export function measureColumnWidths(
  columns: GridColumn[],
  rows: Cell[][],
  { fontScale, isSortable }: { fontScale: number; isSortable: boolean },
): number[] {
  return columns.map((column, index) => {
    const hasKeyIcon = column.isPrimaryKey || column.isForeignKey;
    const headerWidth = Math.max(
      estimateTextWidth(column.name, HEADER_FONT_SIZE) +
        (hasKeyIcon || isSortable ? ICON_WIDTH : 0),
      estimateTextWidth(column.caption ?? '', CAPTION_FONT_SIZE),
    );
    const texts = sampleCells(rows, index).map(cell =>
      formatCell(cell, MEASURED_CHARACTER_COUNT),
    );
    const cellWidth =
      estimateMaxWidth(
        texts,
        column.isNumeric ? NUMBER_FONT_SIZE : CELL_FONT_SIZE,
      ) + (column.isForeignKey ? ICON_WIDTH : 0);
    const contentWidth = Math.max(
      clamp(headerWidth, MIN_CONTENT_WIDTH, MAX_TEXT_WIDTH),
      column.isNumeric ? cellWidth : Math.min(cellWidth, MAX_TEXT_WIDTH),
    );
    return Math.ceil(contentWidth * fontScale) + CELL_PADDING;
  });
}

export function getContentWidth(widths: number[]): number {
  return sum(widths) + 2 * EDGE_INSET;
}

/** Narrows the wide text columns if that lets every column fit, and otherwise changes nothing. */
export function fitColumnWidths(
  columns: GridColumn[],
  widths: number[],
  viewportWidth: number,
): number[] {
  const overflow = getContentWidth(widths) - viewportWidth;
  const getSlack = (width: number, index: number): number =>
    columns[index]?.isText ? Math.max(0, width - MIN_SHRUNK_WIDTH) : 0;
  const totalSlack = sum(widths.map(getSlack));
  if (overflow <= 0 || overflow > totalSlack) {
    return widths;
  }
  return widths.map(
    (width, index) =>
      width - Math.ceil((overflow * getSlack(width, index)) / totalSlack),
  );
}

/** Selects the columns that overlap the span from `left` to `right`. */
export function getColumnWindow(
  columns: GridColumn[],
  widths: number[],
  left: number,
  right: number,
): ColumnWindow {
  const offsets = cumsum([0, ...widths]);
  const start = clamp(bisectRight(offsets, left) - 1, 0, columns.length);
  const end = Math.min(bisectLeft(offsets, right), columns.length);
  return {
    columns: columns.slice(start, end).map((column, index) => ({
      column,
      index: start + index,
      width: widths[start + index] ?? 0,
    })),
    padding: {
      paddingLeft: EDGE_INSET + sum(widths.slice(0, start)),
      paddingRight: EDGE_INSET + sum(widths.slice(end)),
    },
  };
}
