import type { ApiSchemas } from './types';

/** The server's own codes, and the failures that have no server response. */
export type ApiErrorCode =
  | ApiSchemas['ErrorCode']
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'cancelled';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns null unless the server limited the request rate. */
export function getRetryAfterSeconds(error: unknown): number | null {
  return error instanceof ApiError ? error.retryAfterSeconds : null;
}
