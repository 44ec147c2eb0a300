import { highlightSql } from './highlight-sql';

function getStyledTexts(sql, style, sqlMode) {
  return highlightSql(sql, { sqlMode })
    .filter(span => span.style === style)
    .map(span => span.text);
}

const SQL = `select path, name, COUNT(*) FROM orders o -- recent
WHERE status IN('paid') AND o.limit < NOW() - INTERVAL 30 DAY`;

it.each([
  ['keyword', ['select', 'FROM', 'WHERE', 'IN', 'AND', 'INTERVAL', 'DAY']],
  ['function', ['COUNT', 'NOW']],
  ['string', ["'paid'"]],
  ['number', ['30']],
  ['comment', ['-- recent']],
])('marks each %s', (style, expected) => {
  expect(getStyledTexts(SQL, style)).toEqual(expected);
});

it('merges adjacent plain tokens and keeps unfinished text', () => {
  expect(highlightSql("SELECT day, c.date = '20")).toEqual([
    { text: 'SELECT', style: 'keyword' },
    { text: ' day, c.date = ', style: 'plain' },
    { text: "'20", style: 'string' },
  ]);
});

it('distinguishes the function LEFT from LEFT JOIN', () => {
  expect(
    getStyledTexts('SELECT left(a, 1) FROM b LEFT JOIN c', 'function'),
  ).toEqual(['left']);
});

it('does not mark a table before its column list as a function', () => {
  expect(
    getStyledTexts('INSERT INTO orders(id) VALUES(1)', 'function'),
  ).toEqual([]);
});

it('does not mark an ANSI-quoted identifier as a string', () => {
  expect(getStyledTexts('SELECT "name"', 'string', 'ANSI_QUOTES')).toEqual([]);
});
