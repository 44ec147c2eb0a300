import { reviewStatement } from './review-statement';

it.each([
  ['DELETE FROM t', 'readOnlyConnection'],
  ['DROP TABLE t', 'readOnlyConnection'],
  ['SELECT 1', undefined],
])(
  'on a read-only connection, gives %s the restriction %s',
  (sql, expected) => {
    expect(reviewStatement(sql, { isReadOnly: true }).restriction).toBe(
      expected,
    );
  },
);

it.each([
  ['DROP TABLE t', 'DROP TABLE t'],
  ['DROP TABLE t', 'drop  table t; -- checked'],
  ['ALTER TABLE t COMMENT ‘old’', "ALTER TABLE t COMMENT 'old'"],
])('refuses the generated DDL %j written as %j', (modelSql, sql) => {
  expect(reviewStatement(sql, { modelSql, isReadOnly: false })).toMatchObject({
    restriction: 'uneditedDdl',
    isRunnable: false,
  });
});

it.each([
  ['edited', 'DROP TABLE u'],
  ['hand-written', undefined],
])('accepts %s DDL', (_, modelSql) => {
  expect(
    reviewStatement('DROP TABLE t', { modelSql, isReadOnly: false }).isRunnable,
  ).toBe(true);
});

it('does not run a statement that the check refuses', () => {
  expect(reviewStatement('CALL p()', { isReadOnly: false }).isRunnable).toBe(
    false,
  );
});
