import { addSeconds } from 'date-fns/addSeconds';
import { ApiError, type ApiErrorCode } from '../api/api-error';
import type { ApiSchemas } from '../api/types';
import type { AskEntry, AskFailure } from './ask-entry';

const FAILURE_BY_CODE: Partial<Record<ApiErrorCode, AskFailure>> = {
  offline: 'offline',
  unreachable: 'unreachable',
  timeout: 'timeout',
  unauthorized: 'signedOut',
  insufficient_credits: 'noCredits',
  rate_limited: 'rateLimited',
  request_too_large: 'tooLarge',
  request_id_conflict: 'retryExpired',
  retry_limit_reached: 'retryExpired',
};

/** Returns the fields of an entry that a response of `POST /ask` sets. */
export function convertAnswer({
  sql,
  explanation,
}: ApiSchemas['AskResponse']): Partial<AskEntry> {
  return sql === null
    ? { status: 'failed', error: 'unanswerable', explanation }
    : { status: 'ready', modelSql: sql, sql, explanation };
}

/** Returns the fields of an entry that a failure of `POST /ask` sets. */
export function convertFailure(error: unknown): Partial<AskEntry> {
  if (!(error instanceof ApiError)) {
    return { status: 'failed', error: 'unavailable' };
  }
  const { code, retryAfterSeconds } = error;
  return {
    status: 'failed',
    error: FAILURE_BY_CODE[code] ?? 'unavailable',
    retryAt: retryAfterSeconds
      ? addSeconds(Date.now(), retryAfterSeconds).toISOString()
      : undefined,
  };
}
