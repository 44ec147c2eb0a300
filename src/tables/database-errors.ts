import { DatabaseError } from '../database/database-error';
import type { Table } from '../database/schema';
import { isRequiredColumn, type RowDraft } from './row-draft';
import type { RowCriteria } from './row-filter';
import { TableError } from './table-error';

const TABLE_ACCESS_DENIED = 1142;
const COLUMN_ACCESS_DENIED = 1143;
const ILLEGAL_COLLATION_MIX = 1267;
const NO_DEFAULT_FOR_FIELD = 1364;
const IMPOSSIBLE_STRING_CONVERSION = 3988;

function hasErrorNumber(error: unknown, errorNumbers: number[]): boolean {
  return (
    error instanceof DatabaseError &&
    errorNumbers.includes(error.details.errorNumber ?? 0)
  );
}

export function isSelectDenied(error: unknown): boolean {
  return hasErrorNumber(error, [TABLE_ACCESS_DENIED, COLUMN_ACCESS_DENIED]);
}

/** Replaces the collation error for a filter whose text is outside its column's character set. */
export function explainFilterError(
  error: unknown,
  { filters }: RowCriteria,
): unknown {
  const columnNames = filters
    .filter(({ text }) => /[\u0080-\uFFFF]/.test(text))
    .map(filter => filter.columnName);
  return columnNames.length > 0 &&
    hasErrorNumber(error, [ILLEGAL_COLLATION_MIX, IMPOSSIBLE_STRING_CONVERSION])
    ? new TableError(
        'characterUnsupported',
        "Filter text cannot be converted to the column's character set",
        columnNames,
      )
    : error;
}

/** Names every omitted required column, where the database names one. Only it knows whether a trigger fills them. */
export function explainInsertError(
  error: unknown,
  table: Table,
  changes: RowDraft,
): unknown {
  const columnNames = table.columns
    .filter(column => isRequiredColumn(column) && !changes.has(column.name))
    .map(column => column.name);
  return columnNames.length > 0 && hasErrorNumber(error, [NO_DEFAULT_FOR_FIELD])
    ? new TableError(
        'valueRequired',
        'INSERT omitted a NOT NULL column that has no default',
        columnNames,
      )
    : error;
}
