import { z } from 'zod';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  buildDatabaseKey,
  readRecord,
  writeRecord,
  type DatabaseScope,
} from '../storage/local-records';
import type { RecordFormat } from '../storage/record-format';
import type { Positions } from './box';

const recordSchema = z.object({
  positions: z.array(
    z.object({ id: z.string(), x: z.number(), y: z.number() }),
  ),
  hasMovedBoxes: z.boolean(),
});

const LAYOUT_FORMAT: RecordFormat<z.infer<typeof recordSchema>> = {
  name: 'erd-layout',
  version: 1,
  schema: recordSchema,
};

export interface ErdLayout {
  positions: Positions;
  /** The user has moved a box since the diagram was last arranged. */
  hasMovedBoxes: boolean;
}

export const EMPTY_LAYOUT: ErdLayout = {
  positions: new Map(),
  hasMovedBoxes: false,
};

export function buildLayoutKey(scope: DatabaseScope): string {
  return buildDatabaseKey(scope, 'erd-layout');
}

export async function loadLayout(
  storage: KeyValueStorage,
  scope: DatabaseScope,
): Promise<ErdLayout> {
  const record = await readRecord(
    storage,
    LAYOUT_FORMAT,
    buildLayoutKey(scope),
  );
  if (!record) {
    return EMPTY_LAYOUT;
  }
  return {
    positions: new Map(record.positions.map(({ id, x, y }) => [id, { x, y }])),
    hasMovedBoxes: record.hasMovedBoxes,
  };
}

export function saveLayout(
  storage: KeyValueStorage,
  scope: DatabaseScope,
  { positions, hasMovedBoxes }: ErdLayout,
): Promise<void> {
  return writeRecord(storage, LAYOUT_FORMAT, buildLayoutKey(scope), {
    positions: [...positions].map(([id, { x, y }]) => ({ id, x, y })),
    hasMovedBoxes,
  });
}
