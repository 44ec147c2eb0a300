import { hasErrorCode } from '../database/session-errors';
import { findErrorOffset } from '../sql/find-error-offset';
import type { SqlOptions } from '../sql/sql-mode';
import type { AskEntry, AskRepair } from './ask-entry';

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
  if (!errorNumber) {
    return undefined;
  }
  const offset = findErrorOffset(entry.modelSql, serverMessage, options);
  return { entryId: entry.id, errorNumber, offset };
}
