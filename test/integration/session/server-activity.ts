import { runSqlScript } from '../../../dev/database/database-server';
import { waitUntil } from '../support/wait-until';

/** Returns the ids of the server's threads in `database` that match the SQL `condition`. */
export async function listThreadIds(server, database, condition = 'TRUE') {
  const output = await runSqlScript(
    server,
    `SELECT ID FROM information_schema.PROCESSLIST WHERE DB = '${database}' AND ${condition}`,
  );
  return output.split('\n').filter(Boolean);
}

export function waitForConnectionCount(server, database, expected) {
  return waitUntil(async () =>
    expect(await listThreadIds(server, database)).toHaveLength(expected),
  );
}

/** Waits until exactly `expected` statements that call SLEEP are running in `database`. */
export function waitForSleepCount(server, database, expected) {
  return waitUntil(async () =>
    expect(
      await listThreadIds(server, database, "INFO LIKE '%SLEEP(%'"),
    ).toHaveLength(expected),
  );
}

/** Creates an account without a password, named after `database`. Each grant is such as `SELECT ON t`. */
export async function createAccount(server, database, grants, limits = '') {
  const account = `${database}@localhost`;
  const statements = grants.map(grant => `GRANT ${grant} TO ${account};`);
  await runSqlScript(
    server,
    `CREATE USER ${account} ${limits}; ${statements.join(' ')}`,
    database,
  );
  return { username: database };
}
