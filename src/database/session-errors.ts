import { DatabaseError, type DatabaseErrorCode } from './database-error';

/** Errors that a server or proxy can send for a statement that has committed. */
const AMBIGUOUS_ERROR_NUMBERS = [
  1053, // ER_SERVER_SHUTDOWN
  1180, // ER_ERROR_DURING_COMMIT
  1927, // ER_CONNECTION_KILLED
  2006, // CR_SERVER_GONE_ERROR
  2013, // CR_SERVER_LOST
];

export function hasErrorCode(
  error: unknown,
  code: DatabaseErrorCode,
): error is DatabaseError {
  return error instanceof DatabaseError && error.code === code;
}

export function isConnectionDead(error: unknown): boolean {
  return (
    hasErrorCode(error, 'connectionLost') || hasErrorCode(error, 'notConnected')
  );
}

/** True if the driver did not send the statement, or the server itself refused or stopped it. */
function isOutcomeKnown(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) {
    return false;
  }
  const { errorNumber } = error.details;
  return errorNumber === undefined
    ? error.code === 'notConnected'
    : !AMBIGUOUS_ERROR_NUMBERS.includes(errorNumber);
}

/** Converts the failure of a write that was handed to the driver. */
export function convertWriteError(error: unknown): unknown {
  return isOutcomeKnown(error)
    ? error
    : new DatabaseError(
        'writeOutcomeUnknown',
        'Connection ended before the server replied to a write',
      );
}

export function createLostError(message: string): DatabaseError {
  return new DatabaseError('connectionLost', message);
}

export function createTimeoutError(timeoutMs: number): DatabaseError {
  return new DatabaseError(
    'queryTimeout',
    `Read exceeded timeoutMs=${timeoutMs}`,
  );
}

export function createCancelledError(): DatabaseError {
  return new DatabaseError('queryCancelled', 'Statement signal was aborted');
}

export function createClosedError(): DatabaseError {
  return new DatabaseError('notConnected', 'Database session is closed');
}

export function createConnectCancelledError(): DatabaseError {
  return new DatabaseError(
    'connectCancelled',
    'Connection attempt was cancelled',
  );
}
