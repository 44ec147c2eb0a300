import type { Column, DatabaseSchema, Table } from '../database/schema';
import { TableError } from './table-error';

/** A table and its database, which need not be the session's own. */
export interface QualifiedTable extends Table {
  database: string;
}

type ReadOnlyReason = 'connection' | 'view' | 'noPrimaryKey';

export function findTable(
  { database, tables }: DatabaseSchema,
  tableName: string,
): QualifiedTable | undefined {
  const table = tables.find(({ name }) => name === tableName);
  return table && { ...table, database };
}

/** Ignores case, as the database does: a foreign key can spell a referenced column differently. */
export function findColumnIndex(table: Table, columnName: string): number {
  const lowerCaseName = columnName.toLowerCase();
  return table.columns.findIndex(
    ({ name }) => name.toLowerCase() === lowerCaseName,
  );
}

export function getColumn(table: Table, columnName: string): Column {
  const column = table.columns[findColumnIndex(table, columnName)];
  if (!column) {
    throw new TableError(
      'columnMissing',
      'Table has no readable column with the given columnName',
      [columnName],
    );
  }
  return column;
}

export function getReadOnlyReason(
  table: Table,
  isConnectionReadOnly: boolean,
): ReadOnlyReason | null {
  if (isConnectionReadOnly) {
    return 'connection';
  }
  if (table.isView) {
    return 'view';
  }
  return table.primaryKey.length === 0 ? 'noPrimaryKey' : null;
}

/** Prefixes the name with its database if that is not `currentDatabase`. */
export function formatTableName(
  { database, name }: Pick<QualifiedTable, 'database' | 'name'>,
  currentDatabase: string,
): string {
  return database === currentDatabase ? name : `${database}.${name}`;
}
