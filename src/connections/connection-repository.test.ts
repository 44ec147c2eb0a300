import { buildConnection } from '../../test/fakes/build-connection';
import { FakeSecureStorage } from '../../test/fakes/fake-secure-storage';
import recordV1 from '../../test/fixtures/records/connection-v1.json';
import {
  listConnections,
  readConnection,
  removeConnection,
  saveConnection,
  updateConnection,
} from './connection-repository';

const connection = buildConnection();
const edited = { ...connection, password: 'new-password' };
const KEY = `connection.${connection.id}`;

let secureStorage;
let services;

beforeEach(() => {
  secureStorage = new FakeSecureStorage();
  services = { secureStorage };
});

function createSecondDevice() {
  const storage = new FakeSecureStorage();
  storage.items.synced = secureStorage.items.synced;
  return { secureStorage: storage };
}

it('opens a version 1 record', async () => {
  secureStorage.items.synced.set(
    `connection.${recordV1.data.connection.id}`,
    JSON.stringify(recordV1),
  );

  expect((await listConnections(services)).records).toEqual([recordV1.data]);
});

it('leaves one synced item and no device copy', async () => {
  await saveConnection(services, connection);

  expect(await secureStorage.listKeys('synced')).toEqual([KEY]);
  expect(await secureStorage.listKeys('device')).toEqual([]);
});

it('lists a connection on a second device', async () => {
  await saveConnection(services, connection);

  const { records } = await listConnections(createSecondDevice());

  expect(records).toMatchObject([{ connection }]);
});

it('ignores keystore items that are not connections', async () => {
  await secureStorage.setItem('device', 'account/session', 'token');

  expect(await listConnections(services)).toEqual({
    records: [],
    unreadableConnections: [],
    deletedIds: [],
  });
});

describe('after the synced write has failed', () => {
  beforeEach(async () => {
    await saveConnection(services, connection);
    secureStorage.failingScopes.add('synced');
    await saveConnection(services, edited);
  });

  it('lists the device copy', async () => {
    expect((await listConnections(services)).records).toMatchObject([
      { connection: edited },
    ]);
  });

  it('keeps that copy when the next save fails too', async () => {
    secureStorage.failingScopes.add('device');

    await expect(saveConnection(services, connection)).rejects.toThrow();

    expect(await readConnection(services, connection.id)).toEqual(edited);
  });

  it('completes the write on a later read', async () => {
    secureStorage.failingScopes.clear();

    await listConnections(services);

    expect(await readConnection(createSecondDevice(), connection.id)).toEqual(
      edited,
    );
    expect(await secureStorage.listKeys('device')).toEqual([]);
  });

  it('prefers a newer save from another device', async () => {
    const newer = { ...connection, password: 'newest-password' };
    const data = { revision: Date.now() + 60_000, connection: newer };
    secureStorage.items.synced.set(KEY, JSON.stringify({ version: 1, data }));

    expect(await readConnection(services, connection.id)).toEqual(newer);
  });

  it('removes the device copy with the connection', async () => {
    await removeConnection(services, connection.id);

    expect(await listConnections(services)).toMatchObject({
      records: [],
      deletedIds: [connection.id],
    });
  });
});

it('rejects instead of listing nothing when the keystore is unavailable', async () => {
  secureStorage.isAvailable = false;

  await expect(listConnections(services)).rejects.toThrow('unavailable');
});

it('reports unreadable items beside the readable ones', async () => {
  await saveConnection(services, connection);
  secureStorage.items.synced.set('connection.damaged', '{');
  secureStorage.items.synced.set('connection.newer', '{"version":2,"data":{}}');

  expect(await listConnections(services)).toMatchObject({
    records: [{ connection }],
    unreadableConnections: expect.arrayContaining([
      { id: 'damaged', isNewerVersion: false },
      { id: 'newer', isNewerVersion: true },
    ]),
  });
});

it('does not overwrite an unreadable item', async () => {
  secureStorage.items.synced.set(KEY, '{');

  await expect(saveConnection(services, connection)).rejects.toThrow();

  expect(secureStorage.items.synced.get(KEY)).toBe('{');
});

it('applies both of two concurrent updates', async () => {
  await saveConnection(services, connection);

  await Promise.all(
    [{ name: 'Renamed' }, { color: 'red' }].map(changes =>
      updateConnection(services, connection.id, current => ({
        ...current,
        ...changes,
      })),
    ),
  );

  expect(await readConnection(services, connection.id)).toMatchObject({
    name: 'Renamed',
    color: 'red',
  });
});
