import { once } from 'node:events';
import { findFreePort } from '../../../dev/system';
import { startFaultProxy } from '../support/fault-proxy';
import { startOpenSshServer } from '../support/openssh-server';
import { TEST_SERVERS } from '../support/test-databases';
import { waitUntil } from '../support/wait-until';
import {
  captureError,
  connectDatabase,
  connectTunnel,
  driver,
  isThreadRunning,
  startSlowQuery,
  stopAfterTest,
  transport,
  tunnel,
  installFakeTimeouts,
} from './harness';

const CONNECT_TIMEOUT_MS = 20_000;
const [database] = TEST_SERVERS;

/** Logs in to OpenSSH through a fault proxy, which is returned as `link`. */
async function openSession(settings = []) {
  const server = await stopAfterTest(startOpenSshServer({ settings }));
  const link = await stopAfterTest(startFaultProxy(server.port));
  const session = await connectTunnel({
    ...server.tunnelOptions,
    port: link.port,
    connectTimeoutMs: CONNECT_TIMEOUT_MS,
  });
  return { ...session, link };
}

function countLostEvents({ events }) {
  return events.filter(event => event.type === 'lost').length;
}

function countHandles() {
  return process
    .getActiveResourcesInfo()
    .filter(type => /TCP|Timeout/.test(type)).length;
}

function expectClosedPort(port) {
  return expect(connectDatabase({ port })).rejects.toMatchObject({
    code: 'unreachable',
  });
}

it.each(TEST_SERVERS)(
  'queries $engine while another connection is busy',
  async server => {
    const session = await openSession();
    await startSlowQuery(
      server,
      await session.connectDatabase(server),
      'SELECT SLEEP(50)',
    );

    const { readValue } = await session.connectDatabase(server);

    expect(await readValue('SELECT 1')).toBe('1');
  },
);

it('leaves the host name for the SSH server to resolve', async () => {
  // PermitOpen compares the name as it was sent.
  const { tunnelId } = await openSession([
    `PermitOpen localhost:${database.port}`,
  ]);

  const port = await tunnel.openLocalPort(tunnelId, {
    host: 'localhost',
    port: database.port,
  });

  const { readValue } = await connectDatabase({ port });
  expect(await readValue('SELECT 1')).toBe('1');
});

it.each(['AllowTcpForwarding no', 'PermitOpen none'])(
  'reports %s, and the database sees no connection',
  async setting => {
    const target = await stopAfterTest(startFaultProxy(database.port));
    const session = await openSession([setting]);

    await expect(session.openLocalPort(target)).rejects.toMatchObject({
      code: 'sshForwardingDisabled',
    });
    expect(target.getConnectionCount()).toBe(0);
  },
);

it('reports a closed target port and stays usable', async () => {
  const session = await openSession();

  await expect(
    session.openLocalPort({ port: await findFreePort() }),
  ).rejects.toMatchObject({ code: 'sshTargetUnreachable' });
  await expect(session.connectDatabase(database)).resolves.toBeDefined();
});

it('gives up on a channel that does not open', async () => {
  installFakeTimeouts();
  const session = await openSession();
  session.link.stall();
  const error = captureError(session.openLocalPort(database));

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  expect(await error).toMatchObject({ code: 'sshTargetUnreachable' });
});

it('accepts one connection on a local port', async () => {
  const port = await (await openSession()).openLocalPort(database);

  await connectDatabase({ port });

  await expectClosedPort(port);
});

it('closes a local port that nothing connects to', async () => {
  installFakeTimeouts();
  const target = await stopAfterTest(startFaultProxy(database.port));
  const port = await (await openSession()).openLocalPort(target);

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  await expectClosedPort(port);
  await waitUntil(() => expect(target.getOpenConnectionCount()).toBe(0));
});

it('fails a query when the database closes its side, and keeps the tunnel', async () => {
  const target = await stopAfterTest(startFaultProxy(database.port));
  const session = await openSession();
  const query = await startSlowQuery(
    database,
    await session.connectDatabase(target),
    'SELECT SLEEP(50)',
  );

  target.dropConnections();

  expect(await query.error).toMatchObject({ code: 'connectionLost' });
  expect(countLostEvents(session)).toBe(0);
});

it('stops the transfer of a capped result', async () => {
  const session = await openSession();
  const { runQuery, readValue } = await session.connectDatabase(database);
  const threadId = await readValue('SELECT CONNECTION_ID()');

  await runQuery('SELECT seq FROM mysql.seq_1_to_10000000000', {
    maxRowCount: 500,
  });

  await waitUntil(async () =>
    expect(await isThreadRunning(database, threadId)).toBe(false),
  );
});

it('reports a link dropped mid-query', async () => {
  const session = await openSession();
  const query = await startSlowQuery(
    database,
    await session.connectDatabase(database),
    'SELECT SLEEP(50)',
  );

  session.link.dropConnections();

  expect(await query.error).toMatchObject({ code: 'connectionLost' });
  expect(countLostEvents(session)).toBe(1);
  await expect(session.openLocalPort(database)).rejects.toMatchObject({
    code: 'sshConnectionLost',
  });
});

it('detects a dead link within 30 s', async () => {
  installFakeTimeouts();
  const session = await openSession();
  session.link.stall();

  jest.advanceTimersByTime(30_000);

  expect(countLostEvents(session)).toBe(1);
});

it('keeps an idle link open with keepalives', async () => {
  installFakeTimeouts();
  const openSocket = jest.spyOn(transport, 'openSocket');
  const session = await openSession();
  const socket = openSocket.mock.results[0].value;

  for (let index = 0; index < 10; index++) {
    jest.advanceTimersByTime(10_000);
    await once(socket, 'data');
  }

  expect(countLostEvents(session)).toBe(0);
});

it('closes every socket and listener on close, without a lost event', async () => {
  const session = await openSession();
  const connection = await session.connectDatabase(database);
  const unusedPort = await session.openLocalPort(database);
  const pendingPort = captureError(session.openLocalPort(database));

  await tunnel.close(session.tunnelId);

  expect(await pendingPort).toMatchObject({ code: 'sshCancelled' });
  await expectClosedPort(unusedPort);
  await waitUntil(() => expect(connection.events).toContain('lost'));
  await waitUntil(() => expect(session.link.getOpenConnectionCount()).toBe(0));
  expect(countLostEvents(session)).toBe(0);
});

it('leaks no handle in 200 connect and close cycles', async () => {
  const server = await stopAfterTest(startOpenSshServer());
  const initialHandleCount = countHandles();

  async function runCycles(cycleCount) {
    for (let index = 0; index < cycleCount; index++) {
      const session = await connectTunnel(server.tunnelOptions);
      const { handle, runQuery } = await session.connectDatabase(database);
      await runQuery('SELECT 1');
      await driver.close(handle);
      await tunnel.close(session.tunnelId);
    }
  }
  await Promise.all([50, 50, 50, 50].map(runCycles));

  await waitUntil(
    () => expect(countHandles()).toBeLessThanOrEqual(initialHandleCount),
    10_000,
  );
}, 300_000);
