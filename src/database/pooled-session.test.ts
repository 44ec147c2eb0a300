import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { FakeDbDriver } from '../../test/fakes/fake-db-driver';
import { DatabaseError } from './database-error';
import { PooledSession } from './pooled-session';

const READ = { sql: 'SELECT 7' };
const SLOW_READ = { sql: 'SELECT SLEEP(300)' };
const WRITE = { sql: 'DELETE FROM orders' };
const LOST = new DatabaseError('connectionLost', 'Socket closed');
const UNREACHABLE = new DatabaseError('unreachable', 'Connection was refused');

let driver;
let onLost;
let session;
let controller;
/** The resolve functions of the pending slow reads and writes. */
let resolvers;

function openSession({ isReadOnly = false } = {}) {
  const connector = {
    driver,
    createHandle: randomUUID,
    connect: (handle, onConnectionLost) =>
      driver.connect(
        handle,
        {},
        ({ type }) => type === 'lost' && onConnectionLost?.(),
      ),
  };
  const { signal } = new AbortController();
  return PooledSession.open(connector, {
    database: 'shop',
    isReadOnly,
    signal,
    onLost,
  });
}

/** Lets `statement` reach the driver. `outcome` resolves to its result or its error. */
async function startStatement(statement) {
  const outcome = statement.catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

beforeEach(async () => {
  jest.useFakeTimers();
  driver = new FakeDbDriver();
  onLost = jest.fn();
  controller = new AbortController();
  resolvers = [];
  driver.onQuery(
    /SLEEP|DELETE/,
    () => new Promise(resolve => resolvers.push(resolve)),
  );
  session = await openSession();
});

describe('read', () => {
  it('resolves before the read-only flag has been restored', async () => {
    jest
      .spyOn(driver, 'runQuery')
      .mockResolvedValueOnce({ rows: [['7']] })
      .mockReturnValue(new Promise(() => {}));

    expect((await session.runUserRead(READ.sql)).rows).toEqual([['7']]);
  });

  it('takes a released connection while a new one is still opening', async () => {
    jest.spyOn(driver, 'connect').mockReturnValue(new Promise(() => {}));
    await startStatement(session.runRead(SLOW_READ));
    const { outcome } = await startStatement(session.runRead(READ));

    resolvers[0]({});

    expect(await outcome).toMatchObject({ rows: [] });
  });

  it('is retried only once', async () => {
    driver.onQuery(READ.sql, LOST);

    await expect(session.runRead(READ)).rejects.toBe(LOST);

    expect(driver.queries).toEqual([READ, READ]);
  });

  it('is not sent if it was cancelled while waiting for a connection', async () => {
    range(4).forEach(() => session.runRead(SLOW_READ));
    await startStatement(session.runRead(READ, controller.signal));

    controller.abort();
    resolvers.forEach(resolve => resolve({}));
    await jest.advanceTimersByTimeAsync(0);

    expect(driver.queries).not.toContainEqual(READ);
  });

  it('keeps its connection if it finishes before KILL can be sent', async () => {
    await startStatement(session.runRead(SLOW_READ, controller.signal));
    jest
      .spyOn(driver, 'connect')
      .mockReturnValue(
        new Promise(resolve => setTimeout(resolve, 100, driver.server)),
      );

    controller.abort();
    await jest.advanceTimersByTimeAsync(50);
    resolvers[0]({});
    await jest.advanceTimersByTimeAsync(50);

    expect(driver.cancelCount).toBe(0);
    expect(driver.connections.size).toBe(1);
  });

  it("is stopped if the database's own time limit passes without a reply", async () => {
    const { outcome } = await startStatement(session.runRead(SLOW_READ));

    await jest.advanceTimersByTimeAsync(65_000);

    expect(await outcome).toMatchObject({ code: 'queryTimeout' });
    expect(driver.cancelCount).toBe(1);
  });

  it('reports the session as lost if no connection can be opened', async () => {
    driver.dropConnections();
    driver.connectError = UNREACHABLE;

    await expect(session.runRead(READ)).rejects.toBe(UNREACHABLE);

    expect(onLost).toHaveBeenCalledWith(UNREACHABLE);
  });

  it('is refused by a closed session', async () => {
    await session.close();

    await expect(session.runRead(READ)).rejects.toMatchObject({
      code: 'notConnected',
    });
  });
});

describe('write', () => {
  it('has no time limit', async () => {
    const { outcome } = await startStatement(session.runWrite(WRITE));

    await jest.advanceTimersByTimeAsync(3_600_000);
    resolvers[0]({ affectedRowCount: 3 });

    expect(await outcome).toMatchObject({ affectedRowCount: 3 });
  });

  it('resolves if it commits before the cancel takes effect', async () => {
    const { outcome } = await startStatement(
      session.runWrite(WRITE, controller.signal),
    );
    jest.spyOn(driver, 'connect').mockReturnValue(new Promise(() => {}));

    controller.abort();
    resolvers[0]({ affectedRowCount: 3 });

    expect(await outcome).toMatchObject({ affectedRowCount: 3 });
  });

  it('has an unknown outcome if KILL cannot be sent', async () => {
    const { outcome } = await startStatement(
      session.runWrite(WRITE, controller.signal),
    );
    driver.connectError = UNREACHABLE;

    controller.abort();

    expect(await outcome).toMatchObject({ code: 'writeOutcomeUnknown' });
  });

  it.each([
    ['serverError', 1062, 'serverError'],
    ['notConnected', undefined, 'notConnected'],
    ['serverError', 2013, 'writeOutcomeUnknown'],
    ['connectionLost', 1053, 'writeOutcomeUnknown'],
    ['queryCancelled', undefined, 'writeOutcomeUnknown'],
  ])(
    'reports %s with errorNumber=%s as %s',
    async (code, errorNumber, expected) => {
      driver.onQuery(
        WRITE.sql,
        new DatabaseError(code, 'Failed', { errorNumber }),
      );

      await expect(session.runWrite(WRITE)).rejects.toMatchObject({
        code: expected,
      });
    },
  );

  it('has a known outcome if the link fails before it is sent', async () => {
    const runQuery = jest.spyOn(driver, 'runQuery').mockRejectedValue(LOST);

    await expect(session.runWrite(WRITE)).rejects.toBe(LOST);

    expect(runQuery).not.toHaveBeenCalledWith(expect.anything(), WRITE);
  });

  it('closes its connection if the read-only flag cannot be restored', async () => {
    await startStatement(session.runWrite(WRITE));
    jest
      .spyOn(driver, 'runQuery')
      .mockRejectedValue(new DatabaseError('serverError', 'Failed'));

    resolvers[0]({});
    await jest.advanceTimersByTimeAsync(0);

    expect(driver.connections.size).toBe(0);
  });

  it('is not prepared on a read-only connection', async () => {
    session = await openSession({ isReadOnly: true });

    await expect(
      session.verifyStatement(WRITE.sql, 'write'),
    ).rejects.toMatchObject({ code: 'readOnly' });

    expect(driver.preparedStatements).toEqual([]);
  });
});

describe('checkHealth while every connection is busy', () => {
  beforeEach(() => startStatement(session.runWrite(WRITE)));

  it('rejects if the server cannot be reached', async () => {
    driver.connectError = UNREACHABLE;

    await expect(session.checkHealth()).rejects.toBe(UNREACHABLE);
  });

  it('resolves if the server refuses another connection', async () => {
    driver.connectError = new DatabaseError(
      'serverError',
      'Too many connections',
      { errorNumber: 1040 },
    );

    await expect(session.checkHealth()).resolves.toBeUndefined();
  });
});

describe('a connection that has died silently', () => {
  beforeEach(() => {
    jest.spyOn(driver, 'runQuery');
    jest.spyOn(driver, 'prepareStatement');
  });

  it('fails opening after 10 s', async () => {
    driver.runQuery.mockReturnValueOnce(new Promise(() => {}));
    const { outcome } = await startStatement(openSession());

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toMatchObject({ code: 'connectionLost' });
  });

  it('is replaced before a write is sent', async () => {
    driver.runQuery.mockReturnValueOnce(new Promise(() => {}));
    await startStatement(session.runWrite(WRITE));

    await jest.advanceTimersByTimeAsync(10_000);

    expect(driver.connectOptions).toHaveLength(2);
    expect(driver.queries).toEqual([WRITE]);
  });

  it('is replaced for verifying a read', async () => {
    driver.prepareStatement.mockReturnValueOnce(new Promise(() => {}));
    await startStatement(session.verifyStatement(READ.sql, 'read'));

    await jest.advanceTimersByTimeAsync(15_000);

    expect(driver.preparedStatements).toEqual([READ.sql]);
  });

  it('fails verifying a write after 15 s', async () => {
    driver.prepareStatement.mockReturnValueOnce(new Promise(() => {}));
    const { outcome } = await startStatement(
      session.verifyStatement(WRITE.sql, 'write'),
    );

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toMatchObject({ code: 'connectionLost' });
  });
});
