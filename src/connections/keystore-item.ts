import { difference, maxBy, noop, uniq } from 'es-toolkit';
import { z } from 'zod';
import { decodeRecord, encodeRecord } from '../storage/record-format';
import type { SecureScope, SecureStorage } from '../storage/secure-storage';
import { connectionSchema } from './connection';

export const CONNECTION_FORMAT = {
  name: 'connection',
  version: 1,
  schema: z.object({
    /** Milliseconds since the epoch. Increases with every save, so the newest copy is known. */
    revision: z.number(),
    connection: connectionSchema,
  }),
};

/** A synced item is `connection.<id>`, and a device-only copy is `connection.<id>.<revision>`. */
const KEY_PATTERN = /^connection\.([^.]+)/;
const TOMBSTONE_KEY_PATTERN = /^deleted-connection\.(.+)/;

export type ConnectionRecord = z.infer<typeof CONNECTION_FORMAT.schema>;

type StoredKeys = Record<SecureScope, string[]>;

export async function listStoredKeys(
  storage: SecureStorage,
): Promise<StoredKeys> {
  const [synced, device] = await Promise.all([
    storage.listKeys('synced'),
    storage.listKeys('device'),
  ]);
  return { synced, device };
}

/** A connection that has both an item and a tombstone counts as saved. */
export function listItemIds({ synced, device }: StoredKeys): {
  savedIds: string[];
  deletedIds: string[];
} {
  const matchIds = (pattern: RegExp): string[] =>
    uniq([...synced, ...device].flatMap(key => pattern.exec(key)?.[1] ?? []));
  const savedIds = matchIds(KEY_PATTERN);
  return {
    savedIds,
    deletedIds: difference(matchIds(TOMBSTONE_KEY_PATTERN), savedIds),
  };
}

/** The synced item of one connection, and the device-only copies that stand in until it is written. */
export class KeystoreItem {
  private readonly key: string;
  private readonly tombstoneKey: string;
  private readonly copyKeys: string[];

  constructor(
    private readonly storage: SecureStorage,
    id: string,
    private readonly storedKeys: StoredKeys,
  ) {
    this.key = `connection.${id}`;
    this.tombstoneKey = `deleted-connection.${id}`;
    this.copyKeys = storedKeys.device.filter(key =>
      key.startsWith(`${this.key}.`),
    );
  }

  /** Returns the newest record, completes its write if that had failed, and removes an outdated tombstone. */
  async readRecord(): Promise<ConnectionRecord | undefined> {
    const records = await Promise.all([
      this.readCopy('synced', this.key),
      ...this.copyKeys.map(key => this.readCopy('device', key)),
    ]);
    const newest = maxBy(
      records.filter(record => record !== null),
      record => record.revision,
    );
    const repair =
      newest && newest !== records[0]
        ? this.writeSyncedItem(newest)
        : this.removeCopies();
    await repair.catch(noop);
    if (newest) {
      await this.removeTombstones().catch(noop);
    }
    return newest;
  }

  /** The keystore deletes before it adds, so a copy is written first. A failed sync is silent. */
  async writeRecord(record: ConnectionRecord): Promise<void> {
    const copyKey = `${this.key}.${record.revision}`;
    const text = encodeRecord(CONNECTION_FORMAT, record);
    await this.storage.setItem('device', copyKey, text);
    this.copyKeys.push(copyKey);
    await this.writeSyncedItem(record).catch(noop);
    await this.removeTombstones().catch(noop);
  }

  /** Leaves a tombstone for other devices and Block Store. If that cannot sync, it stays on this device. */
  async removeRecord(): Promise<void> {
    await this.writeTombstone('synced').catch(() =>
      this.writeTombstone('device'),
    );
    await this.storage.removeItem('synced', this.key);
    await this.removeCopies();
  }

  private async readCopy(
    scope: SecureScope,
    key: string,
  ): Promise<ConnectionRecord | null> {
    const text = await this.storage.getItem(scope, key);
    return text === null ? null : decodeRecord(CONNECTION_FORMAT, text);
  }

  private async writeSyncedItem(record: ConnectionRecord): Promise<void> {
    const text = encodeRecord(CONNECTION_FORMAT, record);
    await this.storage.setItem('synced', this.key, text);
    await this.removeCopies();
  }

  private async removeCopies(): Promise<void> {
    for (const key of this.copyKeys) {
      await this.storage.removeItem('device', key);
    }
  }

  /** Only the key is read, but the keystore rejects an empty value. */
  private writeTombstone(scope: SecureScope): Promise<void> {
    return this.storage.setItem(scope, this.tombstoneKey, 'deleted');
  }

  private async removeTombstones(): Promise<void> {
    for (const scope of ['synced', 'device'] as const) {
      if (this.storedKeys[scope].includes(this.tombstoneKey)) {
        await this.storage.removeItem(scope, this.tombstoneKey);
      }
    }
  }
}
