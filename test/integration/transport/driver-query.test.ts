import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';
import { connectDatabase, driver } from './harness';

const SCHEMA = `
  CREATE TABLE items (id BIGINT UNSIGNED PRIMARY KEY AUTO_INCREMENT, name VARCHAR(8) UNIQUE, data LONGBLOB);
  INSERT INTO items (name) VALUES ('a'), ('b'), ('c');
  DELIMITER //
  CREATE PROCEDURE read_twice(value INT) BEGIN SELECT value AS first; SELECT 2 AS second, 3; END //`;

describe.each(TEST_SERVERS)('$engine', server => {
  let connection;

  async function readStatus(name) {
    const { rows } = await connection.runQuery(
      `SHOW SESSION STATUS LIKE '${name}'`,
    );
    return Number(rows[0][1]);
  }

  async function countOpenStatements() {
    return (
      (await readStatus('Com_stmt_prepare')) -
      (await readStatus('Com_stmt_reprepare')) -
      (await readStatus('Com_stmt_close'))
    );
  }

  beforeEach(async () => {
    const database = await createTestDatabase(server, SCHEMA);
    connection = await connectDatabase(server, { database });
  });

  it('keeps columns that share a name', async () => {
    expect(
      await connection.runQuery("SELECT 1 AS x, 'two' AS x"),
    ).toMatchObject({
      columns: [
        { name: 'x', kind: 'number' },
        { name: 'x', kind: 'text' },
      ],
      rows: [['1', 'two']],
    });
  });

  it('returns the columns of an empty result', async () => {
    expect(
      await connection.runQuery('SELECT name FROM items WHERE FALSE'),
    ).toMatchObject({ columns: [{ name: 'name' }], rows: [] });
  });

  it('counts matched rows for an UPDATE that changes nothing', async () => {
    const result = await connection.runQuery('UPDATE items SET name = name');

    expect(result).toMatchObject({ affectedRowCount: 3, insertId: null });
  });

  it.each([
    '200',
    '40000',
    '9000000',
    '9007199254740993',
    '18446744073709551000',
  ])('returns insertId %s exactly', async insertId => {
    await connection.runQuery(`ALTER TABLE items AUTO_INCREMENT = ${insertId}`);

    expect(
      await connection.runQuery('INSERT INTO items () VALUES ()'),
    ).toMatchObject({ insertId });
  });

  it('counts the warnings of a write', async () => {
    const result = await connection.runQuery(
      "INSERT IGNORE INTO items (name) VALUES ('a')",
    );

    expect(result.warningCount).toBe(1);
  });

  it('sends parameters as data', async () => {
    const parameters = ["'; DROP TABLE items; -- \\ ☕😀\0", '', null];

    const { rows } = await connection.runQuery('SELECT ?, ?, ?', {
      parameters,
    });

    expect(rows).toEqual([parameters]);
  });

  it('stores every byte value', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_value, index) => index);

    await connection.runQuery('UPDATE items SET data = ?', {
      parameters: [bytes],
    });

    expect(await connection.readValue('SELECT data FROM items')).toEqual(bytes);
  });

  it('keeps server text out of the error message', async () => {
    await expect(
      connection.runQuery(
        "SIGNAL SQLSTATE '45000' SET MESSAGE_TEXT = 'secret'",
      ),
    ).rejects.toMatchObject({
      code: 'serverError',
      message: 'Server returned errorNumber=1644',
      details: { errorNumber: 1644, serverMessage: 'secret' },
    });
  });

  it.each([
    ['a syntax error', 'SELEC 1', []],
    ['a statement that does not prepare', 'SELEC ?', ['1']],
    [
      'an error after the columns',
      'SELECT (SELECT id FROM items WHERE id <= i.id) FROM items i',
      [],
    ],
    ['too many parameters', 'SELECT ?', ['1', '2']],
    ['a second statement', 'SELECT 1; DELETE FROM items', []],
    [
      'LOAD DATA LOCAL',
      "LOAD DATA LOCAL INFILE 'package.json' INTO TABLE items",
      [],
    ],
  ])('rejects %s and stays usable', async (_name, sql, parameters) => {
    await expect(
      connection.runQuery(sql, { parameters }),
    ).rejects.toMatchObject({ code: 'serverError' });
    expect(await connection.readValue('SELECT COUNT(*) FROM items')).toBe('3');
  });

  it.each([
    ['CALL read_twice(1)', []],
    ['CALL read_twice(?)', ['1']],
  ])(
    'returns the first result set of %s and stays in sync',
    async (sql, parameters) => {
      expect(await connection.runQuery(sql, { parameters })).toMatchObject({
        columns: [{ name: 'first' }],
        rows: [['1']],
      });
      expect(await connection.readValue("SELECT 'next'")).toBe('next');
    },
  );

  it('reports a write in a read-only session', async () => {
    await connection.runQuery('SET SESSION TRANSACTION READ ONLY');

    await expect(
      connection.runQuery('DELETE FROM items'),
    ).rejects.toMatchObject({ code: 'readOnly' });
  });

  it("reports the server's statement timeout", async () => {
    await connection.runQuery(
      server.engine === 'mysql'
        ? 'SET max_execution_time = 100'
        : 'SET max_statement_time = 0.1',
    );

    await expect(
      connection.runQuery('SELECT SLEEP(10) FROM items'),
    ).rejects.toMatchObject({ code: 'queryTimeout' });
  });

  it('does not cap a result of exactly maxRowCount rows', async () => {
    const result = await connection.runQuery('SELECT id FROM items', {
      maxRowCount: 3,
    });

    expect(result.isCapped).toBe(false);
  });

  it('resolves at the first surplus row and closes the connection', async () => {
    const result = await connection.runQuery(
      "SELECT id, REPEAT('x', 100000) FROM items UNION ALL SELECT SLEEP(100), ''",
      { maxRowCount: 1 },
    );

    expect(result).toMatchObject({ isCapped: true, rows: [expect.any(Array)] });
    await expect(connection.runQuery('SELECT 1')).rejects.toMatchObject({
      code: 'notConnected',
    });
  });

  it('keeps at most 50 statements open on the server', async () => {
    for (let index = 0; index < 60; index++) {
      await connection.runQuery(`SELECT ?, ${index}`, { parameters: ['x'] });
    }

    expect(await countOpenStatements()).toBe(50);
  });

  describe('prepareStatement', () => {
    it('executes nothing', async () => {
      await driver.prepareStatement(connection.handle, 'DELETE FROM items');

      expect(await connection.readValue('SELECT COUNT(*) FROM items')).toBe(
        '3',
      );
    });

    it('closes the statement', async () => {
      await driver.prepareStatement(connection.handle, 'SELECT id FROM items');

      expect(await countOpenStatements()).toBe(0);
    });

    it('leaves a cached statement with the same text usable', async () => {
      await connection.runQuery('SELECT ?', { parameters: ['first'] });

      await driver.prepareStatement(connection.handle, 'SELECT ?');

      expect(
        await connection.readValue('SELECT ?', { parameters: ['second'] }),
      ).toBe('second');
    });

    it('reports an unknown column', async () => {
      await expect(
        driver.prepareStatement(connection.handle, 'SELECT missing FROM items'),
      ).rejects.toMatchObject({ details: { errorNumber: 1054 } });
    });
  });
});
