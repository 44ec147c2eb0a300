import { buildConnection } from '../../test/fakes/build-connection';
import { createFakeServices } from '../../test/fakes/fake-services';
import {
  removeConnection,
  saveConnection,
} from '../connections/connection-repository';
import { buildDatabaseKey } from '../storage/local-records';
import { getConnectionsStore } from './connections-store';

const connection = buildConnection();
const ITEM_KEY = `connection.${connection.id}`;
const DASHBOARDS_KEY = buildDatabaseKey(
  { connectionId: connection.id, database: 'shop' },
  'dashboards',
);

describe("a synced connection's local records", () => {
  let services;
  let otherDevice;
  let syncedItems;

  beforeEach(async () => {
    services = createFakeServices();
    otherDevice = createFakeServices();
    syncedItems = services.secureStorage.items.synced;
    otherDevice.secureStorage.items.synced = syncedItems;
    await saveConnection(services, connection);
    await services.keyValueStorage.setItem(DASHBOARDS_KEY, '{}');
  });

  async function reloadAndListKeys() {
    await getConnectionsStore(services).getState().loadConnections();
    return services.keyValueStorage.listKeys();
  }

  it('are removed once another device has deleted it', async () => {
    await removeConnection(otherDevice, connection.id);

    expect(await reloadAndListKeys()).toEqual([]);
  });

  it('are kept if its keystore item is only missing', async () => {
    syncedItems.clear();

    expect(await reloadAndListKeys()).toEqual([DASHBOARDS_KEY]);
  });

  it('are kept while the keystore is unavailable', async () => {
    services.secureStorage.isAvailable = false;

    expect(await reloadAndListKeys()).toEqual([DASHBOARDS_KEY]);
  });

  it('are kept if an unreadable item follows the deletion', async () => {
    await removeConnection(otherDevice, connection.id);

    syncedItems.set(ITEM_KEY, '{"version":2,"data":{}}');

    expect(await reloadAndListKeys()).toEqual([DASHBOARDS_KEY]);
  });

  it('are kept if it was deleted, saved again and is now missing', async () => {
    await removeConnection(otherDevice, connection.id);
    await saveConnection(otherDevice, connection);

    syncedItems.delete(ITEM_KEY);

    expect(await reloadAndListKeys()).toEqual([DASHBOARDS_KEY]);
  });

  it('are kept if sync undid the deletion and it is now missing', async () => {
    const itemText = syncedItems.get(ITEM_KEY);
    await removeConnection(otherDevice, connection.id);
    syncedItems.set(ITEM_KEY, itemText);
    await reloadAndListKeys();

    syncedItems.delete(ITEM_KEY);

    expect(await reloadAndListKeys()).toEqual([DASHBOARDS_KEY]);
  });
});
