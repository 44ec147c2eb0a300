import fc from 'fast-check';
import { quoteIdentifier } from './quote-identifier';
import { tokenizeSql } from './tokenize-sql';
import { getIdentifierName, isCodeToken } from './tokens';

function getCodeTexts(sql, sqlMode) {
  return tokenizeSql(sql, { sqlMode })
    .filter(isCodeToken)
    .map(token => token.text);
}

it.each([
  ['a--1', ['a', '-', '-', '1']],
  ['a-- 1\nb', ['a', 'b']],
  ['a --', ['a']],
  ["a # it's\r\nb", ['a', 'b']],
  ['a /* /* */ b', ['a', 'b']],
  ['a /*/ b */ c', ['a', 'c']],
  ['1.5INTO', ['1.5', 'INTO']],
  ['1.INTO', ['1.', 'INTO']],
  ['1e+2INTO', ['1e+2', 'INTO']],
  ['15INTO', ['15INTO']],
  ['0x41INTO', ['0x41INTO']],
  ['\\NINTO', ['\\N', 'INTO']],
  ['t.1e2total', ['t', '.', '1e2total']],
  ['@@session.sql_mode', ['@@session.sql_mode']],
  ['größe+名前$', ['größe', '+', '名前$']],
  ['`a\\`b', ['`a\\`', 'b']],
])('splits %j', (sql, expected) => {
  expect(getCodeTexts(sql)).toEqual(expected);
});

it.each([
  ['', "'a\\' b'", ["'a\\' b'"]],
  ['STRICT_TRANS_TABLES,NO_BACKSLASH_ESCAPES', "'a\\' b", ["'a\\'", 'b']],
  ['ANSI_QUOTES', '"a\\" b', ['"a\\"', 'b']],
  ['ORACLE', '"a\\" b', ['"a\\"', 'b']],
  ['MSSQL', "[it's]]] b", ["[it's]]]", 'b']],
  ['', '[a]', ['[', 'a', ']']],
])('with sql_mode=%j, splits %j', (sqlMode, sql, expected) => {
  expect(getCodeTexts(sql, sqlMode)).toEqual(expected);
});

it.each(['c.limit', 'limit.c', '`limit`', '@limit', 'lımıt'])(
  'finds no keyword in %s',
  sql => {
    expect(tokenizeSql(sql).filter(token => token.keyword)).toEqual([]);
  },
);

it('gives a parenthesis the depth of the text around it', () => {
  expect(tokenizeSql('a(b(c))').map(token => token.depth)).toEqual([
    0, 0, 1, 1, 2, 1, 0,
  ]);
});

it.each(["'a", "'a''", "'a\\'", '`a', '/* a'])(
  'marks %s as unterminated',
  sql => {
    expect(tokenizeSql(sql)).toMatchObject([
      { text: sql, isUnterminated: true },
    ]);
  },
);

describe('properties', () => {
  const PARAMETERS = { seed: 3306, numRuns: 2000 };
  const fragment = fc.oneof(
    fc.constantFrom(...'\'"`[]\\#-.@();e1N \n\r\0', '--', '/*', '*/', 'INTO'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const anyText = fc.string({ unit: fragment, maxLength: 30, size: 'max' });
  const anySqlMode = fc.constantFrom(
    '',
    'ANSI_QUOTES',
    'NO_BACKSLASH_ESCAPES',
    'MSSQL',
  );

  it('concatenates to the input', () => {
    const property = fc.property(anyText, anySqlMode, (sql, sqlMode) => {
      const texts = tokenizeSql(sql, { sqlMode }).map(token => token.text);

      expect(texts.join('')).toBe(sql);
    });
    fc.assert(property, PARAMETERS);
  });

  it('gives each token the offsets of its text', () => {
    const property = fc.property(anyText, anySqlMode, (sql, sqlMode) =>
      tokenizeSql(sql, { sqlMode }).every(
        ({ start, end, text }) => start < end && sql.slice(start, end) === text,
      ),
    );
    fc.assert(property, PARAMETERS);
  });

  it('reads any escaped value as one string', () => {
    const property = fc.property(anyText, anySqlMode, (value, sqlMode) => {
      const specialCharacters =
        sqlMode === 'NO_BACKSLASH_ESCAPES' ? /'/g : /['\\]/g;
      const literal = `'${value.replace(specialCharacters, '$&$&')}'`;

      expect(getCodeTexts(`(${literal})`, sqlMode)).toEqual([
        '(',
        literal,
        ')',
      ]);
    });
    fc.assert(property, PARAMETERS);
  });

  it('recovers any name from its quoted identifier', () => {
    const property = fc.property(anyText, anySqlMode, (name, sqlMode) => {
      const tokens = tokenizeSql(quoteIdentifier(name), { sqlMode });

      expect(tokens.map(getIdentifierName)).toEqual([name]);
    });
    fc.assert(property, PARAMETERS);
  });
});
