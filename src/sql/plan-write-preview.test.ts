import { planWritePreview } from './plan-write-preview';

it('describes a single-table UPDATE', () => {
  const plan = planWritePreview(
    'UPDATE IGNORE shop.`order``s` o SET o.a = IF(b, 1, 2), `c` = c--1 WHERE o.id > 5 -- recent',
  );

  expect(plan).toEqual({
    verb: 'UPDATE',
    target: { database: 'shop', table: 'order`s' },
    isWhereMissing: false,
    assignedColumns: ['a', 'c'],
    preview: {
      countSql: 'SELECT COUNT(*) FROM shop.`order``s` o WHERE o.id > 5',
      rowsSql: 'SELECT * FROM shop.`order``s` o WHERE o.id > 5 LIMIT 5',
    },
  });
});

it.each([
  [3, 'SELECT * FROM t ORDER BY a DESC LIMIT 3'],
  [500, 'SELECT * FROM t ORDER BY a DESC LIMIT 10'],
])(
  'applies the smaller of LIMIT 10 and maxRowCount=%i',
  (maxRowCount, expected) => {
    const plan = planWritePreview('DELETE FROM t ORDER BY a DESC LIMIT 10', {
      maxRowCount,
    });

    expect(plan.preview.rowsSql).toBe(expected);
  },
);

it('counts but does not list the rows of a LIMIT without ORDER BY', () => {
  expect(planWritePreview('DELETE FROM t LIMIT 10').preview).toEqual({
    countSql:
      'SELECT COUNT(*) FROM (SELECT 1 FROM t LIMIT 10) AS matching_rows',
  });
});

it.each([
  'DELETE FROM t',
  'DELETE FROM t -- WHERE a = 1',
  'UPDATE t SET a = (SELECT b FROM u WHERE c)',
  'UPDATE t JOIN u ON t.a = u.a SET t.b = 1',
])('reports the missing WHERE in %s', sql => {
  expect(planWritePreview(sql).isWhereMissing).toBe(true);
});

it.each([
  'UPDATE u JOIN t ON t.a = u.a SET t.b = 1',
  'UPDATE u t, t AS u SET u.b = 1',
  'DELETE x FROM u LEFT JOIN t x USING (a) WHERE b',
  'DELETE FROM x.* USING t x JOIN u USING (a)',
  'DELETE FROM t WHERE RAND() < 0.5',
  'DELETE FROM t ORDER BY UUID() LIMIT 1',
  'DELETE FROM t WHERE id = LAST_INSERT_ID()',
  'DELETE FROM t WHERE id = @id',
  'DELETE FROM t WHERE id = NEXT VALUE FOR s',
  'DELETE FROM t WHERE is_expired(id)',
  'DELETE FROM t WHERE shop.round(id)',
  "DELETE FROM t FOR PORTION OF p FROM '2024-01-01' TO '2025-01-01'",
  'UPDATE t SET a = (@n := @n + 1)',
  'WITH c AS (SELECT RAND() r) DELETE FROM t WHERE a IN (SELECT r FROM c)',
  'INSERT LOW_PRIORITY IGNORE INTO t(a) VALUES (1)',
  'REPLACE `t` SET a = 1',
])('reports the target without a preview for %s', sql => {
  const { target, preview } = planWritePreview(sql);

  expect({ target, preview }).toEqual({ target: { table: 't' } });
});

it.each([
  'UPDATE t, u SET t.a = 1, u.a = 1',
  'UPDATE t JOIN u USING (id) SET a = 1',
  'UPDATE (t JOIN u USING (id)) SET a = 1',
  'DELETE t, u FROM t JOIN u USING (id)',
  'DELETE HISTORY FROM t',
  'DELETE',
])('reports neither target nor preview for %s', sql => {
  expect(planWritePreview(sql)).toMatchObject({
    target: undefined,
    preview: undefined,
  });
});

it('lists the columns that an upsert changes in existing rows', () => {
  const plan = planWritePreview(
    'INSERT t SET a = 1 ON DUPLICATE KEY UPDATE b = 2, c = 3',
  );

  expect(plan.assignedColumns).toEqual(['b', 'c']);
});

it('reads quoted names according to sql_mode', () => {
  const plan = planWritePreview('DELETE FROM "a b".[c d]', {
    sqlMode: 'MSSQL',
  });

  expect(plan.target).toEqual({ database: 'a b', table: 'c d' });
});

it.each(['SELECT 1', 'DROP TABLE t', 'DELETE FROM t; DELETE FROM u'])(
  'returns undefined for %s',
  sql => {
    expect(planWritePreview(sql)).toBeUndefined();
  },
);

it.each(['DELETE FROM t WHERE a FOR UPDATE', 'DELETE FROM t INTO @a'])(
  'derives no query that would be refused as a read from %s',
  sql => {
    expect(planWritePreview(sql).preview).toBeUndefined();
  },
);
