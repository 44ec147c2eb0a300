import { z } from 'zod';
import type { KeyValueStorage } from '../storage/key-value-storage';
import {
  buildConnectionKey,
  readRecord,
  writeRecord,
} from '../storage/local-records';

/** Milliseconds since the epoch. Local, because rewriting the synced item could overwrite a newer password. */
const LAST_USED_FORMAT = { name: 'last-used', version: 1, schema: z.number() };

export function readLastUsedTime(
  storage: KeyValueStorage,
  connectionId: string,
): Promise<number | null> {
  const key = buildConnectionKey(connectionId, LAST_USED_FORMAT.name);
  return readRecord(storage, LAST_USED_FORMAT, key);
}

/** Rejects without a change if the stored record is unreadable. */
export async function writeLastUsedTime(
  storage: KeyValueStorage,
  connectionId: string,
  time: number,
): Promise<void> {
  await readLastUsedTime(storage, connectionId);
  const key = buildConnectionKey(connectionId, LAST_USED_FORMAT.name);
  await writeRecord(storage, LAST_USED_FORMAT, key, time);
}
