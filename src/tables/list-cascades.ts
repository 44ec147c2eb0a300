import { uniqBy } from 'es-toolkit';
import type { ForeignKey } from '../database/schema';
import { formatTableName } from './qualified-table';
import { listReferencingKeys, type SchemaTables } from './relationships';

export type RowChange =
  | { type: 'delete'; tableName: string }
  | { type: 'update'; tableName: string; columnNames: string[] };

interface Cascade {
  tableName: string;
  /** `unknown` if the account may not read the foreign key's referential action. */
  effect: 'delete' | 'update' | 'setNull' | 'unknown';
}

function getEffect(
  change: RowChange,
  foreignKey: ForeignKey,
): Cascade['effect'] | null {
  if (change.type === 'update') {
    const changedNames = change.columnNames.map(name => name.toLowerCase());
    if (
      !foreignKey.refColumns.some(name =>
        changedNames.includes(name.toLowerCase()),
      )
    ) {
      return null;
    }
  }
  switch (
    change.type === 'delete' ? foreignKey.onDelete : foreignKey.onUpdate
  ) {
    case 'CASCADE':
      return change.type;
    case 'SET NULL':
      return 'setNull';
    case null:
      return 'unknown';
    default:
      return null;
  }
}

/**
 * Lists the tables whose rows `change`, made in `schema`, can alter through foreign keys, nearest first.
 * A table of `otherSchemas` is named with its database.
 */
export function listCascades(
  schema: SchemaTables,
  change: RowChange,
  otherSchemas: SchemaTables[] = [],
): Cascade[] {
  const schemas = [schema, ...otherSchemas];
  const cascades: Cascade[] = [];
  const visitedEdges = new Set<string>();
  const pendingChanges = [{ ...change, database: schema.database }];
  for (const parentChange of pendingChanges) {
    const parent = {
      database: parentChange.database,
      name: parentChange.tableName,
    };
    for (const { table, foreignKey } of listReferencingKeys(schemas, parent)) {
      const tableName = formatTableName(table, schema.database);
      const effect = getEffect(parentChange, foreignKey);
      const edge = JSON.stringify([
        tableName,
        foreignKey.name,
        parentChange.type,
      ]);
      if (effect === null || visitedEdges.has(edge)) {
        continue;
      }
      visitedEdges.add(edge);
      cascades.push({ tableName, effect });
      const child = { database: table.database, tableName: table.name };
      pendingChanges.push(
        parentChange.type === 'delete' && effect !== 'setNull'
          ? { ...child, type: 'delete' }
          : { ...child, type: 'update', columnNames: foreignKey.columns },
      );
    }
  }
  return uniqBy(cascades, ({ effect, tableName }) => `${effect} ${tableName}`);
}
