import { runSqlScript } from '../../../dev/database/database-server';
import { checkStatement } from '../../../src/sql/check-statement';
import { SQL_CHECK_CASES } from '../../fixtures/sql-check-cases';
import { openTestSession } from '../support/open-test-session';
import {
  createTestDatabase,
  readFixture,
  TEST_SERVERS,
} from '../support/test-databases';

const TABLE_NAMES = ['customers', 'products', 'orders', 'order_items'];
const READ_ONLY_TRANSACTION_ERROR = 1792;

function callsWritingFunction({ sql }) {
  return sql.includes('reserve_stock');
}

function ignoreServerError(error) {
  if (error.details?.errorNumber === undefined) {
    throw error;
  }
}

describe.each(TEST_SERVERS)('$engine', server => {
  const validReads = SQL_CHECK_CASES.filter(
    ({ expectedKind, validOn }) =>
      expectedKind === 'read' && validOn.includes(server.engine),
  );
  let database;
  let session;

  beforeAll(async () => {
    database = await createTestDatabase(
      server,
      readFixture('sql-check-schema.sql'),
    );
  });

  beforeEach(async () => {
    session = await openTestSession(server, database);
  });

  afterEach(() => session.close());

  /** The session has one connection, which keeps `sqlMode` until it is reset after a user's statement. */
  async function checkInSession({ sql, sqlMode = session.server.sqlMode }) {
    await session.runRead({ sql: `SET sql_mode = '${sqlMode}'` });
    return checkStatement(sql.replace(/\bshop\b/, database), { sqlMode });
  }

  function readDataAndSchema() {
    const statements = [
      `CHECKSUM TABLE ${TABLE_NAMES.join(', ')}`,
      'SHOW FULL TABLES',
      'SHOW TRIGGERS',
      'SELECT routine_name FROM information_schema.routines WHERE routine_schema = DATABASE() ORDER BY 1',
      ...TABLE_NAMES.map(name => `SHOW CREATE TABLE ${name}`),
    ];
    return runSqlScript(server, statements.join(';\n'), database);
  }

  async function runWithoutConfirmation({ kind, sql }) {
    if (kind !== 'unsupported') {
      const access = kind === 'read' ? 'read' : 'write';
      await session.verifyStatement(sql, access).catch(ignoreServerError);
    }
    if (kind === 'read') {
      await session.runUserRead(sql).catch(ignoreServerError);
    }
  }

  it.each(SQL_CHECK_CASES)(
    '$id changes nothing without confirmation',
    async testCase => {
      const expected = await readDataAndSchema();

      await runWithoutConfirmation(await checkInSession(testCase));

      expect(await readDataAndSchema()).toBe(expected);
    },
  );

  it('detects the change that a confirmed write makes', async () => {
    const initialState = await readDataAndSchema();

    await session.runWrite({
      sql: 'UPDATE products SET stock = 0 WHERE id = 30',
    });

    expect(await readDataAndSchema()).not.toBe(initialState);
  });

  it.each(validReads.filter(callsWritingFunction))(
    '$id is stopped by the read-only session',
    async testCase => {
      const { sql } = await checkInSession(testCase);

      await expect(session.runUserRead(sql)).rejects.toMatchObject({
        details: { errorNumber: READ_ONLY_TRANSACTION_ERROR },
      });
    },
  );

  describe.each(validReads.filter(testCase => !callsWritingFunction(testCase)))(
    '$id',
    testCase => {
      it('passes verification after the check', async () => {
        const { sql } = await checkInSession(testCase);

        await expect(
          session.verifyStatement(sql, 'read'),
        ).resolves.toBeUndefined();
      });

      it('keeps its row count, up to an added LIMIT', async () => {
        const { sql, isLimitAdded } = await checkInSession(testCase);
        const original = await session.runRead({ sql: testCase.sql });

        const { rows } = await session.runRead({ sql });

        expect(rows).toHaveLength(
          Math.min(original.rows.length, isLimitAdded ? 500 : Infinity),
        );
      });
    },
  );
});
