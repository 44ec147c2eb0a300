import { SQL_CHECK_CASES } from '../../test/fixtures/sql-check-cases';
import { checkStatement } from './check-statement';

it.each(SQL_CHECK_CASES)(
  'classifies $id as $expectedKind',
  ({ sql, sqlMode, expectedKind, expectedLimitAdded }) => {
    expect(checkStatement(sql, { sqlMode })).toMatchObject({
      kind: expectedKind,
      isLimitAdded: expectedLimitAdded ?? false,
    });
  },
);

describe('the text to run', () => {
  it.each([
    ['SELECT * FROM t -- all', 'SELECT * FROM t LIMIT 500 -- all'],
    ['SELECT *\nFROM t;\n', 'SELECT *\nFROM t\nLIMIT 500'],
    [';SELECT 1; -- done', 'SELECT 1 LIMIT 500'],
    ['\ufeffSELECT 1\u00a0', 'SELECT 1 LIMIT 500'],
    ['```MySQL\r\nSELECT 1;\r\n```\r\n', 'SELECT 1 LIMIT 500'],
    ['```SELECT `a````', 'SELECT `a` LIMIT 500'],
    ['(SELECT a FROM t ORDER BY a)', '(SELECT a FROM t ORDER BY a LIMIT 500)'],
    ['SELECT offset FROM t', 'SELECT offset FROM t LIMIT 500'],
    [
      'SELECT a FROM t OFFSET 5 ROWS',
      'SELECT a FROM t OFFSET 5 ROWS FETCH FIRST 500 ROWS ONLY',
    ],
    [
      'SELECT a FROM t LIMIT ROWS EXAMINED 9',
      'SELECT a FROM t LIMIT 500 ROWS EXAMINED 9',
    ],
    [
      'SELECT a FROM t PROCEDURE ANALYSE()',
      'SELECT a FROM t LIMIT 500 PROCEDURE ANALYSE()',
    ],
    ['SELECT 1--;', 'SELECT 1--'],
    ['/* fix */ UPDATE t SET a = a--1;', '/* fix */ UPDATE t SET a = a--1'],
  ])('of %j is %j', (sql, expected) => {
    expect(checkStatement(sql).sql).toBe(expected);
  });

  it('keeps the limit of a parenthesized query after a WITH clause', () => {
    const sql = 'WITH c AS (SELECT a FROM t) (SELECT a FROM c LIMIT 5)';

    expect(checkStatement(sql).sql).toBe(sql);
  });
});

it.each([
  ['write', 'INSERT', 'insert into dumpfile values (NEXT VALUE FOR s)'],
  ['write', 'REPLACE', 'REPLACE t SET a = 1'],
  [
    'write',
    'DELETE',
    'WITH a AS (SELECT 1), b (n) AS (SELECT 2) DELETE FROM t',
  ],
  ['ddl', 'CREATE', 'CREATE UNIQUE INDEX i ON t (a)'],
  ['ddl', 'CREATE', "CREATE DEFINER='a'@'%' VIEW v AS SELECT 1"],
  ['ddl', 'CREATE', 'CREATE DEFINER=CURRENT_USER() VIEW v AS SELECT 1'],
  [
    'ddl',
    'CREATE',
    'CREATE DEFINER=user@localhost PROCEDURE p() BEGIN IF 1 THEN SELECT CASE WHEN 1 THEN 2 END; END IF; CASE 1 WHEN 1 THEN DO 1; END CASE; END;',
  ],
  [
    'ddl',
    'CREATE',
    'CREATE TRIGGER g BEFORE INSERT ON t FOR EACH ROW IF NEW.a THEN SET NEW.a = 0; END IF',
  ],
  ['ddl', 'ALTER', 'ALTER ONLINE IGNORE TABLE t ADD a INT'],
  ['ddl', 'DROP', 'DROP SEQUENCE s'],
  ['ddl', 'TRUNCATE', 'truncate t'],
])('reports kind=%s and verb=%s for %s', (kind, verb, sql) => {
  expect(checkStatement(sql)).toMatchObject({ kind, verb });
});

