import Papa from 'papaparse';
import type { CellValue, QueryResult } from '../database/query';
import { convertToText, truncateText } from './cell';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
/** At four bytes a character, this stays under the file systems' 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

export type CsvSource = Pick<QueryResult, 'columns' | 'rows'>;

function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function formatField(value: CellValue, isNumeric: boolean): string | null {
  if (value === null) {
    return null;
  }
  const text = convertToText(value);
  return isNumeric ? text : escapeFormula(text);
}

/** NULL becomes an empty field, an empty string `""`, and binary data a hexadecimal literal. */
export function buildCsv({ columns, rows }: CsvSource): string {
  const header = columns.map(column => escapeFormula(column.name));
  const records = rows.map(row =>
    row.map((value, index) =>
      formatField(value, columns[index]?.kind === 'number'),
    ),
  );
  const csv = Papa.unparse([header, ...records], {
    quotes: (field: string) => field === '' || /[;\t]/.test(field),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Replaces the characters of `title` that a path or a file URL reserves. */
export function buildCsvFileName(title: string): string {
  const words = truncateText(title, MAX_FILE_NAME_LENGTH).match(
    /[^\s/\\:*?"<>|.%#]+/g,
  );
  return `${words?.join('-') ?? 'result'}.csv`;
}
