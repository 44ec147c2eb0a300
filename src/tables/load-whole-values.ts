import { isEqual, sumBy } from 'es-toolkit';
import type { DatabaseSession } from '../database/database-session';
import type { CellValue } from '../database/query';
import { isPartialValue, type Cell } from './cell';
import { readRows, type Page } from './load-page';
import { getPageRange } from './page-position';
import { findColumnIndex, type QualifiedTable } from './qualified-table';
import { buildRowSelection } from './row-selection';
import { sql } from './sql-fragment';
import { TableError } from './table-error';
import { getPrimaryKey, type RowKey, type TableRow } from './table-row';
import { matchKey } from './value-conditions';

/** Loading more at once could exhaust a phone's memory. */
const MAX_LOADED_BYTE_COUNT = 16_000_000;

function checkByteCount(cells: Cell[]): void {
  const byteCount = sumBy(cells.filter(isPartialValue), cell => cell.byteCount);
  if (byteCount > MAX_LOADED_BYTE_COUNT) {
    throw new TableError(
      'valueTooLarge',
      `byteCount=${byteCount} exceeds ${MAX_LOADED_BYTE_COUNT}`,
    );
  }
}

/** Throws if the row was not found, in which case `cell` is undefined. */
function getWholeValue(cell: Cell | undefined): CellValue {
  if (cell === undefined || isPartialValue(cell)) {
    throw new TableError('rowMissing', 'Row was not found on reloading');
  }
  return cell;
}

/** True if `cell` is `wholeCell` or a part of it. */
function isSameCell(cell: Cell, wholeCell: Cell | undefined): boolean {
  if (isEqual(cell, wholeCell) || !isPartialValue(cell)) {
    return isEqual(cell, wholeCell);
  }
  return cell.type === 'text'
    ? typeof wholeCell === 'string' && wholeCell.startsWith(cell.prefix)
    : ArrayBuffer.isView(wholeCell) && wholeCell.length === cell.byteCount;
}

/** Resolves to null if no row has `key`. */
export async function loadRow(
  session: DatabaseSession,
  {
    table,
    key,
    wholeColumnNames,
  }: { table: QualifiedTable; key: RowKey; wholeColumnNames?: string[] },
  signal?: AbortSignal,
): Promise<TableRow | null> {
  const { projection, parseRow } = buildRowSelection(table, wholeColumnNames);
  const { rows } = await session.runRead(
    sql`SELECT ${projection} WHERE ${matchKey(table, key)}`,
    signal,
  );
  return rows[0] ? parseRow(rows[0]) : null;
}

/** Finds a row without a primary key by its offset. Resolves to null if another row is there now. */
async function reloadKeylessRow(
  session: DatabaseSession,
  { page, row, columnName }: CellAddress,
  signal?: AbortSignal,
): Promise<TableRow | null> {
  const range = getPageRange(page.request.position);
  const offset = range.offset + Math.max(0, page.rows.indexOf(row));
  const {
    rows: [wholeRow],
  } = await readRows(
    session,
    page.request,
    { ...range, offset, size: 1, wholeColumnNames: [columnName] },
    signal,
  );
  return wholeRow &&
    row.cells.every((cell, index) => isSameCell(cell, wholeRow.cells[index]))
    ? wholeRow
    : null;
}

export interface CellAddress {
  page: Page;
  row: TableRow;
  columnName: string;
}

export async function loadWholeCell(
  session: DatabaseSession,
  address: CellAddress,
  signal?: AbortSignal,
): Promise<CellValue> {
  const { page, row, columnName } = address;
  const { table } = page.request;
  const columnIndex = findColumnIndex(table, columnName);
  checkByteCount([row.cells[columnIndex] ?? null]);
  const key = getPrimaryKey(table, row);
  const wholeRow =
    key.length > 0
      ? await loadRow(
          session,
          { table, key, wholeColumnNames: [columnName] },
          signal,
        )
      : await reloadKeylessRow(session, address, signal);
  return getWholeValue(wholeRow?.cells[columnIndex]);
}

/** Returns the page's rows with every value whole. `getSession` is called only if one of them is partial. */
export async function loadWholePage(
  getSession: () => DatabaseSession,
  page: Page,
): Promise<CellValue[][]> {
  let { rows } = page;
  const cells = rows.flatMap(row => row.cells);
  if (cells.some(isPartialValue)) {
    checkByteCount(cells);
    const range = getPageRange(page.request.position);
    const wholeColumnNames = page.request.table.columns.map(({ name }) => name);
    const result = await readRows(getSession(), page.request, {
      ...range,
      wholeColumnNames,
    });
    rows = range.isReversed ? result.rows.reverse() : result.rows;
  }
  return rows.map(row => row.cells.map(getWholeValue));
}
