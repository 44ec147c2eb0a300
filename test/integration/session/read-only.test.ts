import { runSqlScript } from '../../../dev/database/database-server';
import { openTestSession } from '../support/open-test-session';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';

const SCRIPT = `
  CREATE TABLE item (id INT PRIMARY KEY);
  INSERT INTO item VALUES (1), (2);
  DELIMITER //
  CREATE FUNCTION delete_items() RETURNS INT BEGIN DELETE FROM item; RETURN 1; END //
  CREATE FUNCTION allow_writes() RETURNS INT BEGIN SET SESSION TRANSACTION READ WRITE; RETURN 1; END //`;
const READ_ONLY = { code: 'readOnly' };

describe.each(TEST_SERVERS)('read-only state on $engine', server => {
  const timeLimitSeconds =
    server.engine === 'mysql'
      ? '@@max_execution_time DIV 1000'
      : 'FLOOR(@@max_statement_time)';
  let database;
  let session;

  beforeEach(async () => {
    database = await createTestDatabase(server, SCRIPT);
    session = await openTestSession(server, database);
  });

  afterEach(() => session.close());

  function readItemIds() {
    return runSqlScript(server, 'SELECT GROUP_CONCAT(id) FROM item', database);
  }

  it.each(['DELETE FROM item', 'DROP TABLE item', 'SELECT delete_items()'])(
    'refuses %s as a read',
    async sql => {
      await expect(session.runUserRead(sql)).rejects.toMatchObject(READ_ONLY);

      expect(await readItemIds()).toBe('1,2');
    },
  );

  it.each([
    [
      'a function that clears the flag',
      () => session.runUserRead('SELECT allow_writes()'),
    ],
    ['a write', () => session.runWrite({ sql: 'INSERT INTO item VALUES (3)' })],
    [
      'a failed write',
      () =>
        session
          .runWrite({ sql: 'INSERT INTO item VALUES (1)' })
          .catch(() => {}),
    ],
    [
      'verifying a write',
      () => session.verifyStatement('DELETE FROM item', 'write'),
    ],
  ])('is restored on every connection after %s', async (_, runStatement) => {
    await runStatement();

    const outcomes = await Promise.allSettled(
      Array.from({ length: 8 }, () =>
        session.runUserRead('SELECT delete_items()'),
      ),
    );

    expect(outcomes).toMatchObject(Array(8).fill({ reason: READ_ONLY }));
  });

  it('commits a confirmed write', async () => {
    const result = await session.runWrite({
      sql: 'DELETE FROM item WHERE id = ?',
      parameters: ['1'],
    });

    expect(result.affectedRowCount).toBe(1);
    expect(await readItemIds()).toBe('2');
  });

  it('verifies a write without running it', async () => {
    await session.verifyStatement('DELETE FROM item', 'write');

    expect(await readItemIds()).toBe('1,2');
  });

  it('finds an unknown column when verifying', async () => {
    await expect(
      session.verifyStatement('SELECT missing FROM item', 'read'),
    ).rejects.toMatchObject({ details: { errorNumber: 1054 } });
  });

  it('refuses a write on a read-only connection', async () => {
    const readOnlySession = await openTestSession(server, database, {
      isReadOnly: true,
    });

    await expect(
      readOnlySession.runWrite({ sql: 'DELETE FROM item' }),
    ).rejects.toMatchObject(READ_ONLY);

    expect(await readItemIds()).toBe('1,2');
  });

  it('gives a read a time limit of 60 s', async () => {
    const { rows } = await session.runUserRead(`SELECT ${timeLimitSeconds}`);

    expect(rows).toEqual([['60']]);
  });

  it('gives a write no time limit', async () => {
    await session.runWrite({
      sql: `INSERT INTO item VALUES (${timeLimitSeconds})`,
    });

    expect(await readItemIds()).toBe('0,1,2');
  });
});
