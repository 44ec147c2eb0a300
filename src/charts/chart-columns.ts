import { isNotNil } from 'es-toolkit';
import type {
  CellValue,
  QueryResult,
  ResultColumnKind,
} from '../database/query';
import { t } from '../i18n';
import { isDecimalText } from './decimal-text';
import { truncateText } from './text-width';
import { formatTimeText, parseTime } from './time-values';

const DATE_KINDS: ResultColumnKind[] = ['date', 'datetime', 'timestamp'];

/** About 200 characters, so a large TEXT value does not slow the layout or the summary. */
const MAX_LABEL_WIDTH_EM = 120;

export interface ChartColumn {
  /** Unique within the result: a second "total" is "total (2)". */
  name: string;
  kind: ResultColumnKind;
  texts: (string | null)[];
  /** Also true for a text column that holds only numbers, as JSON_EXTRACT returns. */
  isNumeric: boolean;
  /** Also true for a text column that holds only dates, as DATE_FORMAT returns. */
  isTemporal: boolean;
}

function listUniqueNames(names: string[]): string[] {
  const usedNames = new Set(names);
  return names.map((name, index) => {
    if (names.indexOf(name) === index) {
      return name;
    }
    let ordinal = 2;
    while (usedNames.has(`${name} (${ordinal})`)) {
      ordinal += 1;
    }
    usedNames.add(`${name} (${ordinal})`);
    return `${name} (${ordinal})`;
  });
}

function getCellText(value: CellValue = null): string | null {
  return value === null || typeof value === 'string'
    ? value
    : t('grid.binary', { count: value.length });
}

export function listChartColumns(result: QueryResult): ChartColumn[] {
  const names = listUniqueNames(result.columns.map(column => column.name));
  return result.columns.map(({ name, kind }, index) => {
    const texts = result.rows.map(row => getCellText(row[index]));
    const values = texts.filter(isNotNil);
    const isTime = (text: string): boolean => parseTime(text) !== null;
    return {
      name: names[index] ?? name,
      kind,
      texts,
      isNumeric: values.every(isDecimalText),
      isTemporal:
        (DATE_KINDS.includes(kind) || values.every(isTime)) &&
        values.some(isTime),
    };
  });
}

/** Returns a single-line label. Without an X column, rows are numbered from 1. */
export function getRowLabel(
  column: ChartColumn | undefined,
  rowIndex: number,
): string {
  if (!column) {
    return String(rowIndex + 1);
  }
  const text = column.texts[rowIndex] ?? t('grid.null');
  if (column.isTemporal && parseTime(text) !== null) {
    return formatTimeText(text);
  }
  return (
    truncateText(text, MAX_LABEL_WIDTH_EM, 1).replace(/\s+/g, ' ').trim() ||
    t('grid.emptyText')
  );
}
