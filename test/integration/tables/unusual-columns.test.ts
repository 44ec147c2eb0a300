import { TEST_SERVERS } from '../support/test-databases';
import { createTables, listColumnValues } from './open-tables';

/** A key's type, two adjacent stored values in key order, and a typed value that sorts after them. */
const KEY_CASES = [
  ['FLOAT(7,2)', '0.1', '0.11', '0.30'],
  ['DOUBLE(20,3)', '0.1', '0.101', '0.300'],
  [
    'DECIMAL(65,30)',
    '0',
    `0.${'0'.repeat(29)}1`,
    `${'9'.repeat(35)}.${'9'.repeat(30)}`,
  ],
  ['BIGINT', '-9223372036854775808', '-9223372036854775807', '0'],
  ['YEAR', '0', '2000', '2155'],
  ["ENUM('2','0','1')", "'2'", "'0'", '1'],
  ['TIME(3)', "'-00:00:00.002'", "'-00:00:00.001'", '100:00:00.500'],
  ['VARCHAR(4) COLLATE latin1_bin', "'É'", "'é'", 'ü'],
  ['VARCHAR(4) CHARACTER SET utf16', "''", "'a'", '山'],
  ['VARBINARY(4)', "''", '0x00', '0xFF'],
];

const MARIADB_KEY_CASES = [
  ['INET6', "'::1'", "'::2'", '2001:db8::1'],
  [
    'UUID',
    "REPEAT('1', 32)",
    "REPEAT('2', 32)",
    '33333333-3333-3333-3333-333333333333',
  ],
];

describe.each(TEST_SERVERS)('unusual columns on $engine', server => {
  it.each([
    ...KEY_CASES,
    ...(server.engine === 'mariadb' ? MARIADB_KEY_CASES : []),
  ])('changes a %s primary key', async (type, first, second, input) => {
    const tables = await createTables(
      server,
      `SET NAMES utf8mb4; CREATE TABLE items (id ${type} PRIMARY KEY, label TEXT);
       INSERT INTO items VALUES (${first}, 'first'), (${second}, 'second');`,
    );
    const { rows } = await tables.readPage('items');

    await tables.updateRow('items', rows[1], [['id', input]]);

    const page = await tables.readFilteredPage('items', 'id', 'equal', input);
    expect(listColumnValues(page, 'label')).toEqual(['second']);
  });

  it.each([
    ['latin1', 'equal'],
    ['latin1', 'notEqual'],
    ['utf8mb3', 'equal'],
    ['utf8mb3', 'startsWith'],
  ])(
    'names a %s column that cannot hold the text of its %s filter',
    async (characterSet, operator) => {
      const tables = await createTables(
        server,
        `CREATE TABLE items (name VARCHAR(9) PRIMARY KEY) CHARACTER SET ${characterSet}; INSERT INTO items VALUES ('?');`,
      );

      await expect(
        tables.readFilteredPage('items', 'name', operator, '😀'),
      ).rejects.toMatchObject({
        code: 'characterUnsupported',
        columnNames: ['name'],
      });
    },
  );

  it('searches literally under ANSI and NO_BACKSLASH_ESCAPES', async () => {
    const tables = await createTables(
      server,
      "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('5%!'), ('50!');",
    );
    await tables.session.runRead({
      sql: "SET sql_mode = 'ANSI,NO_BACKSLASH_ESCAPES'",
    });

    const page = await tables.readPage('items', { search: '%!' });

    expect(listColumnValues(page, 'name')).toEqual(['5%!']);
  });
});
