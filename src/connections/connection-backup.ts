import {
  attemptAsync,
  difference,
  differenceWith,
  isEqual,
  sortBy,
  uniq,
} from 'es-toolkit';
import type { BlockStore, BlockStoreEntry } from '../storage/block-store';
import type { SecureStorage } from '../storage/secure-storage';
import {
  getChunkConnectionId,
  joinChunks,
  splitIntoChunks,
} from './backup-chunks';
import {
  listConnections,
  updateConnection,
  type ConnectionListing,
} from './connection-repository';
import type { ConnectionRecord } from './keystore-item';

const MAX_ENTRY_COUNT = 16;

function listIds(listing: ConnectionListing): string[] {
  return [
    ...listing.records.map(({ connection }) => connection.id),
    ...listing.unreadableConnections.map(({ id }) => id),
  ];
}

function filterChunks(
  entries: BlockStoreEntry[],
  connectionId: string | undefined,
): BlockStoreEntry[] {
  return entries.filter(entry => getChunkConnectionId(entry) === connectionId);
}

/** Adds each backed-up connection outside `knownIds` to the keystore. Returns the ids for which that failed. */
async function restoreConnections(
  secureStorage: SecureStorage,
  entries: BlockStoreEntry[],
  knownIds: string[],
): Promise<string[]> {
  const ids = uniq(entries.flatMap(entry => getChunkConnectionId(entry) ?? []));
  const failedIds: string[] = [];
  for (const id of difference(ids, knownIds)) {
    const [error] = await attemptAsync(() =>
      updateConnection(
        { secureStorage },
        id,
        current => current ?? joinChunks(filterChunks(entries, id))?.connection,
      ),
    );
    if (error) {
      failedIds.push(id);
    }
  }
  return failedIds;
}

/** Returns the chunks of every record that fits. A connection that has a backup keeps its priority. */
function selectChunks(
  records: ConnectionRecord[],
  entries: BlockStoreEntry[],
  limits: { entryCount: number; entryByteCount: number },
): BlockStoreEntry[] {
  const selectedChunks: BlockStoreEntry[] = [];
  const sortedRecords = sortBy(records, [
    ({ connection }) => filterChunks(entries, connection.id).length === 0,
    ({ connection }) => connection.createdAt,
  ]);
  for (const record of sortedRecords) {
    const chunks = splitIntoChunks(record, limits.entryByteCount);
    if (selectedChunks.length + chunks.length <= limits.entryCount) {
      selectedChunks.push(...chunks);
    }
  }
  return selectedChunks;
}

async function replaceEntries(
  blockStore: BlockStore,
  entries: BlockStoreEntry[],
  expectedEntries: BlockStoreEntry[],
): Promise<void> {
  const staleEntries = differenceWith(entries, expectedEntries, isEqual);
  const missingEntries = differenceWith(expectedEntries, entries, isEqual);
  if (staleEntries.length > 0) {
    await blockStore.removeEntries(staleEntries.map(entry => entry.key));
  }
  for (const { key, value } of missingEntries) {
    await blockStore.setEntry(key, value);
  }
}

/**
 * Restores the connections that only Block Store has, then makes Block Store match the keystore.
 * Without end-to-end encryption it holds none. Returns the ids of the connections that have no backup.
 * Calls must not overlap.
 */
export async function synchronizeBackup(
  secureStorage: SecureStorage,
  blockStore: BlockStore,
): Promise<string[]> {
  const entries = await blockStore.getEntries();
  const isEncrypted = await blockStore.isEndToEndEncryptionAvailable();
  const initialListing = await listConnections({ secureStorage });
  const failedIds = await restoreConnections(secureStorage, entries, [
    ...listIds(initialListing),
    ...initialListing.deletedIds,
  ]);

  const listing = await listConnections({ secureStorage });
  const unreadableIds = listing.unreadableConnections.map(({ id }) => id);
  const retainedEntries = [undefined, ...failedIds, ...unreadableIds].flatMap(
    id => filterChunks(entries, id),
  );
  const chunks = selectChunks(isEncrypted ? listing.records : [], entries, {
    entryCount: MAX_ENTRY_COUNT - retainedEntries.length,
    entryByteCount: blockStore.getMaxEntryByteCount(),
  });
  await replaceEntries(blockStore, entries, [...retainedEntries, ...chunks]);
  return listIds(listing).filter(id => filterChunks(chunks, id).length === 0);
}
