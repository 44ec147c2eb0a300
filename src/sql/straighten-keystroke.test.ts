import { straightenKeystroke } from './straighten-keystroke';

it.each([
  ['name = ', 'name = ‘', "name = '"],
  ["name = '山田", "name = '山田’", "name = '山田'"],
  ['a IN (x)', 'a IN (“x)', 'a IN ("x)'],
  ['a = 12 OR b', 'a = ‘ OR b', "a = ' OR b"],
  ['a = ', 'a = «\u00a0', 'a = "'],
  ['a -', 'a —', 'a --'],
  ["a = '..", "a = '…", "a = '..."],
])('restores the key typed from %j to %j', (previousSql, sql, expected) => {
  expect(straightenKeystroke(previousSql, sql)).toBe(expected);
});

it.each([
  ['pasted text', "a = ''", "a = 'O’Brien'"],
  ['an earlier curly quote', "a = 'O’Brien'", "a = 'O’Brien' "],
  ['a curly quote beside a deletion', "a = 'Oh’B'", "a = 'O’B'"],
  ['a long dash from its own key', "a = 'x", "a = 'x—"],
])('keeps %s', (_name, previousSql, sql) => {
  expect(straightenKeystroke(previousSql, sql)).toBe(sql);
});
