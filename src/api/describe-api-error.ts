import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from '../i18n';
import type { account } from '../i18n/en/account';
import type { ApiError, ApiErrorCode } from './api-error';

type DescriptionKey = keyof typeof account.errors;

const KEY_BY_CODE: Partial<Record<ApiErrorCode, DescriptionKey>> = {
  offline: 'offline',
  unreachable: 'unreachable',
  timeout: 'timeout',
  cancelled: 'cancelled',
  unauthorized: 'unauthorized',
  insufficient_credits: 'insufficientCredits',
  rate_limited: 'rateLimited',
  invalid_request: 'invalidRequest',
  request_too_large: 'requestTooLarge',
  code_incorrect: 'codeIncorrect',
  code_expired: 'codeExpired',
  mail_unavailable: 'mailUnavailable',
  model_unavailable: 'modelUnavailable',
  model_timeout: 'modelTimeout',
};

/** Puts an API failure into the user's words. */
export function describeApiError({ code, retryAfterSeconds }: ApiError): {
  title: string;
  message: string;
} {
  const key = KEY_BY_CODE[code] ?? 'serverError';
  const title = t(`account.errors.${key}.title`);
  if (key === 'rateLimited' && retryAfterSeconds !== null) {
    const delay = formatDistanceStrict(0, retryAfterSeconds * 1000, {
      roundingMethod: 'ceil',
    });
    return {
      title,
      message: t('account.errors.rateLimited.retryAfter', { delay }),
    };
  }
  return { title, message: t(`account.errors.${key}.message`) };
}
