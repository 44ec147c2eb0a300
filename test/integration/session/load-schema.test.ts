import { listDatabases } from '../../../src/database/list-databases';
import { loadSchema } from '../../../src/database/load-schema';
import { quoteIdentifier } from '../../../src/sql/quote-identifier';
import { openTestSession } from '../support/open-test-session';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';
import { createAccount } from './server-activity';

const LINKED_TABLES = `
  CREATE TABLE parent (a INT, b INT, label VARCHAR(9), PRIMARY KEY (b, a), KEY by_label (label));
  CREATE TABLE child (
    id INT PRIMARY KEY, x INT, y INT,
    CONSTRAINT to_parent FOREIGN KEY (y, x) REFERENCES parent (b, a) ON DELETE CASCADE ON UPDATE SET NULL
  );`;

describe.each(TEST_SERVERS)('loadSchema on $engine', server => {
  /** Returns the tables by name, as `root` or as an account with only `grants`. */
  async function loadTables(script, grants) {
    const database = await createTestDatabase(server, script);
    const account = grants && (await createAccount(server, database, grants));
    const session = await openTestSession(server, database, account);
    const { tables } = await loadSchema(session, database).finally(
      session.close,
    );
    return Object.fromEntries(tables.map(table => [table.name, table]));
  }

  it('returns no tables for an empty database', async () => {
    expect(await loadTables('')).toEqual({});
  });

  it('describes columns in their declared order', async () => {
    const { item } = await loadTables(`CREATE TABLE item (
      id BIGINT AUTO_INCREMENT PRIMARY KEY,
      price DECIMAL(10, 2) UNSIGNED NOT NULL,
      size ENUM('s', 'größer'),
      gross DECIMAL(10, 2) AS (price * 2) STORED,
      changed_at TIMESTAMP DEFAULT CURRENT_TIMESTAMP ON UPDATE CURRENT_TIMESTAMP,
      audit INT INVISIBLE
    )`);

    expect(item.columns).toMatchObject([
      { name: 'id', isPk: true, autoIncrement: true },
      { name: 'price', type: 'decimal(10,2) unsigned', nullable: false },
      { name: 'size', type: "enum('s','größer')", nullable: true },
      { name: 'gross', isGenerated: true },
      { name: 'changed_at', isGenerated: false },
      { name: 'audit', isInvisible: true },
    ]);
  });

  it.each([
    ['INT', null],
    ['INT DEFAULT NULL', null],
    ['INT DEFAULT -3', '-3'],
    ["VARCHAR(9) DEFAULT 'NULL'", "'NULL'"],
    ["VARCHAR(9) DEFAULT ''", "''"],
    ["VARCHAR(9) DEFAULT '12'", "'12'"],
    ["VARCHAR(9) DEFAULT 'it''s \\\\'", "'it''s \\\\'"],
    ["VARCHAR(20) DEFAULT 'CURRENT_TIMESTAMP'", "'CURRENT_TIMESTAMP'"],
    ["DATE DEFAULT '2027-01-03'", "'2027-01-03'"],
    ["BIT(3) DEFAULT b'101'", "b'101'"],
    [
      'DATETIME(3) DEFAULT NOW(3)',
      expect.stringMatching(/^current_timestamp\(3\)$/i),
    ],
    [
      "TEXT DEFAULT (CONCAT('a'))",
      expect.stringMatching(/^concat\((_utf8mb4)?'a'\)$/),
    ],
  ])('gives the default of %s as SQL text', async (definition, expected) => {
    const { item } = await loadTables(`CREATE TABLE item (a ${definition})`);

    expect(item.columns[0].default).toEqual(expected);
  });

  it('lists indexes with the primary key first and columns in key order', async () => {
    const { parent } = await loadTables(LINKED_TABLES);

    expect(parent.primaryKey).toEqual(['b', 'a']);
    expect(parent.indexes).toEqual([
      { name: 'PRIMARY', columns: ['b', 'a'], isUnique: true },
      { name: 'by_label', columns: ['label'], isUnique: false },
    ]);
  });

  it('does not take a unique index for a primary key', async () => {
    const { item } = await loadTables(
      'CREATE TABLE item (a INT NOT NULL UNIQUE)',
    );

    expect(item).toMatchObject({ primaryKey: [], columns: [{ isPk: false }] });
  });

  it('reads a composite foreign key with its actions', async () => {
    const { child } = await loadTables(LINKED_TABLES);

    expect(child.foreignKeys).toMatchObject([
      {
        name: 'to_parent',
        columns: ['y', 'x'],
        refTable: 'parent',
        refColumns: ['b', 'a'],
        onDelete: 'CASCADE',
        onUpdate: 'SET NULL',
      },
    ]);
  });

  it('names the database of a cross-database foreign key', async () => {
    const refDatabase = await createTestDatabase(server, LINKED_TABLES);

    const { item } = await loadTables(
      `CREATE TABLE item (a INT, FOREIGN KEY (a) REFERENCES ${refDatabase}.child (id))`,
    );

    expect(item.foreignKeys).toMatchObject([{ refDatabase }]);
  });

  it('estimates rows for a table and not for a view', async () => {
    const tables = await loadTables(`
      CREATE TABLE item (a INT) ENGINE = MyISAM; INSERT INTO item VALUES (1), (2), (3);
      CREATE VIEW item_view AS SELECT a FROM item;`);

    expect(tables).toMatchObject({
      item: { isView: false, rowEstimate: 3 },
      item_view: { isView: true, rowEstimate: null, columns: [{ name: 'a' }] },
    });
  });

  it('lists an invalid view without columns', async () => {
    const tables = await loadTables(
      `${LINKED_TABLES} CREATE VIEW invalid AS SELECT id FROM child; DROP TABLE child;`,
    );

    expect(tables.invalid).toMatchObject({ isView: true, columns: [] });
    expect(tables.parent.columns).toHaveLength(3);
  });

  // Other systems store table names without regard to case.
  (process.platform === 'linux' ? it : it.skip)(
    'keeps apart tables whose names differ only by case',
    async () => {
      const tables = await loadTables(
        'CREATE TABLE item (a INT PRIMARY KEY); CREATE TABLE Item (b INT PRIMARY KEY);',
      );

      expect(tables).toMatchObject({
        item: { columns: [{ name: 'a' }], primaryKey: ['a'] },
        Item: { columns: [{ name: 'b' }], primaryKey: ['b'] },
      });
    },
  );

  it('sorts tables by name, whatever the names are', async () => {
    const names = ['__proto__', 'a`b', 'Beta', 'constructor', '注文'];
    const statements = names.map(
      name => `CREATE TABLE ${quoteIdentifier(name)} (a INT);`,
    );

    const tables = await loadTables(statements.reverse().join(''));

    expect(Object.keys(tables)).toEqual(names);
  });

  it('shows an account with one table that table and its keys', async () => {
    const tables = await loadTables(LINKED_TABLES, ['SELECT ON child']);

    expect(Object.values(tables)).toMatchObject([
      {
        name: 'child',
        primaryKey: ['id'],
        foreignKeys: [{ columns: ['y', 'x'] }],
      },
    ]);
  });

  it('omits a primary key that the account can read only in part', async () => {
    const { parent } = await loadTables(LINKED_TABLES, [
      'SELECT (b) ON parent',
    ]);

    expect(parent).toMatchObject({
      primaryKey: [],
      columns: [{ name: 'b', isPk: false }],
    });
  });

  it.each(['x', 'y'])(
    'omits a foreign key of which only %s is readable',
    async column => {
      const { child } = await loadTables(LINKED_TABLES, [
        `SELECT (id, ${column}) ON child`,
      ]);

      expect(child).toMatchObject({ primaryKey: ['id'], foreignKeys: [] });
    },
  );

  it('loads another database whose name needs quoting', async () => {
    const name = `${await createTestDatabase(server)} é'\\%`;
    const quotedName = quoteIdentifier(name);
    const session = await openTestSession(server, undefined);
    await session.runWrite({ sql: `CREATE DATABASE ${quotedName}` });
    await session.runWrite({ sql: `CREATE TABLE ${quotedName}.item (a INT)` });

    expect(await loadSchema(session, name)).toMatchObject({
      database: name,
      tables: [{ name: 'item', columns: [{ name: 'a' }] }],
    });
  });

  if (server.engine === 'mysql') {
    it('shows the expression of a functional index', async () => {
      const { item } = await loadTables(
        'CREATE TABLE item (a INT, UNIQUE (a, (ABS(a))))',
      );

      expect(item.indexes[0].columns).toEqual(['a', '(abs(`a`))']);
    });
  }
});

describe.each(TEST_SERVERS)('listDatabases on $engine', server => {
  it("lists the account's databases before the server's own", async () => {
    const database = await createTestDatabase(server);
    const account = await createAccount(server, database, ['SELECT ON *']);
    const session = await openTestSession(server, undefined, account);

    const names = await listDatabases(session);

    expect(names.slice(0, 2)).toEqual([database, 'information_schema']);
  });
});
