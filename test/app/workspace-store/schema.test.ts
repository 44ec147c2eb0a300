import { DatabaseError } from '../../../src/database/database-error';
import { buildConnection } from '../../fakes/build-connection';
import { buildTable, SAMPLE_TABLES } from '../../fakes/sample-schema';
import selectedDatabaseRecord from '../../fixtures/records/selected-database-v1.json';
import {
  createWorkspace,
  flushPromises,
  TRUSTED_SSH,
} from './create-workspace';

const UNKNOWN_DATABASE = new DatabaseError(
  'unknownDatabase',
  'Unknown database',
);

let workspace;

beforeEach(() => {
  jest.useFakeTimers();
  workspace = createWorkspace();
});

function relaunchApp() {
  workspace = createWorkspace(workspace.keyValueStorage);
}

/** Keeps matching queries pending and returns the functions that resolve them. */
function deferQueries(pattern) {
  const resolvers = [];
  workspace.dbDriver.onQuery(
    pattern,
    () => new Promise(resolve => resolvers.push(resolve)),
  );
  return resolvers;
}

describe('schema', () => {
  it('is loaded on connect', async () => {
    await workspace.openConnection();

    expect(workspace.getState()).toMatchObject({
      schema: { database: 'shop', tables: SAMPLE_TABLES },
      isSchemaLoading: false,
    });
  });

  it('comes from the cache while it is loading', async () => {
    await workspace.openConnection();
    relaunchApp();
    deferQueries('information_schema');

    await workspace.getState().openConnection(buildConnection(), jest.fn());

    expect(workspace.getState()).toMatchObject({
      status: 'connected',
      schema: { tables: SAMPLE_TABLES },
      isSchemaLoading: true,
    });
  });

  it('comes from the cache while offline', async () => {
    await workspace.openConnection();
    relaunchApp();
    workspace.networkStatus.setOnline(false);

    await workspace.getState().openConnection(buildConnection(), jest.fn());

    expect(workspace.getState()).toMatchObject({
      status: 'failed',
      scope: { connectionId: 'connection-1', database: 'shop' },
      schema: { tables: SAMPLE_TABLES },
    });
  });

  it('shows a new table after a refresh', async () => {
    await workspace.openConnection();
    workspace.dbDriver.tables = [buildTable('invoices')];

    await workspace.getState().refreshSchema();

    expect(workspace.getState().schema.tables).toEqual([
      buildTable('invoices'),
    ]);
  });

  it('is kept when a refresh fails', async () => {
    await workspace.openConnection();
    const error = new DatabaseError('queryTimeout', 'Timed out');
    workspace.dbDriver.onQuery('information_schema', error);

    await workspace.getState().refreshSchema();

    expect(workspace.getState()).toMatchObject({
      schema: { tables: SAMPLE_TABLES },
      schemaError: error,
      isSchemaLoading: false,
    });
  });

  it('is usable when the cache cannot be written', async () => {
    jest
      .spyOn(workspace.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('Disk is full'));

    await workspace.openConnection();

    expect(workspace.getState()).toMatchObject({
      schema: { tables: SAMPLE_TABLES },
      schemaError: null,
    });
  });

  it('is not replaced by a late answer for the previous database', async () => {
    const resolvers = deferQueries('information_schema');
    await workspace.openConnection();
    await workspace.getState().selectDatabase('archive');

    resolvers[0]({ rows: [] });
    await flushPromises();

    expect(workspace.getState()).toMatchObject({
      schema: null,
      isSchemaLoading: true,
    });
  });
});

describe('scope', () => {
  it('keeps its identity across a reconnect', async () => {
    await workspace.openConnection({ ssh: TRUSTED_SSH });
    const { scope } = workspace.getState();

    workspace.tunnel.dropTunnels();
    await flushPromises();

    expect(workspace.getState().scope).toBe(scope);
  });

  it('changes in the same update as the session', async () => {
    await workspace.openConnection();
    const pairs = new Set();
    workspace.store.subscribe(({ scope, session }) =>
      pairs.add(`${scope.database}/${session.database}`),
    );

    await workspace.getState().selectDatabase('archive');

    expect([...pairs]).toEqual(['archive/archive']);
  });
});

describe('selectDatabase', () => {
  it('is needed for a connection without a default database', async () => {
    await workspace.openConnection({ database: undefined });

    expect(workspace.getState()).toMatchObject({
      status: 'connected',
      database: null,
      scope: null,
      isSchemaLoading: false,
    });
  });

  it.each([
    [undefined, 'archive'],
    ['shop', 'shop'],
  ])(
    'with default database %s, reopens %s after a relaunch',
    async (database, expected) => {
      await workspace.openConnection({ database });
      await workspace.getState().selectDatabase('archive');
      relaunchApp();

      await workspace.openConnection({ database });

      expect(workspace.getState().session.database).toBe(expected);
    },
  );

  it('opens a choice stored at version 1', async () => {
    await workspace.keyValueStorage.setItem(
      'connection/connection-1/selected-database',
      JSON.stringify(selectedDatabaseRecord),
    );

    await workspace.openConnection({ database: undefined });

    expect(workspace.getState().database).toBe('shop');
  });

  it('is needed again if the remembered database was dropped', async () => {
    await workspace.openConnection({ database: undefined });
    await workspace.getState().selectDatabase('archive');
    relaunchApp();
    jest
      .spyOn(workspace.dbDriver, 'connect')
      .mockRejectedValueOnce(UNKNOWN_DATABASE);

    await workspace.openConnection({ database: undefined });

    expect(workspace.getState()).toMatchObject({
      status: 'connected',
      database: null,
    });
  });

  it('stays on the current database if the new one cannot be opened', async () => {
    await workspace.openConnection();
    const { session } = workspace.getState();
    workspace.dbDriver.connectError = UNKNOWN_DATABASE;

    await expect(workspace.getState().selectDatabase('archive')).rejects.toBe(
      UNKNOWN_DATABASE,
    );

    expect(workspace.getState().session).toBe(session);
  });

  it('lets a running write on the previous database finish', async () => {
    await workspace.openConnection();
    const resolvers = deferQueries('DELETE');
    const write = workspace
      .getState()
      .session.runWrite({ sql: 'DELETE FROM orders' });
    await workspace.getState().selectDatabase('archive');

    resolvers[0]({ affectedRowCount: 3 });
    await flushPromises();

    expect(await write).toMatchObject({ affectedRowCount: 3 });
    expect(workspace.dbDriver.connections.size).toBe(1);
  });
});
