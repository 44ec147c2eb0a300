import { isNotNil } from 'es-toolkit';
import type {
  CellValue,
  QueryResult,
  ResultColumn,
  ResultColumnKind,
} from '../database/query';
import { t } from '../i18n';
import { isDecimalText } from './decimal-text';
import { truncateText } from './text-width';
import { formatTimeText, parseTime } from './time-values';

const DATE_KINDS: ResultColumnKind[] = ['date', 'datetime', 'timestamp'];

/** "2026-10" can be a month, a week or a season, so it is a date only if its column's name says month. */
const YEAR_AND_PERIOD_PATTERN = /^\d{4}-\d\d$/;
const MONTH_COLUMN_PATTERN = /month$|%Y-%m['"]/i;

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

function isTemporalColumn(
  { name, kind }: ResultColumn,
  values: string[],
): boolean {
  const isTime = (text: string): boolean =>
    parseTime(text) !== null &&
    (!YEAR_AND_PERIOD_PATTERN.test(text) || MONTH_COLUMN_PATTERN.test(name));
  return (
    (DATE_KINDS.includes(kind) || values.every(isTime)) && values.some(isTime)
  );
}

export function listChartColumns(result: QueryResult): ChartColumn[] {
  const names = listUniqueNames(result.columns.map(column => column.name));
  return result.columns.map((column, index) => {
    const texts = result.rows.map(row => getCellText(row[index]));
    const values = texts.filter(isNotNil);
    return {
      name: names[index] ?? column.name,
      kind: column.kind,
      texts,
      isNumeric: values.every(isDecimalText),
      isTemporal: isTemporalColumn(column, values),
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
