import { limitAsync, noop, orderBy } from 'es-toolkit';
import type { Connection } from '../connections/connection';
import { synchronizeBackup } from '../connections/connection-backup';
import { buildCopyName } from '../connections/connection-name';
import {
  listConnections,
  readConnection,
  removeConnection,
  saveConnection,
  updateConnection,
  type UnreadableConnection,
} from '../connections/connection-repository';
import { readLastUsedTime, writeLastUsedTime } from '../connections/last-used';
import { mergeEdits, mergeTrust } from '../connections/merge-connection';
import { removeConnectionRecords } from '../storage/local-records';
import { defineStore } from './define-store';

export interface ConnectionEntry {
  connection: Connection;
  lastUsedTime: number | null;
}

interface ConnectionsState {
  /** The most recently used first. Null until the keystore has been read. */
  entries: ConnectionEntry[] | null;
  unreadableConnections: UnreadableConnection[];
  /** The connections that Block Store will not restore on a new device. */
  deviceOnlyIds: string[];
  hasLoadFailed: boolean;
  /** Never rejects: a failure sets `hasLoadFailed` and keeps `entries`. */
  loadConnections(): Promise<void>;
  /** Stores what differs between `original` and `edited`, or all of `edited` if it is not in the keystore. */
  saveEdits(original: Connection, edited: Connection): Promise<void>;
  /** Stores only the host key and certificate of `trusted`. */
  saveTrust(trusted: Connection): Promise<void>;
  duplicateConnection(connection: Connection): Promise<void>;
  /** Also removes the connection's local records. Can be repeated after a failure. */
  deleteConnection(id: string): Promise<void>;
  /** Never rejects. */
  recordUse(id: string): Promise<void>;
}

export const [useConnectionsStore, getConnectionsStore] =
  defineStore<ConnectionsState>(services => (set, get) => {
    const { secureStorage, blockStore, keyValueStorage } = services;

    async function readEntry(connection: Connection): Promise<ConnectionEntry> {
      const lastUsedTime = await readLastUsedTime(
        keyValueStorage,
        connection.id,
      ).catch(() => null);
      return { connection, lastUsedTime };
    }

    // One read at a time, so that an older result cannot replace a newer one.
    const readKeystore = limitAsync(async () => {
      try {
        const { records, unreadableConnections, deletedIds } =
          await listConnections(services);
        const entries = orderBy(
          await Promise.all(
            records.map(record => readEntry(record.connection)),
          ),
          [
            entry => entry.lastUsedTime ?? 0,
            entry => entry.connection.name.toLowerCase(),
          ],
          ['desc', 'asc'],
        );
        set({ entries, unreadableConnections, hasLoadFailed: false });
        // Completes a deletion that was made on another device or interrupted on this one.
        for (const id of deletedIds) {
          await removeConnectionRecords(keyValueStorage, id).catch(noop);
        }
      } catch {
        set({ hasLoadFailed: true });
      }
    }, 1);

    const updateBackup = limitAsync(async () => {
      if (blockStore) {
        const deviceOnlyIds = await synchronizeBackup(
          secureStorage,
          blockStore,
        ).catch(() => get().entries?.map(entry => entry.connection.id) ?? []);
        set({ deviceOnlyIds });
        await readKeystore();
      }
    }, 1);

    async function loadConnections(): Promise<void> {
      await readKeystore();
      // Play services can be slow or absent, so nothing waits for them.
      void updateBackup();
    }

    return {
      entries: null,
      unreadableConnections: [],
      deviceOnlyIds: [],
      hasLoadFailed: false,
      loadConnections,

      async saveEdits(original, edited) {
        await updateConnection(services, edited.id, current =>
          current ? mergeEdits(current, original, edited) : edited,
        );
        await loadConnections();
      },

      async saveTrust(trusted) {
        await updateConnection(
          services,
          trusted.id,
          current => current && mergeTrust(current, trusted),
        );
        await loadConnections();
      },

      async duplicateConnection(listed) {
        const source = (await readConnection(services, listed.id)) ?? listed;
        const names = get().entries?.map(entry => entry.connection.name) ?? [];
        await saveConnection(services, {
          ...source,
          id: services.createId(),
          name: buildCopyName(source.name, names),
          createdAt: new Date().toISOString(),
        });
        await loadConnections();
      },

      async deleteConnection(id) {
        await removeConnection(services, id);
        await removeConnectionRecords(keyValueStorage, id).finally(
          loadConnections,
        );
      },

      recordUse: id =>
        writeLastUsedTime(keyValueStorage, id, Date.now()).then(
          readKeystore,
          noop,
        ),
    };
  });
