import type { Table } from '../database/schema';
import { convertToText, isPartialValue, type Cell } from './cell';
import { findColumnIndex } from './qualified-table';

export interface TableRow {
  /** One per column of the table. */
  cells: Cell[];
  /** One per column: see `StoredValue.exactText`. */
  exactTexts: (string | undefined)[];
}

/** A non-NULL value that was read from a column. It is plain text, so a route can hold it. */
export interface StoredValue {
  columnName: string;
  /** Binary data is a hexadecimal literal. */
  text: string;
  /**
   * Set where `text` cannot identify or order the value: a FLOAT with all its digits,
   * a TIMESTAMP as Unix time, and an ENUM or SET as its number.
   */
  exactText?: string;
}

export type RowKey = StoredValue[];

/** Returns null for NULL, and for a column that the account cannot read. */
export function getStoredValue(
  table: Table,
  row: TableRow,
  columnName: string,
): StoredValue | null {
  const index = findColumnIndex(table, columnName);
  const cell = row.cells[index] ?? null;
  if (isPartialValue(cell)) {
    throw new Error(`Cell at index=${index} was not loaded whole`);
  }
  return cell === null
    ? null
    : {
        columnName,
        text: convertToText(cell),
        exactText: row.exactTexts[index],
      };
}

/** Returns an empty key if the table has no primary key. */
export function getPrimaryKey(table: Table, row: TableRow): RowKey {
  return table.primaryKey.flatMap(
    columnName => getStoredValue(table, row, columnName) ?? [],
  );
}

/** Identifies a row across reloads: by its primary key, or else by `rowIndex` and its values. */
export function getRowId(
  table: Table,
  row: TableRow,
  rowIndex: number,
): string {
  return JSON.stringify(
    table.primaryKey.length > 0
      ? getPrimaryKey(table, row)
      : [rowIndex, row.cells],
  );
}
