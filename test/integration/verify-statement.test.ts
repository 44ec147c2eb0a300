import { verifyStatement } from '../../src/ask/verify-statement';
import { checkStatement } from '../../src/sql/check-statement';
import { openTestSession } from './support/open-test-session';
import { createTestDatabase, TEST_SERVERS } from './support/test-databases';

describe.each(TEST_SERVERS)('$engine', server => {
  let session;

  beforeAll(async () => {
    const database = await createTestDatabase(
      server,
      'CREATE TABLE t (id INT PRIMARY KEY, a INT); INSERT t VALUES (1, 1)',
    );
    session = await openTestSession(server, database);
  });

  function verifySql(sql) {
    return verifyStatement(session, checkStatement(sql, session.server));
  }

  it.each([
    ['SELECT a FROM t', 'names'],
    ['WITH c AS (SELECT a FROM t) SELECT a FROM c', 'names'],
    ['INSERT INTO t VALUES (2, 2)', 'names'],
    ['UPDATE t SET a = 2', 'names'],
    ['DELETE FROM t', 'names'],
    ['SELECT a FROM t WHERE id = ?', 'none'],
    ['SHOW TABLES', 'syntax'],
    ['TRUNCATE t', 'syntax'],
    ['DROP TABLE t', 'syntax'],
  ])('verifies %s for %s without executing it', async (sql, expected) => {
    expect(await verifySql(sql)).toBe(expected);
    expect((await session.runUserRead('SELECT * FROM t')).rows).toEqual([
      ['1', '1'],
    ]);
  });

  it.each([
    'SELECT missing FROM t',
    'SELECT a FROM missing',
    'SELECT a FROM t ORDER BY missing',
    'WITH c AS (SELECT a FROM missing) SELECT a FROM t',
    'WITH c (a) AS (SELECT missing FROM t) SELECT a FROM t',
    'DESCRIBE missing',
    'INSERT INTO t (missing) VALUES (1)',
    'INSERT INTO t (missing) SELECT a FROM t',
    'INSERT INTO t VALUES (1, 1) ON DUPLICATE KEY UPDATE missing = 1',
    'UPDATE t SET a = missing',
    'UPDATE t SET a = 1 ORDER BY missing',
    'UPDATE t JOIN t u USING (id) SET t.a = u.missing',
    'DELETE FROM t WHERE missing',
    'DELETE FROM t ORDER BY missing LIMIT 1',
    'DELETE FROM t RETURNING missing',
    'ALTER TABLE t DROP missing',
  ])('does not confirm the names in %s', async sql => {
    const outcome = await verifySql(sql).catch(error => error.code);

    expect(['syntax', 'serverError']).toContain(outcome);
  });

  it('does not reject a valid statement that the engine cannot prepare', async () => {
    const sql =
      'CREATE TRIGGER g BEFORE INSERT ON t FOR EACH ROW SET NEW.a = 1';

    expect(await verifySql(sql)).toBe(
      server.engine === 'mysql' ? 'none' : 'syntax',
    );
  });
});
