import fc from 'fast-check';
import { buildConnection } from '../../test/fakes/build-connection';
import { FakeBlockStore } from '../../test/fakes/fake-block-store';
import { FakeSecureStorage } from '../../test/fakes/fake-secure-storage';
import recordV1 from '../../test/fixtures/records/connection-v1.json';
import { synchronizeBackup } from './connection-backup';
import {
  listConnections,
  removeConnection,
  saveConnection,
} from './connection-repository';

let secureStorage;
let blockStore;

beforeEach(() => {
  secureStorage = new FakeSecureStorage();
  blockStore = new FakeBlockStore();
});

function buildLargeConnection(id, keyLength) {
  return buildConnection({ id, ssh: { privateKey: 'k'.repeat(keyLength) } });
}

async function saveAndBackUp(connection) {
  await saveConnection({ secureStorage }, connection);
  return synchronizeBackup(secureStorage, blockStore);
}

async function restoreConnections(storage = new FakeSecureStorage()) {
  await synchronizeBackup(storage, blockStore);
  const { records } = await listConnections({ secureStorage: storage });
  return records.map(record => record.connection);
}

it('restores version 1 chunks', async () => {
  const { connection, revision } = recordV1.data;
  const text = JSON.stringify(recordV1);
  blockStore.entries.set(
    `${connection.id}.${revision}.2.0`,
    text.slice(0, 400),
  );
  blockStore.entries.set(`${connection.id}.${revision}.2.1`, text.slice(400));

  expect(await restoreConnections()).toEqual([connection]);
});

it('restores a connection of more than ten chunks', async () => {
  const connection = buildLargeConnection('large', 12_000);
  await saveAndBackUp(connection);

  expect(await restoreConnections()).toEqual([connection]);
});

it('restores any text that crosses a chunk boundary', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', minLength: 200, maxLength: 600 }),
      async password => {
        const connection = buildConnection({ password });
        await saveAndBackUp(connection);

        expect(await restoreConnections()).toEqual([connection]);
      },
    ),
  ));

it('replaces the chunks of an edited connection', async () => {
  await saveAndBackUp(buildLargeConnection('one', 3400));

  await saveAndBackUp(buildLargeConnection('one', 10));

  expect(blockStore.entries.size).toBe(1);
});

it('reports a connection that does not fit and keeps the earlier backup', async () => {
  const earlier = buildLargeConnection('earlier', 9000);
  await saveAndBackUp(earlier);

  const deviceOnlyIds = await saveAndBackUp({
    ...buildLargeConnection('later', 9000),
    createdAt: '2020-01-01T00:00:00.000Z',
  });

  expect(deviceOnlyIds).toEqual(['later']);
  expect(await restoreConnections()).toEqual([earlier]);
});

it('stores nothing without end-to-end encryption', async () => {
  blockStore.isEncrypted = false;

  expect(await saveAndBackUp(buildConnection({ id: 'one' }))).toEqual(['one']);
  expect(blockStore.entries.size).toBe(0);
});

it('withdraws the backup when end-to-end encryption is turned off', async () => {
  await saveAndBackUp(buildConnection());
  blockStore.isEncrypted = false;

  await synchronizeBackup(secureStorage, blockStore);

  expect(blockStore.entries.size).toBe(0);
});

it('removes the backup of a deleted connection instead of restoring it', async () => {
  await saveAndBackUp(buildConnection({ id: 'one' }));
  await removeConnection({ secureStorage }, 'one');

  expect(await restoreConnections(secureStorage)).toEqual([]);
  expect(blockStore.entries.size).toBe(0);
});

it('does not restore a connection with a missing chunk', async () => {
  await saveAndBackUp(buildLargeConnection('one', 3400));
  blockStore.entries.delete([...blockStore.entries.keys()][1]);

  expect(await restoreConnections()).toEqual([]);
});

it('keeps a backup that the keystore could not take', async () => {
  await saveAndBackUp(buildConnection());
  const failingStorage = new FakeSecureStorage();
  failingStorage.failingScopes.add('device');

  await restoreConnections(failingStorage);

  expect(await restoreConnections()).toEqual([buildConnection()]);
});

it.each([
  ['newer.1.1.0', '{"version":2,"data":{}}'],
  ['another-format', 'text'],
])('leaves the unreadable entry %s intact', async (key, value) => {
  blockStore.entries.set(key, value);

  await saveAndBackUp(buildConnection());

  expect(blockStore.entries.get(key)).toBe(value);
});
