import { DatabaseError } from '../database/database-error';
import { hasErrorCode } from '../database/session-errors';
import { TunnelError, type TunnelErrorCode } from '../ssh/tunnel-error';

const ER_DBACCESS_DENIED_ERROR = 1044;

/** The SSH server refused the login after the user had answered a challenge. */
export class ChallengeRejectedError extends TunnelError {
  constructor() {
    super(
      'sshAuthenticationFailed',
      'SSH server rejected the keyboard-interactive answers',
    );
  }
}

export function createOfflineError(): DatabaseError {
  return new DatabaseError('offline', 'Device has no network');
}

export function hasTunnelErrorCode(
  error: unknown,
  code: TunnelErrorCode,
): error is TunnelError {
  return error instanceof TunnelError && error.code === code;
}

/** True if the user stopped the attempt or declined one of its prompts. */
export function isConnectCancelled(error: unknown): boolean {
  return (
    hasErrorCode(error, 'connectCancelled') ||
    hasTunnelErrorCode(error, 'sshCancelled')
  );
}

/** True if the login was accepted but its database is missing or closed to the account. */
export function isDatabaseRefused(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    (error.code === 'unknownDatabase' ||
      error.details.errorNumber === ER_DBACCESS_DENIED_ERROR)
  );
}

export function toError(error: unknown): Error {
  return error instanceof Error ? error : new Error(String(error));
}
