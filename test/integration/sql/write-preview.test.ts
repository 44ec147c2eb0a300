import { difference, range } from 'es-toolkit';
import { planWritePreview } from '../../../src/sql/plan-write-preview';
import { openTestSession } from '../support/open-test-session';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';

const ALL_IDS = range(1, 41).map(String);
const SCHEMA = `
  CREATE TABLE items (id INT PRIMARY KEY, label VARCHAR(20), is_updated INT DEFAULT 0)
    PARTITION BY HASH (id) PARTITIONS 2;
  INSERT INTO items (id) VALUES (${ALL_IDS.join('), (')});
  UPDATE items SET label = ELT(id % 4, 'red', 'it''s; WHERE', 'blue');
  CREATE TABLE tags AS SELECT id AS item_id FROM items WHERE id % 3 = 0;`;

const COMMON_WRITES = [
  'UPDATE items SET is_updated = 1',
  'UPDATE items SET is_updated = is_updated--1 WHERE id = 1',
  "UPDATE LOW_PRIORITY IGNORE `items` AS i SET i.is_updated = 1 WHERE i.label = 'it''s; WHERE';",
  'UPDATE items PARTITION (p0) i FORCE INDEX FOR ORDER BY (PRIMARY) SET is_updated = 1 WHERE i.id > 9',
  'UPDATE items SET is_updated = (SELECT COUNT(*) FROM tags WHERE item_id > 3)',
  'UPDATE items SET is_updated = 1 + RAND() WHERE label IS NULL ORDER BY id DESC LIMIT 4',
  'UPDATE items SET is_updated = 1 WHERE id > 5 -- first\n AND id < 9 # second',
  'DELETE FROM items',
  'DELETE FROM items WHERE id > 100',
  'DELETE FROM items ORDER BY id LIMIT 0',
  'DELETE QUICK FROM items PARTITION (p1) ORDER BY label, id LIMIT 7',
  "DELETE FROM items WHERE UPPER(label) IN ('RED') ORDER BY id LIMIT 1000",
  'DELETE FROM items WHERE NOT EXISTS (SELECT 1 FROM tags WHERE item_id = items.id)',
  'DELETE i FROM items i WHERE i.id < 4',
  'DELETE FROM i USING items AS i WHERE i.id < 6',
];
const ENGINE_WRITES = {
  mysql: [
    'DELETE FROM items AS i PARTITION (p0) WHERE i.id > 30',
    'WITH t AS (SELECT item_id FROM tags) DELETE FROM items WHERE id IN (SELECT item_id FROM t)',
  ],
  mariadb: ['DELETE FROM items WHERE id > 30 RETURNING id, label'],
};

describe.each(TEST_SERVERS)('$engine', server => {
  let session;

  beforeEach(async () => {
    session = await openTestSession(
      server,
      await createTestDatabase(server, SCHEMA),
    );
  });

  afterEach(() => session.close());

  async function readFirstColumn(sql) {
    const { rows } = await session.runUserRead(sql);
    return rows.map(row => row[0]).sort();
  }

  /** Returns the ids of the rows that `sql` updates or deletes. */
  async function runWrite(sql) {
    await session.runWrite({ sql });
    const unchangedIds = await readFirstColumn(
      'SELECT id FROM items WHERE NOT is_updated',
    );
    return difference(ALL_IDS, unchangedIds).sort();
  }

  it.each([...COMMON_WRITES, ...ENGINE_WRITES[server.engine]])(
    'previews exactly the rows of %j',
    async sql => {
      const { preview } = planWritePreview(sql, { maxRowCount: 500 });
      const [count] = await readFirstColumn(preview.countSql);
      const ids = await readFirstColumn(preview.rowsSql);

      const changedIds = await runWrite(sql);

      expect({ count, ids }).toEqual({
        count: String(changedIds.length),
        ids: changedIds,
      });
    },
  );

  it.each([
    'UPDATE items SET label = label WHERE id <= 12',
    'DELETE FROM items WHERE id > 5 LIMIT 12',
  ])('counts the rows that the server reports for %s', async sql => {
    const [count] = await readFirstColumn(
      planWritePreview(sql).preview.countSql,
    );

    const { affectedRowCount } = await session.runWrite({ sql });

    expect([Number(count), affectedRowCount]).toEqual([12, 12]);
  });
});
