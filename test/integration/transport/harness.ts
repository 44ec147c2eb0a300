import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { runSqlScript } from '../../../dev/database/database-server';
import { nodeTransport } from '../../../dev/node-transport';
import { createMysqlDriver } from '../../../src/database/mysql2/create-mysql-driver';
import { createSshTunnel } from '../../../src/ssh/create-ssh-tunnel';
import { waitUntil } from '../support/wait-until';

/** The device-runtime project hands in `deviceTransport`. */
export const transport = globalThis.transportUnderTest ?? nodeTransport;
export const driver = createMysqlDriver(transport);
export const tunnel = createSshTunnel(transport);

/** Each makes a query run in its protocol through a condition that is always true. */
export const PROTOCOLS = [
  { protocol: 'text', condition: 'TRUE', parameters: [] },
  { protocol: 'binary', condition: "? = 'x'", parameters: ['x'] },
];

const cleanups = [];

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Returns the started server, and stops it after the current test. */
export async function stopAfterTest(startingServer) {
  const server = await startingServer;
  cleanups.push(() => server.stop());
  return server;
}

/** Resolves to the rejection of `promise`, so that a test can await it later. */
export function captureError(promise) {
  return promise.then(
    () => null,
    error => error,
  );
}

/** Lets a test advance `setTimeout` and `setInterval` ahead of real time. */
export function installFakeTimeouts() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Makes the next socket fail with `code`, without touching the network. */
export function failNextSocket(code) {
  const error = Object.assign(new Error('Cannot reach secret-host'), { code });
  jest
    .spyOn(transport, 'openSocket')
    .mockImplementationOnce(() => new PassThrough().destroy(error));
}

/** Connects as `root` unless `options` says otherwise. */
export async function connectDatabase(
  { port },
  { handle = randomUUID(), ...options } = {},
) {
  const events = [];
  cleanups.push(() => driver.close(handle));
  const serverVersion = await driver.connect(
    handle,
    {
      host: '127.0.0.1',
      port,
      username: 'root',
      password: '',
      isTunnelled: false,
      connectTimeoutMs: 50_000,
      ...options,
    },
    event => events.push(event.type),
  );
  const runQuery = (sql, request) =>
    driver.runQuery(handle, { sql, ...request });
  const readValue = async (sql, request) =>
    (await runQuery(sql, request)).rows[0][0];
  return { handle, events, serverVersion, runQuery, readValue };
}

export async function connectTunnel(
  options,
  { tunnelId = randomUUID(), events = [], answerChallenge = jest.fn() } = {},
) {
  cleanups.push(() => tunnel.close(tunnelId));
  await tunnel.connect(
    tunnelId,
    options,
    event => events.push(event),
    answerChallenge,
  );
  const openLocalPort = ({ port }) =>
    tunnel.openLocalPort(tunnelId, { host: '127.0.0.1', port });
  return {
    tunnelId,
    events,
    openLocalPort,
    connectDatabase: async (server, driverOptions) =>
      connectDatabase(
        { port: await openLocalPort(server) },
        { isTunnelled: true, ...driverOptions },
      ),
  };
}

/** Creates an account and returns its name. `authentication` follows IDENTIFIED. */
export async function createAccount(server, authentication) {
  const username = `user_${randomUUID().slice(0, 8)}`;
  await runSqlScript(
    server,
    `CREATE USER ${username}@'127.0.0.1' IDENTIFIED ${authentication}`,
  );
  return username;
}

export async function isThreadRunning(server, threadId) {
  const sql = `SELECT COUNT(INFO) FROM information_schema.PROCESSLIST WHERE ID = ${threadId}`;
  return (await runSqlScript(server, sql)) === '1';
}

/** Starts `sql` and resolves once the server runs it. */
export async function startSlowQuery(server, connection, sql, request) {
  const threadId = await connection.readValue('SELECT CONNECTION_ID()');
  const error = captureError(connection.runQuery(sql, request));
  await waitUntil(async () =>
    expect(await isThreadRunning(server, threadId)).toBe(true),
  );
  return { error, threadId };
}
