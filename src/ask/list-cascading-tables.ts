import { uniq } from 'es-toolkit';
import type { DatabaseSchema, Table } from '../database/schema';
import type { WritePlan } from '../sql/plan-write-preview';
import { listCascades, type RowChange } from '../tables/list-cascades';

/**
 * Lists the tables of `schema` that a write may modify directly. If the plan names no single target,
 * that is every table among the statement's lower-case `identifiers`.
 */
export function listTargetTables(
  schema: DatabaseSchema,
  { target }: WritePlan,
  identifiers: string[],
): Table[] {
  const database = target?.database ?? schema.database;
  if (database.toLowerCase() !== schema.database.toLowerCase()) {
    return [];
  }
  const names = target ? [target.table.toLowerCase()] : identifiers;
  return schema.tables.filter(table =>
    names.includes(table.name.toLowerCase()),
  );
}

/** Lists the tables that a write on `targetTables` can change through foreign keys. */
export function listCascadingTables(
  schema: DatabaseSchema,
  { verb, assignedColumns }: WritePlan,
  targetTables: Table[],
): string[] {
  const cascades = targetTables.flatMap(({ name: tableName }) => {
    // REPLACE deletes the row that it replaces.
    const change: RowChange =
      verb === 'DELETE' || verb === 'REPLACE'
        ? { type: 'delete', tableName }
        : { type: 'update', tableName, columnNames: assignedColumns };
    return listCascades(schema, change);
  });
  return uniq(cascades.map(cascade => cascade.tableName));
}
