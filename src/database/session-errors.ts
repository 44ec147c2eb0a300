import { DatabaseError, type DatabaseErrorCode } from './database-error';

export function hasErrorCode(
  error: unknown,
  code: DatabaseErrorCode,
): error is DatabaseError {
  return error instanceof DatabaseError && error.code === code;
}

/** True if the server itself refused or stopped the statement, so its outcome is known. */
export function isServerReply(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    error.code !== 'connectionLost' &&
    error.details.errorNumber !== undefined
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
