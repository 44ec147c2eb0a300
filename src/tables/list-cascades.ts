import { uniqBy } from 'es-toolkit';
import type { DatabaseSchema, ForeignKey } from '../database/schema';
import { listReferencingKeys } from './list-referencing-keys';

export type RowChange =
  | { type: 'delete'; tableName: string }
  | { type: 'update'; tableName: string; columnNames: string[] };

export interface Cascade {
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

/** Lists the tables of `schema` whose rows `change` can alter through foreign keys, nearest first. */
export function listCascades(
  schema: Pick<DatabaseSchema, 'database' | 'tables'>,
  change: RowChange,
): Cascade[] {
  const cascades: Cascade[] = [];
  const visitedEdges = new Set<string>();
  const pendingChanges = [change];
  for (const parentChange of pendingChanges) {
    for (const { table, foreignKey } of listReferencingKeys(
      schema,
      parentChange.tableName,
    )) {
      const effect = getEffect(parentChange, foreignKey);
      const edge = JSON.stringify([table.name, foreignKey.name, effect]);
      if (effect === null || visitedEdges.has(edge)) {
        continue;
      }
      visitedEdges.add(edge);
      const tableName = table.name;
      cascades.push({ tableName, effect });
      pendingChanges.push(
        parentChange.type === 'delete' && effect !== 'setNull'
          ? { type: 'delete', tableName }
          : { type: 'update', tableName, columnNames: foreignKey.columns },
      );
    }
  }
  return uniqBy(cascades, ({ effect, tableName }) => `${effect} ${tableName}`);
}
