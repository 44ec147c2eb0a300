import { z } from 'zod';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  buildConnectionKey,
  readRecord,
  writeRecord,
} from '../storage/local-records';

const SELECTED_DATABASE_FORMAT = {
  name: 'selected-database',
  version: 1,
  schema: z.string(),
};

function buildKey(connectionId: string): string {
  return buildConnectionKey(connectionId, 'selected-database');
}

/** Reads the database last chosen for a connection that has no default database. */
export function readSelectedDatabase(
  storage: KeyValueStorage,
  connectionId: string,
): Promise<string | null> {
  return readRecord(storage, SELECTED_DATABASE_FORMAT, buildKey(connectionId));
}

/** Rejects without a change if the stored record is unreadable. */
export async function writeSelectedDatabase(
  storage: KeyValueStorage,
  connectionId: string,
  database: string,
): Promise<void> {
  await readSelectedDatabase(storage, connectionId);
  await writeRecord(
    storage,
    SELECTED_DATABASE_FORMAT,
    buildKey(connectionId),
    database,
  );
}
