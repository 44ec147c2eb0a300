import { bisectLeft, bisectRight, cumsum } from 'd3-array';
import { clamp, sum, sumBy } from 'es-toolkit';
import { isPartialValue, type Cell } from '../../tables/cell';
import { formatCell } from '../../tables/format-cell';
import type { GridColumn } from './grid-column';

const CELL_FONT_SIZE = 14;
const CAPTION_FONT_SIZE = 11;
const CELL_PADDING = 26;
const ICON_WIDTH = 17;
const MIN_CONTENT_WIDTH = 24;
const MAX_TEXT_WIDTH = 260;
/** Enough for the longest DECIMAL, so that no number is cut off. */
const MEASURED_CHARACTER_COUNT = 70;
const SAMPLED_ROW_COUNT = 8;
/** Space before the first column and after the last. */
const EDGE_INSET = 4;

/** Widths in em, generous enough for San Francisco, Roboto and Inter. */
const DEFAULT_CHARACTER_WIDTH = 0.6;
const CHARACTER_CLASSES = [
  { pattern: /[ijlI .,:;'!|]/g, width: 0.3 },
  { pattern: /[\d-]/g, width: 0.65 },
  { pattern: /[A-HJ-LN-VX-Z]/g, width: 0.72 },
  { pattern: /[mwMW@%]/g, width: 0.95 },
  { pattern: /[\u2000-\uFFFF]/g, width: 1.05 },
];

/** The mounted columns, and the space that stands for the others. */
export interface ColumnWindow {
  columns: { column: GridColumn; index: number; width: number }[];
  padding: { paddingLeft: number; paddingRight: number };
}

export function getRowHeight(fontScale: number): number {
  return Math.max(44, Math.ceil(20 * fontScale) + 16);
}

/** React Native cannot measure text without mounting it. */
function estimateTextWidth(text: string, fontSize: number): number {
  const adjustment = sumBy(
    CHARACTER_CLASSES,
    ({ pattern, width }) =>
      (text.match(pattern)?.length ?? 0) * (width - DEFAULT_CHARACTER_WIDTH),
  );
  return (text.length * DEFAULT_CHARACTER_WIDTH + adjustment) * fontSize;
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
      estimateTextWidth(column.name, CELL_FONT_SIZE) +
        (hasKeyIcon || isSortable ? ICON_WIDTH : 0),
      estimateTextWidth(column.caption ?? '', CAPTION_FONT_SIZE),
    );
    const textWidths = sampleCells(rows, index).map(cell =>
      estimateTextWidth(
        formatCell(cell, MEASURED_CHARACTER_COUNT),
        CELL_FONT_SIZE,
      ),
    );
    const cellWidth =
      Math.max(...textWidths) + (column.isForeignKey ? ICON_WIDTH : 0);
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
