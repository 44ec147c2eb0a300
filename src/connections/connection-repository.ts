import { isEqual, Mutex } from 'es-toolkit';
import type { Services } from '../services';
import { UnreadableRecordError } from '../storage/record-format';
import type { SecureStorage } from '../storage/secure-storage';
import type { Connection } from './connection';
import {
  KeystoreItem,
  listItemIds,
  listStoredKeys,
  type ConnectionRecord,
} from './keystore-item';

export interface UnreadableConnection {
  id: string;
  isNewerVersion: boolean;
}

export interface ConnectionListing {
  records: ConnectionRecord[];
  unreadableConnections: UnreadableConnection[];
  /** The connections that the user deleted, on any device. A merely missing one can be a sync fault. */
  deletedIds: string[];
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

async function openItem(
  storage: SecureStorage,
  id: string,
): Promise<KeystoreItem> {
  return new KeystoreItem(storage, id, await listStoredKeys(storage));
}

/** Rejects if the keystore cannot be listed. An unreadable item is reported and left intact. */
export function listConnections({
  secureStorage,
}: KeystoreServices): Promise<ConnectionListing> {
  return runExclusively(secureStorage, async () => {
    const storedKeys = await listStoredKeys(secureStorage);
    const { savedIds, deletedIds } = listItemIds(storedKeys);
    const unreadableConnections: UnreadableConnection[] = [];
    const records = await Promise.all(
      savedIds.map(id =>
        new KeystoreItem(secureStorage, id, storedKeys)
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
      deletedIds,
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
