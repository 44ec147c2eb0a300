import { hasErrorCode } from '../database/session-errors';
import { findErrorOffset } from '../sql/find-error-offset';
import type { SqlOptions } from '../sql/sql-mode';
import type { AskEntry, AskRepair } from './ask-entry';

/** Errors about the server's state, which no change to the SQL can correct. */
const UNREPAIRABLE_ERROR_NUMBERS = [
  1021, // ER_DISK_FULL
  1040, // ER_CON_COUNT_ERROR
  1053, // ER_SERVER_SHUTDOWN
  1203, // ER_TOO_MANY_USER_CONNECTIONS
  1205, // ER_LOCK_WAIT_TIMEOUT
  1213, // ER_LOCK_DEADLOCK
  1226, // ER_USER_LIMIT_REACHED
  1290, // ER_OPTION_PREVENTS_STATEMENT
];

/** Returns what "Fix it" may send about `error`, or undefined unless the database rejected the model's unedited SQL. */
export function planRepair(
  entry: AskEntry,
  error: unknown,
  options: SqlOptions,
): AskRepair | undefined {
  if (entry.sql !== entry.modelSql || !hasErrorCode(error, 'serverError')) {
    return undefined;
  }
  const { errorNumber, serverMessage = '' } = error.details;
  if (!errorNumber || UNREPAIRABLE_ERROR_NUMBERS.includes(errorNumber)) {
    return undefined;
  }
  const offset = findErrorOffset(entry.modelSql, serverMessage, options);
  return { entryId: entry.id, errorNumber, offset };
}
