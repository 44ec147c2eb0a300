import { isSameStatement } from './is-same-statement';

const SQL = "ALTER TABLE orders ADD note TEXT COMMENT 'a b'";

it.each([
  `${SQL} `,
  `${SQL};`,
  `/* checked */ ${SQL} -- twice`,
  '```sql\n' + SQL + '\n```',
  "alter  table orders\nadd note text comment'a b'",
])('treats %j as the same statement', sql => {
  expect(isSameStatement(SQL, sql)).toBe(true);
});

it.each([
  SQL.replace('note', 'notes'),
  SQL.replace('orders', 'Orders'),
  SQL.replace('a b', 'a  b'),
  `${SQL} FIRST`,
])('treats %j as a different statement', sql => {
  expect(isSameStatement(SQL, sql)).toBe(false);
});
