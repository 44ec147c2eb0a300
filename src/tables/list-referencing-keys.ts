import type { DatabaseSchema, ForeignKey, Table } from '../database/schema';

export interface ReferencingKey {
  /** The child table, which declares `foreignKey`. */
  table: Table;
  foreignKey: ForeignKey;
}

/** Lists the foreign keys in `tables` that reference `tableName` in `database`. */
export function listReferencingKeys(
  { database, tables }: Pick<DatabaseSchema, 'database' | 'tables'>,
  tableName: string,
): ReferencingKey[] {
  return tables.flatMap(table =>
    table.foreignKeys
      .filter(key => key.refTable === tableName && key.refDatabase === database)
      .map(foreignKey => ({ table, foreignKey })),
  );
}
