import { checkStatement } from '../../../src/sql/check-statement';
import { findErrorOffset } from '../../../src/sql/find-error-offset';
import { openTestSession } from '../support/open-test-session';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';

describe.each(TEST_SERVERS)('$engine', server => {
  let session;

  beforeAll(async () => {
    const database = await createTestDatabase(
      server,
      'CREATE TABLE orders (id INT)',
    );
    session = await openTestSession(server, database);
  });

  // ^ marks the expected offset.
  it.each([
    'SELECT * ^FORM orders;',
    "SELECT '📦' AS größe,\r\n^FROM orders WHERE id = '📦'",
    `SELECT id FROM orders WHERE id ^ILIKE 1${' OR id = 2'.repeat(12)}`,
    'SELECT o.id, ^o.total FROM orders o',
    'SELECT id AS n FROM orders WHERE ^n > 1',
    'SELECT 1 FROM orders JOIN ^`sales`',
    'SELECT a.id, ^id FROM orders a, orders b',
    "SELECT ^DATE_TRUNC('month', NOW())",
  ])('locates the error in %j', async markedSql => {
    const sql = markedSql.replace('^', '');
    const { details } = await session
      .verifyStatement(checkStatement(sql).sql, 'read')
      .catch(error => error);

    expect(findErrorOffset(sql, details.serverMessage)).toBe(
      markedSql.indexOf('^'),
    );
  });
});
