import { t } from '../i18n';
import {
  isPartialValue,
  MAX_CELL_CHARACTER_COUNT,
  truncateText,
  type Cell,
} from './cell';

function formatLine(text: string): string {
  return text.replace(/\r\n|[\r\n]/g, ' ↵ ');
}

/** Returns one line of text for `cell`, ending in an ellipsis if it omits characters. */
export function formatCell(
  cell: Cell,
  maxCharacterCount = MAX_CELL_CHARACTER_COUNT,
): string {
  if (cell === null) {
    return t('grid.null');
  }
  if (cell === '') {
    return t('grid.emptyText');
  }
  if (typeof cell === 'string') {
    const prefix = truncateText(cell, maxCharacterCount);
    return formatLine(prefix.length < cell.length ? `${prefix}…` : cell);
  }
  if (!isPartialValue(cell)) {
    return t('grid.binary', { count: cell.length });
  }
  return cell.type === 'binary'
    ? t('grid.binary', { count: cell.byteCount })
    : formatLine(`${truncateText(cell.prefix, maxCharacterCount)}…`);
}

/** True if `formatCell` describes the value instead of quoting it, as for NULL. */
export function isPlaceholderCell(cell: Cell): boolean {
  return isPartialValue(cell)
    ? cell.type === 'binary'
    : typeof cell !== 'string' || cell === '';
}
