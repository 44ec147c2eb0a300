import {
  runSqlScript,
  startDatabaseServer,
} from '../../../dev/database/database-server';
import { startFaultProxy } from '../support/fault-proxy';
import {
  encodeMysqlGreeting,
  encodeMysqlPacket,
  MYSQL_LOGIN_OK,
  startScriptedServer,
} from '../support/scripted-server';
import { TEST_SERVERS } from '../support/test-databases';
import { findFreePort } from '../../../dev/system';
import { waitUntil } from '../support/wait-until';
import {
  captureError,
  connectDatabase,
  driver,
  failNextSocket,
  startSlowQuery,
  stopAfterTest,
} from './harness';

const COM_QUIT = encodeMysqlPacket(0, '\x01');

describe.each(TEST_SERVERS)('$engine', server => {
  it('reports the engine and version', async () => {
    const { serverVersion, readValue } = await connectDatabase(server);

    const [version] = (await readValue('SELECT VERSION()')).split('-');
    expect(serverVersion).toEqual({ engine: server.engine, version });
  });

  it('rejects an unknown database', async () => {
    await expect(
      connectDatabase(server, { database: 'missing' }),
    ).rejects.toMatchObject({ code: 'unknownDatabase' });
  });

  it('sends COM_QUIT on close', async () => {
    const proxy = await stopAfterTest(startFaultProxy(server.port));
    const { handle } = await connectDatabase(proxy);

    await driver.close(handle);

    await waitUntil(() => expect(proxy.getOpenConnectionCount()).toBe(0));
    expect(proxy.getClientText().endsWith(COM_QUIT)).toBe(true);
  });

  it('rejects a pending query on close, without a lost event', async () => {
    const connection = await connectDatabase(server);
    const query = await startSlowQuery(server, connection, 'SELECT SLEEP(50)');

    await driver.close(connection.handle);

    expect(await query.error).toMatchObject({ code: 'connectionLost' });
    expect(connection.events).toEqual(['reached']);
  });

  it.each([
    ['text query', 'SELECT SLEEP(50)', []],
    ['prepared statement', 'SELECT SLEEP(?)', ['50']],
  ])('reports a link dropped during a %s', async (_name, sql, parameters) => {
    const proxy = await stopAfterTest(startFaultProxy(server.port));
    const connection = await connectDatabase(proxy);
    const query = await startSlowQuery(server, connection, sql, { parameters });

    proxy.dropConnections();

    expect(await query.error).toMatchObject({ code: 'connectionLost' });
    expect(connection.events).toEqual(['reached', 'lost']);
  });

  it('reports a connection that the server killed', async () => {
    const { readValue, events } = await connectDatabase(server);

    await runSqlScript(
      server,
      `KILL ${await readValue('SELECT CONNECTION_ID()')}`,
    );

    await waitUntil(() => expect(events).toEqual(['reached', 'lost']));
  });

  it('reports wait_timeout expiry, and sends nothing afterwards', async () => {
    const { runQuery, events } = await connectDatabase(server);

    await runQuery('SET SESSION wait_timeout = 1');

    await waitUntil(() => expect(events).toEqual(['reached', 'lost']));
    await expect(runQuery('SELECT 1')).rejects.toMatchObject({
      code: 'notConnected',
    });
  });
});

it('reports a database restart and connects again', async () => {
  const server = await stopAfterTest(startDatabaseServer('mariadb'));
  const { handle, events } = await connectDatabase(server);

  await server.restart();

  expect(events).toEqual(['reached', 'lost']);
  const { readValue } = await connectDatabase(server, { handle });
  expect(await readValue('SELECT 1')).toBe('1');
}, 180_000);

describe('the 100 MB limit', () => {
  const selectMegabytes = count =>
    `SELECT REPEAT('x', 1000000) FROM mysql.seq_1_to_${count}`;

  it('ends a larger result', async () => {
    const { runQuery, events } = await connectDatabase(TEST_SERVERS[0]);

    expect(await captureError(runQuery(selectMegabytes(500)))).toMatchObject({
      code: 'resultTooLarge',
    });
    expect(events).toEqual(['reached', 'lost']);
  });

  it('applies to each result separately', async () => {
    const { runQuery } = await connectDatabase(TEST_SERVERS[0]);
    await runQuery(selectMegabytes(60));

    expect(await captureError(runQuery(selectMegabytes(60)))).toBeNull();
  });
});

it('reports a closed port', async () => {
  await expect(
    connectDatabase({ port: await findFreePort() }),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

it('reports an unresolved host without naming it', async () => {
  failNextSocket('ENOTFOUND');

  await expect(connectDatabase(TEST_SERVERS[0])).rejects.toMatchObject({
    code: 'hostNotFound',
    message: expect.not.stringContaining('secret-host'),
  });
});

it('times out on a stalled handshake and closes the socket', async () => {
  const server = await stopAfterTest(
    startScriptedServer(encodeMysqlGreeting()),
  );

  await expect(
    connectDatabase(server, { connectTimeoutMs: 300 }),
  ).rejects.toMatchObject({ code: 'connectTimeout' });
  await waitUntil(() => expect(server.getOpenConnectionCount()).toBe(0));
});

it('aborts a pending connect on close', async () => {
  const server = await stopAfterTest(startScriptedServer(''));
  const error = captureError(connectDatabase(server, { handle: 'pending' }));

  await driver.close('pending');

  expect(await error).toMatchObject({ code: 'connectCancelled' });
});

it('recognizes an SSH server on the database port', async () => {
  const server = await stopAfterTest(
    startScriptedServer('SSH-2.0-OpenSSH_9.2\r\n'),
  );

  await expect(connectDatabase(server)).rejects.toMatchObject({
    code: 'protocolMismatch',
  });
});

it('passes on an error that replaces the greeting', async () => {
  const server = await stopAfterTest(
    startScriptedServer(
      encodeMysqlPacket(0, '\xff\x10\x04Too many connections'),
    ),
  );

  await expect(connectDatabase(server)).rejects.toMatchObject({
    code: 'serverError',
    details: { errorNumber: 1040, serverMessage: 'Too many connections' },
  });
});

it.each([
  ['a request for a local file', encodeMysqlPacket(1, '\xfbpackage.json')],
  [
    'a malformed column',
    encodeMysqlPacket(1, '\x01') + encodeMysqlPacket(2, '\0'.repeat(7)),
  ],
])('ends the connection on %s', async (_name, reply) => {
  const server = await stopAfterTest(
    startScriptedServer(encodeMysqlGreeting(), [MYSQL_LOGIN_OK, reply]),
  );
  const { runQuery } = await connectDatabase(server);

  await expect(runQuery('SELECT 1')).rejects.toMatchObject({
    code: 'connectionLost',
  });
  await waitUntil(() => expect(server.getOpenConnectionCount()).toBe(0));
  expect(server.getReceivedText()).toMatch(/SELECT 1$/);
});
