import { compact } from 'es-toolkit';
import type { Table } from '../database/schema';
import { parseColumnType } from './column-type';
import { formatCell } from './format-cell';
import { getPrimaryKey, type RowKey, type TableRow } from './table-row';

const SUMMARY_CHARACTER_COUNT = 60;
const SUMMARY_COLUMN_COUNT = 2;
/** Column names that usually hold what people call a row, the likeliest first. */
const LABEL_PATTERNS = [
  /^(name|title|label|subject)$/i,
  /(name|title)$/i,
  /(email|code|sku|slug)$/i,
];

/** Such as "code 1 · region us". */
export function formatKey(key: RowKey): string {
  return key
    .map(
      ({ columnName, text }) =>
        `${columnName} ${formatCell(text, SUMMARY_CHARACTER_COUNT)}`,
    )
    .join(' · ');
}

function findLabelIndex(table: Table, row: TableRow): number {
  const indexes = LABEL_PATTERNS.map(pattern =>
    table.columns.findIndex(
      ({ name, type, isPk }, index) =>
        pattern.test(name) &&
        !isPk &&
        parseColumnType(type).kind === 'text' &&
        row.cells[index],
    ),
  );
  return indexes.find(index => index >= 0) ?? -1;
}

/** Returns the row's name or title, if it has a column for one. */
export function findRowLabel(table: Table, row: TableRow): string | undefined {
  const cell = row.cells[findLabelIndex(table, row)];
  return cell ? formatCell(cell, SUMMARY_CHARACTER_COUNT) : undefined;
}

/** Summarizes a row for a list. `omittedColumnNames` are those that the reader already knows. */
export function describeRow(
  table: Table,
  row: TableRow,
  omittedColumnNames: string[] = [],
): { title: string; subtitle?: string } {
  const labelIndex = findLabelIndex(table, row);
  const values = table.columns
    .map((column, index) => ({
      column,
      cell: index === labelIndex ? null : row.cells[index],
    }))
    .filter(
      ({ column, cell }) =>
        cell && !column.isPk && !omittedColumnNames.includes(column.name),
    )
    .slice(0, SUMMARY_COLUMN_COUNT)
    .map(
      ({ column, cell = null }) =>
        `${column.name} ${formatCell(cell, SUMMARY_CHARACTER_COUNT)}`,
    );
  const [title = table.name, subtitle] = compact([
    findRowLabel(table, row),
    formatKey(getPrimaryKey(table, row)),
    values.join(' · '),
  ]);
  return { title, subtitle };
}
