import type { Column } from '../../../database/schema';
import { t } from '../../../i18n';
import {
  canStoreEmptyValue,
  getDefaultText,
  type FieldValue,
} from '../../../tables/row-draft';
import { getFormatHint } from '../components/input-props';

/** Says what saving would store in a field that shows no text. */
export function getPlaceholder(
  column: Column,
  value: FieldValue | undefined,
): string {
  if (value?.type === 'now') {
    return t('tables.editor.nowValue');
  }
  const defaultText = getDefaultText(column);
  if (!value && defaultText !== null) {
    return t('tables.editor.default', { value: defaultText });
  }
  if (value ? value.type === 'null' : column.nullable) {
    return t('grid.null');
  }
  if (value && canStoreEmptyValue(column)) {
    return t('grid.emptyText');
  }
  return getFormatHint(column) ?? t('tables.editor.required');
}
