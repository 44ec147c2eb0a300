import { startFaultProxy } from '../support/fault-proxy';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';
import { encodeMysqlPacket } from '../support/scripted-server';
import { waitUntil } from '../support/wait-until';
import {
  captureError,
  connectDatabase,
  createAccount,
  driver,
  isThreadRunning,
  startSlowQuery,
  stopAfterTest,
} from './harness';

describe.each(TEST_SERVERS)('$engine', server => {
  let database;
  let connection;
  let control;

  async function countKillStatements() {
    const { rows } = await control.runQuery(
      "SHOW SESSION STATUS LIKE 'Com_kill'",
    );
    return rows[0][1];
  }

  function createSlowTrigger(seconds) {
    return control.runQuery(
      `CREATE TRIGGER delay_update BEFORE UPDATE ON items FOR EACH ROW DO SLEEP(${seconds})`,
    );
  }

  beforeEach(async () => {
    database = await createTestDatabase(
      server,
      'CREATE TABLE items (id INT PRIMARY KEY, stock INT); INSERT INTO items VALUES (1, 5), (2, 5)',
    );
    connection = await connectDatabase(server, { database });
    control = await connectDatabase(server, { database });
  });

  it.each([
    ['SELECT SLEEP(50)', []],
    ['SELECT SLEEP(?) FROM items', ['50']],
  ])('stops %j on the server', async (sql, parameters) => {
    const query = await startSlowQuery(server, connection, sql, { parameters });

    await driver.cancelQuery(connection.handle, control.handle);

    expect(await query.error).toMatchObject({ code: 'queryCancelled' });
    expect(await countKillStatements()).toBe('1');
    await waitUntil(async () =>
      expect(await isThreadRunning(server, query.threadId)).toBe(false),
    );
  });

  it('stops a statement that continues after its result was capped', async () => {
    const threadId = await connection.readValue('SELECT CONNECTION_ID()');
    await connection.runQuery(
      "SELECT REPEAT('x', 100000) FROM items a, items b UNION ALL SELECT BENCHMARK(1e10, MD5('x'))",
      { maxRowCount: 1 },
    );

    await driver.cancelQuery(connection.handle, control.handle);

    await waitUntil(async () =>
      expect(await isThreadRunning(server, threadId)).toBe(false),
    );
  });

  it('stops a write inside a trigger', async () => {
    await createSlowTrigger(50);
    const query = await startSlowQuery(
      server,
      connection,
      'UPDATE items SET stock = 0',
    );

    await driver.cancelQuery(connection.handle, control.handle);

    expect((await query.error).details.errorNumber).toBe(1317);
  });

  it("stops a write once it leaves another account's trigger", async () => {
    await createSlowTrigger(1);
    const account = {
      username: await createAccount(server, "BY ''"),
      database,
    };
    await control.runQuery(`GRANT ALL ON * TO ${account.username}@'127.0.0.1'`);
    const writer = await connectDatabase(server, account);
    const { handle: controlHandle } = await connectDatabase(server, account);
    const query = await startSlowQuery(
      server,
      writer,
      'UPDATE items SET stock = SLEEP(IF(id = 2, 50, 0))',
    );

    await driver.cancelQuery(writer.handle, controlHandle);

    expect((await query.error).details.errorNumber).toBe(1317);
  });

  it('closes the cancelled connection', async () => {
    await startSlowQuery(server, connection, 'SELECT SLEEP(50)');

    await driver.cancelQuery(connection.handle, control.handle);

    await expect(connection.runQuery('SELECT 1')).rejects.toMatchObject({
      code: 'notConnected',
    });
  });

  it("passes on the server's confirmation that a write was interrupted", async () => {
    await control.runQuery('BEGIN');
    await control.runQuery('SELECT id FROM items WHERE id = 2 FOR UPDATE');
    const query = await startSlowQuery(
      server,
      connection,
      'UPDATE items SET stock = 0',
    );

    await driver.cancelQuery(connection.handle, control.handle);

    expect(await query.error).toMatchObject({
      code: 'queryCancelled',
      details: { errorNumber: 1317 },
    });
    expect(
      await control.readValue('SELECT SUM(stock) FROM items FOR UPDATE'),
    ).toBe('10');
  });

  describe('with a write whose reply is delayed', () => {
    let proxy;
    let handle;
    let write;

    beforeEach(async () => {
      proxy = await stopAfterTest(startFaultProxy(server.port));
      ({ handle } = await connectDatabase(proxy, { database }));
      proxy.stall();
      write = driver.runQuery(handle, { sql: 'UPDATE items SET stock = 0' });
    });

    it('resolves the write if the reply arrives', async () => {
      const cancellation = driver.cancelQuery(handle, control.handle);
      proxy.sendToClients(encodeMysqlPacket(1, '\0\x02\0\x02\0\0\0'));

      expect(await write).toMatchObject({ affectedRowCount: 2 });
      await cancellation;
    });

    it('gives no errorNumber if the reply never arrives', async () => {
      const error = captureError(write);

      await driver.cancelQuery(handle, control.handle);

      expect(await error).toMatchObject({ code: 'queryCancelled' });
      expect((await error).details).toEqual({});
    });
  });

  it('ends the wait even if the control connection is gone', async () => {
    const query = await startSlowQuery(server, connection, 'SELECT SLEEP(50)');
    await driver.close(control.handle);

    await expect(
      driver.cancelQuery(connection.handle, control.handle),
    ).rejects.toMatchObject({ code: 'notConnected' });
    expect(await query.error).toMatchObject({ code: 'queryCancelled' });
  });
});
