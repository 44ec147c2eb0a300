import { isEqual } from 'es-toolkit';
import type { DatabaseSession } from '../database/database-session';
import type { QueryResult } from '../database/query';
import type { Column } from '../database/schema';
import { parseColumnType } from './column-type';
import { explainInsertError } from './database-errors';
import { loadRow } from './load-whole-values';
import { getColumn, type QualifiedTable } from './qualified-table';
import type { FieldValue, RowDraft } from './row-draft';
import {
  buildWhere,
  joinFragments,
  quoteName,
  sql,
  type SqlFragment,
} from './sql-fragment';
import { TableError } from './table-error';
import {
  getPrimaryKey,
  getStoredValue,
  type RowKey,
  type TableRow,
} from './table-row';
import { bindValue, matchKey, matchUnchangedValue } from './value-conditions';

interface RowWrite {
  table: QualifiedTable;
  /** The row as it was read. Its changed columns must be whole. */
  row: TableRow;
  /** From `parseDraft`. */
  changes: RowDraft;
}

/** Another client changed `columnNames` after the row was read. */
export class RowChangedError extends TableError {
  constructor(readonly currentRow: TableRow, columnNames: string[]) {
    super(
      'rowChanged',
      'UPDATE matched no row with the original values',
      columnNames,
    );
  }
}

function buildValue(column: Column, value: FieldValue): SqlFragment {
  const { kind, size } = parseColumnType(column.type);
  switch (value.type) {
    case 'text':
      return bindValue(column, value.text);
    case 'null':
      return sql`NULL`;
    case 'now':
      return kind === 'date' ? sql`CURDATE()` : sql`NOW(${size ?? 0})`;
  }
}

/** Columns that `changes` omits take their defaults. */
export function insertRow(
  session: DatabaseSession,
  { table, changes }: Omit<RowWrite, 'row'>,
  signal?: AbortSignal,
): Promise<QueryResult> {
  const target = quoteName(table.database, table.name);
  const names = joinFragments(
    [...changes.keys()].map(name => quoteName(name)),
    ', ',
  );
  const values = joinFragments(
    [...changes].map(([name, value]) =>
      buildValue(getColumn(table, name), value),
    ),
    ', ',
  );
  return session
    .runWrite(sql`INSERT INTO ${target} (${names}) VALUES (${values})`, signal)
    .catch(error => {
      throw explainInsertError(error, table, changes);
    });
}

/** Returns null if a default or a trigger chose part of the key. */
export function getInsertedKey(
  table: QualifiedTable,
  changes: RowDraft,
  { insertId }: QueryResult,
): RowKey | null {
  const key = table.primaryKey.flatMap(columnName => {
    const value = changes.get(columnName);
    if (value?.type === 'text') {
      return { columnName, text: value.text };
    }
    return insertId && getColumn(table, columnName).autoIncrement
      ? { columnName, text: insertId }
      : [];
  });
  return key.length === table.primaryKey.length ? key : null;
}

/** Updates the row only if each changed column still has its original value. */
export async function updateRow(
  session: DatabaseSession,
  { table, row, changes }: RowWrite,
  signal?: AbortSignal,
): Promise<QueryResult> {
  const key = getPrimaryKey(table, row);
  const names = [...changes.keys()];
  const target = quoteName(table.database, table.name);
  const assignments = [...changes].map(([name, value]) => {
    const expression = buildValue(getColumn(table, name), value);
    return sql`${quoteName(name)} = ${expression}`;
  });
  const where = buildWhere([
    matchKey(table, key),
    ...names.map(name =>
      matchUnchangedValue(
        getColumn(table, name),
        getStoredValue(table, row, name),
      ),
    ),
  ]);
  const result = await session.runWrite(
    sql`UPDATE ${target} SET ${joinFragments(assignments, ', ')}${where}`,
    signal,
  );
  if (result.affectedRowCount > 0) {
    return result;
  }

  const currentRow = await loadRow(
    session,
    { table, key, wholeColumnNames: names },
    signal,
  );
  if (!currentRow) {
    throw new TableError('rowMissing', 'UPDATE matched no row');
  }
  const changedNames = names.filter(
    name =>
      !isEqual(
        getStoredValue(table, row, name),
        getStoredValue(table, currentRow, name),
      ),
  );
  // None differs if a value was changed and then changed back.
  throw new RowChangedError(
    currentRow,
    changedNames.length > 0 ? changedNames : names,
  );
}

export async function deleteRow(
  session: DatabaseSession,
  { table, row }: Omit<RowWrite, 'changes'>,
  signal?: AbortSignal,
): Promise<QueryResult> {
  const target = quoteName(table.database, table.name);
  const condition = matchKey(table, getPrimaryKey(table, row));
  const result = await session.runWrite(
    sql`DELETE FROM ${target} WHERE ${condition}`,
    signal,
  );
  if (result.affectedRowCount === 0) {
    throw new TableError('rowMissing', 'DELETE matched no row');
  }
  return result;
}
