import type { DatabaseError } from '../database-error';
import type { QueryResult } from '../query';
import { executeQuery } from './execute-query';
import type { MysqlConnection } from './mysql-connection';

const ER_NO_SUCH_THREAD = 1094;
const MAX_PREFIX_LENGTH = 200;

/** The process list can expand a "?", drop a ";", replace a non-ASCII character and cut long text. */
function getComparablePrefix(sql: string): string {
  const [prefix = ''] = sql
    .trimStart()
    .slice(0, MAX_PREFIX_LENGTH)
    .split(/[?;\u0080-\uffff]/);
  return prefix.trimEnd();
}

/**
 * Sends KILL QUERY only if `control` sees thread `threadId` running `runningSql`. Behind a load
 * balancer, `control` can reach another server, where that id belongs to another client.
 */
export async function killQuery(
  control: MysqlConnection,
  threadId: number,
  runningSql: string,
): Promise<void> {
  function runSql(sql: string): Promise<QueryResult> {
    return control.runCommand(client => executeQuery(client, { sql }));
  }

  const { rows } = await runSql(
    `SELECT INFO FROM information_schema.PROCESSLIST WHERE ID = ${threadId}`,
  );
  const listedSql = rows[0]?.[0];
  if (
    typeof listedSql === 'string' &&
    listedSql.includes(getComparablePrefix(runningSql))
  ) {
    await runSql(`KILL QUERY ${threadId}`).catch((error: DatabaseError) => {
      if (error.details.errorNumber !== ER_NO_SUCH_THREAD) {
        throw error;
      }
    });
  }
}
