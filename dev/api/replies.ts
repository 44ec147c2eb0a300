import type { ApiSchemas } from '../../src/api/types';

export interface Reply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

const STATUS_BY_CODE: Record<ApiSchemas['ErrorCode'], number> = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  unauthorized: 401,
  insufficient_credits: 402,
  not_found: 404,
  order_not_found: 404,
  method_not_allowed: 405,
  request_id_conflict: 409,
  retry_limit_reached: 409,
  purchase_pending: 409,
  request_too_large: 413,
  receipt_invalid: 422,
  rate_limited: 429,
  internal_error: 500,
  model_unavailable: 502,
  database_unavailable: 503,
  mail_unavailable: 503,
  store_unavailable: 503,
  model_timeout: 504,
};

/** `Name` selects the generated type that `body` must match. */
export function buildReply<Name extends keyof ApiSchemas>(
  body: ApiSchemas[Name],
  status = 200,
): Reply {
  return { status, body };
}

export function buildErrorReply(
  code: ApiSchemas['ErrorCode'],
  retryAfterSeconds?: number,
): Reply {
  return {
    ...buildReply<'ErrorResponse'>(
      { code, message: code },
      STATUS_BY_CODE[code],
    ),
    headers: retryAfterSeconds ? { 'Retry-After': `${retryAfterSeconds}` } : {},
  };
}
