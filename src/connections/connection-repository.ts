import { isEqual, maxBy, Mutex, noop, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Services } from '../services';
import {
  decodeRecord,
  encodeRecord,
  UnreadableRecordError,
} from '../storage/record-format';
import type { SecureScope, SecureStorage } from '../storage/secure-storage';
import { connectionSchema, type Connection } from './connection';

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

export type ConnectionRecord = z.infer<typeof CONNECTION_FORMAT.schema>;

export interface UnreadableConnection {
  id: string;
  isNewerVersion: boolean;
}

export interface ConnectionListing {
  records: ConnectionRecord[];
  unreadableConnections: UnreadableConnection[];
}

type KeystoreServices = Pick<Services, 'secureStorage'>;

const mutexes = new WeakMap<SecureStorage, Mutex>();

/** A write takes several keystore calls, between which a reader would miss the item. */
async function runExclusively<Result>(
  storage: SecureStorage,
  operation: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexes.get(storage) ?? new Mutex();
  mutexes.set(storage, mutex);
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}

/** The synced item of one connection, and the device-only copies that stand in until it is written. */
class KeystoreItem {
  private readonly key: string;
  private readonly copyKeys: string[];

  constructor(
    private readonly storage: SecureStorage,
    id: string,
    deviceKeys: string[],
  ) {
    this.key = `connection.${id}`;
    this.copyKeys = deviceKeys.filter(key => key.startsWith(`${this.key}.`));
  }

  /** Returns the newest record, and completes its write if that had failed. */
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
    return newest;
  }

  /** The keystore deletes before it adds, so a copy is written first. A failed sync is silent. */
  async writeRecord(record: ConnectionRecord): Promise<void> {
    const copyKey = `${this.key}.${record.revision}`;
    const text = encodeRecord(CONNECTION_FORMAT, record);
    await this.storage.setItem('device', copyKey, text);
    this.copyKeys.push(copyKey);
    await this.writeSyncedItem(record).catch(noop);
  }

  async removeRecord(): Promise<void> {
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
}

async function openItem(
  storage: SecureStorage,
  id: string,
): Promise<KeystoreItem> {
  return new KeystoreItem(storage, id, await storage.listKeys('device'));
}

/** Rejects if the keystore cannot be listed. An unreadable item is reported and left intact. */
export function listConnections({
  secureStorage,
}: KeystoreServices): Promise<ConnectionListing> {
  return runExclusively(secureStorage, async () => {
    const [syncedKeys, deviceKeys] = await Promise.all([
      secureStorage.listKeys('synced'),
      secureStorage.listKeys('device'),
    ]);
    const ids = [...syncedKeys, ...deviceKeys].flatMap(
      key => KEY_PATTERN.exec(key)?.[1] ?? [],
    );
    const unreadableConnections: UnreadableConnection[] = [];
    const records = await Promise.all(
      uniq(ids).map(id =>
        new KeystoreItem(secureStorage, id, deviceKeys)
          .readRecord()
          .catch(error => {
            const isNewerVersion =
              error instanceof UnreadableRecordError &&
              error.code === 'newerRecord';
            unreadableConnections.push({ id, isNewerVersion });
            return undefined;
          }),
      ),
    );
    return {
      records: records.filter(record => record !== undefined),
      unreadableConnections,
    };
  });
}

export function readConnection(
  { secureStorage }: KeystoreServices,
  id: string,
): Promise<Connection | undefined> {
  return runExclusively(secureStorage, async () => {
    const item = await openItem(secureStorage, id);
    return (await item.readRecord())?.connection;
  });
}

/**
 * Passes the keystore's current value to `update` and stores the result, unless that is
 * undefined or unchanged. Rejects without a change if the current item is unreadable.
 */
export function updateConnection(
  { secureStorage }: KeystoreServices,
  id: string,
  update: (current?: Connection) => Connection | undefined,
): Promise<void> {
  return runExclusively(secureStorage, async () => {
    const item = await openItem(secureStorage, id);
    const current = await item.readRecord();
    const connection = update(current?.connection);
    if (connection && !isEqual(connection, current?.connection)) {
      const revision = Math.max(Date.now(), (current?.revision ?? 0) + 1);
      await item.writeRecord({ revision, connection });
    }
  });
}

export function saveConnection(
  services: KeystoreServices,
  connection: Connection,
): Promise<void> {
  return updateConnection(services, connection.id, () => connection);
}

export function removeConnection(
  { secureStorage }: KeystoreServices,
  id: string,
): Promise<void> {
  return runExclusively(secureStorage, async () => {
    const item = await openItem(secureStorage, id);
    await item.removeRecord();
  });
}
