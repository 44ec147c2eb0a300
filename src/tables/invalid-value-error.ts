import { t } from '../i18n';
import type { tables } from '../i18n/en/tables';

type InvalidValueCode = keyof typeof tables.invalid;

/** Input that is not a value of a column's type, or that the column cannot store unchanged. */
export class InvalidValueError extends Error {
  override readonly name = 'InvalidValueError';

  constructor(
    readonly code: InvalidValueCode,
    readonly limits: { min?: string; max?: string | number } = {},
  ) {
    super(`Value is invalid with code=${code}`);
  }
}

/** Rethrows any error other than `InvalidValueError`. */
export function describeInvalidValue(error: unknown): string {
  if (!(error instanceof InvalidValueError)) {
    throw error;
  }
  const { min = '', max = '' } = error.limits;
  return t(`tables.invalid.${error.code}`, { min, max });
}
