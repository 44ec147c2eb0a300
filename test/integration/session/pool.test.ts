import { range } from 'es-toolkit';
import { runSqlScript } from '../../../dev/database/database-server';
import { startFaultProxy } from '../support/fault-proxy';
import { openTestSession } from '../support/open-test-session';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';
import {
  createAccount,
  listThreadIds,
  waitForConnectionCount,
  waitForSleepCount,
} from './server-activity';

const SCRIPT = `
  CREATE TABLE item (id INT PRIMARY KEY, quantity INT DEFAULT 0);
  INSERT INTO item (id) VALUES ${range(1, 1001).map(id => `(${id})`)};
  DELIMITER //
  CREATE FUNCTION run_slowly() RETURNS INT BEGIN DO SLEEP(300); RETURN 1; END //`;
const SLOW_READ = 'SELECT SLEEP(300)';
const SLOW_WRITE = {
  sql: 'UPDATE item SET quantity = 1 + IF(id = 900, SLEEP(300), 0)',
};

describe.each(TEST_SERVERS)('session on $engine', server => {
  let database;
  let proxy;
  let session;
  let controller;

  beforeEach(async () => {
    database = await createTestDatabase(server, SCRIPT);
    proxy = await startFaultProxy(server.port);
    session = await openTestSession(server, database, { port: proxy.port });
    controller = new AbortController();
  });

  afterEach(async () => {
    await session.close();
    await proxy.stop();
  });

  /** Waits until the server is running `statement`. `outcome` resolves to its result or its error. */
  async function waitUntilRunning(statement) {
    const outcome = statement.catch(error => error);
    await waitForSleepCount(server, database, 1);
    return { outcome };
  }

  function readTotalQuantity() {
    return runSqlScript(server, 'SELECT SUM(quantity) FROM item', database);
  }

  describe('pool', () => {
    it('uses one connection for sequential reads', async () => {
      await session.runRead({ sql: 'SELECT 1' });
      await session.runRead({ sql: 'SELECT 2' });

      expect(proxy.getConnectionCount()).toBe(1);
    });

    it('opens four connections for twelve concurrent reads', async () => {
      await Promise.all(
        range(12).map(() => session.runRead({ sql: 'DO SLEEP(0.1)' })),
      );

      expect(proxy.getConnectionCount()).toBe(4);
    });

    it('answers a read while another is slow', async () => {
      await waitUntilRunning(session.runUserRead(SLOW_READ));

      expect((await session.runUserRead('SELECT 7')).rows).toEqual([['7']]);
    });

    it('shares one connection if the account may open no more', async () => {
      const account = await createAccount(
        server,
        database,
        ['SELECT ON *'],
        'WITH MAX_USER_CONNECTIONS 1',
      );
      const limitedSession = await openTestSession(server, database, account);

      const results = await Promise.all(
        range(3).map(index =>
          limitedSession.runUserRead(`SELECT ${index} + SLEEP(0.1)`),
        ),
      );

      expect(results.map(({ rows }) => rows[0][0])).toEqual(['0', '1', '2']);
    });

    it.each([
      ['runRead', 'SELECT 7', { rows: [['7']] }],
      ['runWrite', 'DELETE FROM item', { affectedRowCount: 1000 }],
    ])(
      'completes %s after wait_timeout has expired',
      async (method, sql, expected) => {
        await session.runRead({ sql: 'SET SESSION wait_timeout = 1' });
        await waitForConnectionCount(server, database, 0);

        expect(await session[method]({ sql })).toMatchObject(expected);
      },
    );
  });

  describe('row cap', () => {
    it.each([
      [499, 499, false],
      [500, 500, true],
      [900, 500, true],
    ])(
      'gives LIMIT %i %i rows and isCapped=%s',
      async (limit, rowCount, isCapped) => {
        const result = await session.runUserRead(
          `SELECT id FROM item LIMIT ${limit}`,
        );

        expect(result.rows).toHaveLength(rowCount);
        expect(result.isCapped).toBe(isCapped);
      },
    );

    it('stops a server that is still working on later rows', async () => {
      await session.runUserRead(
        "SELECT REPEAT('x', IF(id = 502, 40000, 1)), IF(id = 503, SLEEP(300), 0) FROM item",
      );

      await waitForSleepCount(server, database, 0);

      expect((await session.runUserRead('SELECT 7')).rows).toEqual([['7']]);
    });
  });

  describe('cancel', () => {
    it.each([SLOW_READ, 'SELECT run_slowly() + SLEEP(0)'])(
      'stops %s on the server',
      async sql => {
        const { outcome } = await waitUntilRunning(
          session.runUserRead(sql, controller.signal),
        );

        controller.abort();
        await waitForConnectionCount(server, database, 0);

        expect(await outcome).toMatchObject({ code: 'queryCancelled' });
        expect(proxy.getClientText()).toContain('KILL QUERY');
      },
    );

    it('stops a read on the server when the session closes', async () => {
      await waitUntilRunning(session.runUserRead(SLOW_READ));
      const [threadId] = await listThreadIds(server, database);

      await session.close();

      expect(proxy.getClientText()).toContain(`KILL QUERY ${threadId}`);
    });

    it('reports a write as cancelled once the server has rolled it back', async () => {
      const { outcome } = await waitUntilRunning(
        session.runWrite(SLOW_WRITE, controller.signal),
      );

      controller.abort();

      expect(await outcome).toMatchObject({ code: 'queryCancelled' });
      expect(await readTotalQuantity()).toBe('0');
    });

    it('does not send a write that is cancelled first', async () => {
      const write = session.runWrite(SLOW_WRITE, controller.signal);

      controller.abort();

      await expect(write).rejects.toMatchObject({ code: 'queryCancelled' });
      await session.runRead({ sql: 'SELECT 1' });
      expect(proxy.getClientText()).not.toContain('UPDATE');
    });
  });

  describe('dropped link', () => {
    it('retries a read on a connection that had already died', async () => {
      proxy.dropConnections();

      expect((await session.runUserRead('SELECT 7')).rows).toEqual([['7']]);
    });

    it('applies a write once if the connection had already died', async () => {
      proxy.dropConnections();

      await session.runWrite({
        sql: 'UPDATE item SET quantity = quantity + 1',
      });

      expect(await readTotalQuantity()).toBe('1000');
    });

    it('reports an unknown outcome for a running write and does not resend it', async () => {
      const { outcome } = await waitUntilRunning(session.runWrite(SLOW_WRITE));

      proxy.dropConnections();

      expect(await outcome).toMatchObject({ code: 'writeOutcomeUnknown' });
      expect(proxy.getClientText().match(/UPDATE/g)).toHaveLength(1);
    });
  });
});
