import type { DatabaseError } from '../database-error';
import type { QueryResult } from '../query';
import { executeQuery } from './execute-query';
import type { MysqlConnection } from './mysql-connection';
import { waitUntilSettled } from './wait-until-settled';

const ER_NO_SUCH_THREAD = 1094;
const ER_KILL_DENIED = 1095;
/** Allows for the process list's whole seconds and for network delay. */
const AGE_TOLERANCE_SECONDS = 10;
const RETRY_INTERVAL_MS = 100;
/** How long a statement has to report whether it was interrupted or had finished. */
const OUTCOME_TIMEOUT_MS = 2000;

export interface SentStatement {
  threadId: number;
  /** From `Date.now`, which advances while the app is suspended. */
  sentAt: number;
  completion: Promise<void>;
}

function runSql(control: MysqlConnection, sql: string): Promise<QueryResult> {
  return control.runCommand(client => executeQuery(client, { sql }));
}

/**
 * Behind a load balancer, `control` can reach another server, where the thread id is another client's.
 * The thread must therefore belong to our account and run something no older than the statement.
 * Its text cannot be compared: inside a trigger or function, the inner statement is listed.
 */
async function isStatementListed(
  control: MysqlConnection,
  { threadId, sentAt }: SentStatement,
): Promise<boolean> {
  const maxAgeSeconds = (Date.now() - sentAt) / 1000 + AGE_TOLERANCE_SECONDS;
  const { rows } = await runSql(
    control,
    `SELECT 1 FROM information_schema.PROCESSLIST AS target
     JOIN information_schema.PROCESSLIST AS control ON control.USER = target.USER
     WHERE control.ID = CONNECTION_ID() AND target.ID = ${threadId}
       AND target.COMMAND <> 'Sleep' AND target.TIME <= ${maxAgeSeconds}`,
  );
  return rows.length > 0;
}

async function sendKill(
  control: MysqlConnection,
  threadId: number,
): Promise<void> {
  try {
    await runSql(control, `KILL QUERY ${threadId}`);
  } catch (error) {
    const { errorNumber } = (error as DatabaseError).details;
    if (errorNumber !== ER_NO_SUCH_THREAD && errorNumber !== ER_KILL_DENIED) {
      throw error;
    }
  }
}

/**
 * Kills `statement` and waits for its reply. It retries because, while a thread is inside
 * a trigger or function, the server counts it as the definer's and denies the KILL.
 */
export async function killQuery(
  control: MysqlConnection,
  statement: SentStatement,
): Promise<void> {
  const deadline = Date.now() + OUTCOME_TIMEOUT_MS;
  let hasEnded = false;
  while (!hasEnded && Date.now() < deadline) {
    if (await isStatementListed(control, statement)) {
      await sendKill(control, statement.threadId);
    }
    hasEnded = await waitUntilSettled(statement.completion, RETRY_INTERVAL_MS);
  }
}