it.each([
  'SELECT load_file, get_lock, s.nextval, next value FROM s',
  "SELECT '“quoted” — text\u00a0', `it’s` -- it’s\r\nFROM t",
  'SELECT /* SET_VAR(a=1) */ 1',
  'SELECT * FROM t FOR SYSTEM_TIME ALL',
  'SELECT PREVIOUS VALUE FOR s',
  'SHOW CREATE VIEW v',
  'EXPLAIN ANALYZE WITH c AS (SELECT 1) SELECT * FROM c',
])('accepts %j as a read', sql => {
  expect(checkStatement(sql).kind).toBe('read');
});

it.each([
  ['empty', ''],
  ['multipleStatements', 'DROP TABLE a; DROP TABLE b'],
  ['multipleStatements', 'CREATE PROCEDURE p() BEGIN DO 1; END; DROP TABLE t'],
  ['multipleStatements', 'CREATE PROCEDURE p() SELECT 1; DROP TABLE t'],
  ['smartPunctuation', 'SELECT a FROM t WHERE b=‘x’'],
  ['smartPunctuation', "SELECT 'paid’"],
  ['invisibleCharacter', 'SELECT a\u200b FROM t'],
  ['invisibleCharacter', 'DELETE FROM t\0 WHERE a = 1'],
  ['invisibleCharacter', 'DELETE FROM t -- one\u2028WHERE a = 1'],
  ['invisibleCharacter', 'DELETE FROM t # one\rWHERE a = 1'],
  ['unterminatedQuote', 'SELECT `a'],
  ['unterminatedQuote', "SELECT 'it''s"],
  ['unterminatedComment', 'DELETE FROM t /* WHERE a = 1'],
  ['unbalancedParentheses', 'SELECT 1) + (2'],
  ['unbalancedParentheses', 'SELECT COUNT('],
  ['executableComment', 'SELECT 1; /*! DROP TABLE t */'],
  ['settingHint', 'DELETE /*+ set_var(foreign_key_checks=0) */ FROM t'],
  ['fileAccess', "SELECT `load_file` /* x */ ('a')"],
  ['fileAccess', "UPDATE t SET a = LOAD_FILE('a')"],
  ['fileAccess', "CREATE TABLE t AS SELECT LOAD_FILE('a')"],
  ['fileAccess', "TABLE t INTO OUTFILE 'a'"],
  ['lock', 'SELECT * FROM (SELECT a FROM t FOR UPDATE) d'],
  ['lock', "SHOW TABLES WHERE GET_LOCK('a', 0)"],
  ['sequenceChange', 'SELECT NEXT VALUE FOR s'],
  ['sequenceChange', 'SELECT nextval(s)'],
  ['sequenceChange', 'SELECT SETVAL(s, 1)'],
  ['nestedWrite', '(DELETE FROM t)'],
  ['nestedWrite', 'ANALYZE FORMAT=JSON REPLACE t SET a = 1'],
  ['sessionState', 'EXPLAIN FORMAT=JSON INTO @plan SELECT 1'],
  ['sessionState', 'USE shop'],
  ['transaction', 'START TRANSACTION'],
  ['storedCode', 'BEGIN NOT ATOMIC DO 1; END'],
  ['administration', 'CREATE OR REPLACE USER view'],
  ['administration', 'RENAME USER a TO b'],
  ['administration', 'START REPLICA'],
  ['administration', "CREATE FUNCTION f RETURNS STRING SONAME 'f.so'"],
  ['unknownStatement', 'WITH c AS (SELECT 1)'],
  ['unknownStatement', "SELECT LOAD_FILE 1.e('a')"],
  ['unknownStatement', "SELECT 1.e-- 1 INTO OUTFILE 'a'"],
])('refuses with reason=%s: %j', (reason, sql) => {
  expect(checkStatement(sql)).toMatchObject({ kind: 'unsupported', reason });
});

it.each([
  ['ORACLE', 'sequenceChange', 'SELECT s.nextval FROM dual'],
  ['ANSI_QUOTES', 'fileAccess', `SELECT "load_file"('a')`],
  ['MSSQL', 'sessionState', "SELECT 1 AS ['] INTO @a -- ']"],
])('with sql_mode=%s, refuses with reason=%s: %s', (sqlMode, reason, sql) => {
  expect(checkStatement(sql, { sqlMode })).toMatchObject({ reason });
});

it('checks 100,000 nested parentheses without recursion', () => {
  const sql = `${'('.repeat(100_000)}SELECT 1${')'.repeat(100_000)}`;

  expect(checkStatement(sql).kind).toBe('read');
});
