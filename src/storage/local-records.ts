import type { KeyValueStorage } from './key-value-storage';
import { decodeRecord, encodeRecord, type RecordFormat } from './record-format';

/** Identifies the database that a local record belongs to, so saved SQL never runs on another. */
export interface DatabaseScope {
  connectionId: string;
  database: string;
}

export function buildConnectionKey(connectionId: string, path: string): string {
  return `connection/${connectionId}/${path}`;
}

export function buildDatabaseKey(scope: DatabaseScope, path: string): string {
  const database = encodeURIComponent(scope.database);
  return buildConnectionKey(scope.connectionId, `database/${database}/${path}`);
}

/** Resolves to null only if `key` is absent. An unreadable record rejects and is left intact. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  format: RecordFormat<Data>,
  key: string,
): Promise<Data | null> {
  const text = await storage.getItem(key);
  return text === null ? null : decodeRecord(format, text);
}

export function writeRecord<Data>(
  storage: KeyValueStorage,
  format: RecordFormat<Data>,
  key: string,
  data: Data,
): Promise<void> {
  return storage.setItem(key, encodeRecord(format, data));
}

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.listKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Removes the dashboards, widgets, layouts, history and caches of every database of a connection. */
export async function removeConnectionRecords(
  storage: KeyValueStorage,
  connectionId: string,
): Promise<void> {
  const prefix = buildConnectionKey(connectionId, '');
  await storage.removeItems(await listKeysWithPrefix(storage, prefix));
}
