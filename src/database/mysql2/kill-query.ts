import type { DatabaseError } from '../database-error';
import { executeQuery } from './execute-query';
import type { MysqlConnection } from './mysql-connection';
import { waitUntilSettled } from './wait-until-settled';

const ER_NO_SUCH_THREAD = 1094;
const ER_KILL_DENIED = 1095;
const RETRY_INTERVAL_MS = 100;
/** How long a statement has to report whether it was interrupted or had finished. */
const OUTCOME_TIMEOUT_MS = 2000;

export interface SentStatement {
  threadId: number;
  completion: Promise<void>;
}

async function sendKill(
  control: MysqlConnection,
  threadId: number,
): Promise<void> {
  try {
    await control.runCommand(client =>
      executeQuery(client, { sql: `KILL QUERY ${threadId}` }),
    );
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
    await sendKill(control, statement.threadId);
    hasEnded = await waitUntilSettled(statement.completion, RETRY_INTERVAL_MS);
  }
}
