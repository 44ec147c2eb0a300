import { partition } from 'es-toolkit';
import type { Point, Rect } from './geometry';

export const BOX_WIDTH = 196;
export const HEADER_HEIGHT = 38;
export const ROW_HEIGHT = 25;
/** The least distance between a positioned box and its neighbours. It fits the marks at both ends of a line. */
export const BOX_GAP = 40;
/** The distance between the left edges of adjacent columns of boxes. */
export const COLUMN_PITCH = BOX_WIDTH + 100;

const BOTTOM_PADDING = 4;
const MAX_ROW_COUNT = 16;

export interface BoxColumn {
  name: string;
  /** The type without its length or members. Empty if unknown. */
  type: string;
  isPrimaryKey: boolean;
  isForeignKey: boolean;
  isReferenced: boolean;
}

export interface Box {
  /** The table's name, unless `kind` is external. */
  id: string;
  /** An external table is referenced by a foreign key but absent from the schema. */
  kind: 'table' | 'view' | 'external';
  database: string;
  tableName: string;
  title: string;
  columns: BoxColumn[];
  /** Columns left out of `columns`. A final row counts them. */
  hiddenColumnCount: number;
  parentTitles: string[];
}

/** A box's rectangle in diagram coordinates. */
export interface Frame extends Rect {
  id: string;
}

/** Top left corners, by box id. */
export type Positions = ReadonlyMap<string, Point>;

function isKeyColumn(column: BoxColumn): boolean {
  return column.isPrimaryKey || column.isForeignKey || column.isReferenced;
}

function countRows(box: Box): number {
  return box.columns.length + Math.min(box.hiddenColumnCount, 1);
}

export function getBoxHeight(box: Box): number {
  return HEADER_HEIGHT + countRows(box) * ROW_HEIGHT + BOTTOM_PADDING;
}

export function getFrame(box: Box, { x, y }: Point): Frame {
  return { id: box.id, x, y, width: BOX_WIDTH, height: getBoxHeight(box) };
}

/** Omits the boxes that have no position. */
export function listFrames(boxes: Box[], positions: Positions): Frame[] {
  return boxes.flatMap(box => {
    const position = positions.get(box.id);
    return position ? getFrame(box, position) : [];
  });
}

/** Hides columns from the end, key columns last, and keeps the order of the rest. */
function limitRows(box: Box, maxRowCount: number): Box {
  if (countRows(box) <= maxRowCount) {
    return box;
  }
  const keptColumns = new Set(
    partition(box.columns, isKeyColumn)
      .flat()
      .slice(0, maxRowCount - 1),
  );
  return {
    ...box,
    columns: box.columns.filter(column => keptColumns.has(column)),
    hiddenColumnCount:
      box.hiddenColumnCount + box.columns.length - keptColumns.size,
  };
}

/** Shortens the box of a wide table. Every key column stays. */
export function limitColumns(box: Box): Box {
  const keyCount = box.columns.filter(isKeyColumn).length;
  return limitRows(box, Math.max(MAX_ROW_COUNT, keyCount + 1));
}

export function limitHeight(box: Box, maxHeight: number): Box {
  const rowsHeight = maxHeight - HEADER_HEIGHT - BOTTOM_PADDING;
  return limitRows(box, Math.max(Math.floor(rowsHeight / ROW_HEIGHT), 1));
}

/** Returns the distance from the top of `box` to the middle of a column's row. A hidden column has the final row. */
export function getRowOffset(box: Box, columnName: string): number {
  const lowerCaseName = columnName.toLowerCase();
  const columnIndex = box.columns.findIndex(
    ({ name }) => name.toLowerCase() === lowerCaseName,
  );
  const rowIndex = columnIndex < 0 ? countRows(box) - 1 : columnIndex;
  return HEADER_HEIGHT + (rowIndex + 0.5) * ROW_HEIGHT;
}
