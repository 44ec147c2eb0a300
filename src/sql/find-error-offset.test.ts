import { findErrorOffset } from './find-error-offset';

// ^ marks the expected offset.
it.each([
  ['SELECT a FROM t WHERE ^FROM', "syntax to use near 'FROM' at line 1"],
  ['SELECT a FROM t WHERE^;', "syntax to use near '' at line 1"],
  ['SELECT * ^FORM t;', "syntax to use near 'FORM t LIMIT 500' at line 1"],
  ['SELECT a, b c ^a, b, d', "syntax to use near 'a, b,...' at line 1"],
  ['SELECT a, b,\nb c ^a, b, d', "syntax to use near 'a, b,' at line 2"],
  ["SELECT a b ^'📦' c", "syntax to use near ''?' c' at line 1"],
  ["SELECT 'o.x', p.x, ^`o`.`x`", "Unknown column 'o.x' in 'field list'"],
  ['SELECT 1 AS x FROM t WHERE ^x', "Unknown column 'x' in 'where clause'"],
  ['SELECT a.id, ^id FROM a, b', "Column 'id' in SELECT is ambiguous"],
  ['SELECT 1 AS sales FROM ^Sales', "Table 'shop.sales' doesn't exist"],
  ['DROP TABLE ^shop.sales', "Unknown table 'shop.sales'"],
  ['SELECT ^DATE_TRUNC(a)', 'FUNCTION shop.DATE_TRUNC does not exist'],
])('finds %j from "%s"', (markedSql, serverMessage) => {
  const offset = findErrorOffset(markedSql.replace('^', ''), serverMessage);

  expect(offset).toBe(markedSql.indexOf('^'));
});

it.each([
  "Duplicate entry 'a' for key 'PRIMARY'",
  "Unknown column 'b' in 'field list'",
  "syntax to use near 'FOO' at line 1",
])('returns undefined for "%s"', serverMessage => {
  expect(findErrorOffset('SELECT a FROM t', serverMessage)).toBeUndefined();
});
