import {
  listEngines,
  runSqlScript,
  startDatabaseServer,
} from '../../../dev/database/database-server';
import { startFaultProxy } from '../support/fault-proxy';
import { openTestSession } from '../support/open-test-session';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';
import { waitUntil } from '../support/wait-until';
import { waitForSleepCount } from './server-activity';

describe.each(listEngines())('cancelling a read on %s', engine => {
  let server;
  let database;
  let proxy;
  let session;

  beforeAll(async () => {
    server = await startDatabaseServer(engine);
  }, 180_000);

  afterAll(() => server.stop());

  beforeEach(async () => {
    database = await createTestDatabase(server);
    proxy = await startFaultProxy(server.port);
    session = await openTestSession(server, database, { port: proxy.port });
    session.runUserRead('SELECT SLEEP(300)').catch(() => {});
    await waitForSleepCount(server, database, 1);
  });

  afterEach(() => proxy.stop());

  async function expectNoKillOnClose() {
    await session.close();

    expect(proxy.getConnectionCount()).toBe(2);
    expect(proxy.getClientText()).not.toContain('KILL');
  }

  it('sends no KILL to another server behind the same address', async () => {
    const otherServer = TEST_SERVERS.find(other => other.engine === engine);
    await runSqlScript(otherServer, `CREATE DATABASE ${database}`);

    proxy.setTargetPort(otherServer.port);

    await expectNoKillOnClose();
  });

  it('sends no KILL to a server that restarted unnoticed', async () => {
    // The start time has whole seconds.
    await waitUntil(async () =>
      expect(await runSqlScript(server, "SHOW STATUS LIKE 'Uptime'")).not.toBe(
        'Uptime\t0',
      ),
    );

    proxy.stall();
    await server.restart();
    proxy.resume();

    await expectNoKillOnClose();
  }, 180_000);
});
