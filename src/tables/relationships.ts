import { minBy, zip } from 'es-toolkit';
import type { DatabaseSession } from '../database/database-session';
import { loadSchema } from '../database/load-schema';
import type { DatabaseSchema, ForeignKey, Table } from '../database/schema';
import type { QualifiedTable } from './qualified-table';
import { getStoredValue, type RowKey, type TableRow } from './table-row';

export type SchemaTables = Pick<DatabaseSchema, 'database' | 'tables'>;

interface ReferencingKey {
  /** The child table, which declares `foreignKey`. */
  table: QualifiedTable;
  foreignKey: ForeignKey;
}

/** The rows at the other end of a relationship. */
export interface RowLink {
  database: string;
  tableName: string;
  rowKey: RowKey;
}

/** Lists the foreign keys in `schemas` that reference the given table. */
export function listReferencingKeys(
  schemas: SchemaTables[],
  parent: Pick<QualifiedTable, 'database' | 'name'>,
): ReferencingKey[] {
  return schemas.flatMap(({ database, tables }) =>
    tables.flatMap(table =>
      table.foreignKeys
        .filter(
          key =>
            key.refTable === parent.name && key.refDatabase === parent.database,
        )
        .map(foreignKey => ({ table: { ...table, database }, foreignKey })),
    ),
  );
}

/** Loads the schemas of the other databases that have a foreign key into `database`. */
export async function loadReferencingSchemas(
  session: DatabaseSession,
  database: string,
  signal?: AbortSignal,
): Promise<DatabaseSchema[]> {
  const { rows } = await session.runRead(
    {
      sql: 'SELECT DISTINCT TABLE_SCHEMA FROM information_schema.KEY_COLUMN_USAGE WHERE TABLE_SCHEMA <> ? AND REFERENCED_TABLE_SCHEMA = ?',
      parameters: [database, database],
    },
    signal,
  );
  return Promise.all(
    rows.map(([name]) => loadSchema(session, String(name), signal)),
  );
}

/** Returns null if a column is NULL, since such a key relates to no row. */
function mapKey(
  table: Table,
  row: TableRow,
  sourceNames: string[],
  targetNames: string[],
): RowKey | null {
  const key = zip(sourceNames, targetNames).flatMap(
    ([sourceName, columnName]) => {
      const value = getStoredValue(table, row, sourceName);
      return value ? { ...value, columnName } : [];
    },
  );
  return key.length === sourceNames.length ? key : null;
}

export function getParentLink(
  table: Table,
  row: TableRow,
  foreignKey: ForeignKey,
): RowLink | null {
  const rowKey = mapKey(table, row, foreignKey.columns, foreignKey.refColumns);
  return (
    rowKey && {
      database: foreignKey.refDatabase,
      tableName: foreignKey.refTable,
      rowKey,
    }
  );
}

export function getChildLink(
  table: Table,
  row: TableRow,
  { table: child, foreignKey }: ReferencingKey,
): RowLink | null {
  const rowKey = mapKey(table, row, foreignKey.refColumns, foreignKey.columns);
  return rowKey && { database: child.database, tableName: child.name, rowKey };
}

/** Of several foreign keys that share a column, such as a tenant's id, the shortest is the column's own. */
export function findForeignKey(
  table: Table,
  columnName: string,
): ForeignKey | undefined {
  return minBy(
    table.foreignKeys.filter(key => key.columns.includes(columnName)),
    key => key.columns.length,
  );
}

export function findCellLink(
  table: Table,
  row: TableRow,
  columnName: string,
): RowLink | null {
  const foreignKey = findForeignKey(table, columnName);
  return foreignKey ? getParentLink(table, row, foreignKey) : null;
}
