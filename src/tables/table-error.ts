import {
  describeError,
  type ErrorDescription,
} from '../connections/describe-error';
import { t } from '../i18n';

type TableErrorCode =
  | 'tableMissing'
  | 'columnMissing'
  | 'characterUnsupported'
  | 'rowMissing'
  | 'rowChanged'
  | 'valueRequired'
  | 'valueTooLarge';

export class TableError extends Error {
  override readonly name = 'TableError';

  constructor(
    readonly code: TableErrorCode,
    message: string,
    readonly columnNames: string[] = [],
  ) {
    super(message);
  }
}

export function describeTableError(error: unknown): ErrorDescription {
  if (!(error instanceof TableError)) {
    return describeError(error);
  }
  return {
    title: t(`tables.errors.${error.code}.title`),
    message: t(`tables.errors.${error.code}.message`, {
      columns: error.columnNames.join(', '),
    }),
  };
}
