import { CancelledError } from '@tanstack/react-query';
import {
  describeError,
  type ErrorDescription,
} from '../../connections/describe-error';
import { RefusedStatementError } from '../../dashboards/widget-queries';
import { createCancelledError } from '../../database/session-errors';
import { t } from '../../i18n';

export function describeWidgetError(error: unknown): ErrorDescription {
  if (error instanceof RefusedStatementError) {
    const key =
      error.check.kind === 'unsupported'
        ? (`ask.refusals.${error.check.reason}` as const)
        : 'dashboards.notRead';
    return { title: t(`${key}.title`), message: t(`${key}.message`) };
  }
  return describeError(
    error instanceof CancelledError ? createCancelledError() : error,
  );
}
