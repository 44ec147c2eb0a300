import { compact } from 'es-toolkit';
import type { Table } from '../database/schema';
import { parseColumnType } from './column-type';
import { formatCell } from './format-cell';
import { getPrimaryKey, type RowKey, type TableRow } from './table-row';

const SUMMARY_CHARACTER_COUNT = 60;
const SUMMARY_COLUMN_COUNT = 2;
/** Column names that usually hold what people call a row, the likeliest first. */
const LABEL_PATTERNS = [
  [/^(first|given)_?name$/i, /^(last|family|sur)_?name$/i],
  [/^(name|title|label|subject)$/i],
  [/(name|title|^company)$/i],
  [/(email|^code|sku|slug)$/i],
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

/** Returns the indexes of the columns that name the row: one, a person's two, or none. */
function findLabelIndexes(table: Table, row: TableRow): number[] {
  const findIndex = (isMatch: (name: string) => boolean): number =>
    table.columns.findIndex(
      ({ name, type, isPk }, index) =>
        isMatch(name) &&
        !isPk &&
        parseColumnType(type).kind === 'text' &&
        row.cells[index],
    );
  const candidates = [
    // Such as `city` in a table named `city`.
    [findIndex(name => [name, `${name}s`].includes(table.name))],
    ...LABEL_PATTERNS.map(patterns =>
      patterns.map(pattern => findIndex(name => pattern.test(name))),
    ),
  ];
  return candidates.find(indexes => !indexes.includes(-1)) ?? [];
}

/** Returns the row's name or title, if it has a column for one. */
export function findRowLabel(table: Table, row: TableRow): string | undefined {
  const parts = findLabelIndexes(table, row).map(index =>
    formatCell(row.cells[index] ?? null, SUMMARY_CHARACTER_COUNT),
  );
  return parts.length > 0 ? parts.join(' ') : undefined;
}

/** Summarizes a row for a list. `omittedColumnNames` are those that the reader already knows. */
export function describeRow(
  table: Table,
  row: TableRow,
  omittedColumnNames: string[] = [],
): { title: string; subtitle?: string } {
  const labelIndexes = findLabelIndexes(table, row);
  const values = table.columns
    .map((column, index) => ({
      column,
      cell: labelIndexes.includes(index) ? null : row.cells[index],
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
