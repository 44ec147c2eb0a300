import { Platform, type KeyboardTypeOptions } from 'react-native';
import type { Column } from '../../../database/schema';
import { t } from '../../../i18n';
import { parseColumnType } from '../../../tables/column-type';

/** iOS's decimal pad has no minus sign, and in some regions no point. Android's numeric one has no colon or "e". */
export function getKeyboardType(column: Column): KeyboardTypeOptions {
  const { kind, isUnsigned } = parseColumnType(column.type);
  const isIos = Platform.OS === 'ios';
  switch (kind) {
    case 'bit':
    case 'year':
      return 'number-pad';
    case 'integer':
    case 'decimal':
      if (kind === 'integer' && isUnsigned) {
        return 'number-pad';
      }
      return isIos ? 'numbers-and-punctuation' : 'numeric';
    case 'float':
    case 'double':
    case 'date':
    case 'datetime':
    case 'timestamp':
    case 'time':
      return isIos ? 'numbers-and-punctuation' : 'default';
    default:
      return 'default';
  }
}

/** Returns the notation that the column's values are typed in, if it is not obvious. */
export function getFormatHint(column: Column): string | undefined {
  const { kind } = parseColumnType(column.type);
  switch (kind) {
    case 'timestamp':
      return t('tables.formats.datetime');
    case 'date':
    case 'datetime':
    case 'time':
    case 'binary':
      return t(`tables.formats.${kind}`);
    default:
      return undefined;
  }
}
