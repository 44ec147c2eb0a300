import type { DatabaseSession } from '../database/database-session';
import type { QualifiedTable } from './qualified-table';

/** Removes the columns that the account may write but not read, which the schema also lists. */
export async function loadReadableTable(
  session: DatabaseSession,
  table: QualifiedTable,
  signal?: AbortSignal,
): Promise<QualifiedTable> {
  const { rows } = await session.runRead(
    {
      sql: "SELECT COLUMN_NAME FROM information_schema.COLUMNS WHERE TABLE_SCHEMA = ? AND TABLE_NAME = ? AND PRIVILEGES LIKE '%select%'",
      parameters: [table.database, table.name],
    },
    signal,
  );
  const readableNames = new Set(rows.flat());
  const isReadable = (name: string): boolean => readableNames.has(name);
  return {
    ...table,
    columns: table.columns.filter(column => isReadable(column.name)),
    primaryKey: table.primaryKey.every(isReadable) ? table.primaryKey : [],
    foreignKeys: table.foreignKeys.filter(key => key.columns.every(isReadable)),
  };
}
