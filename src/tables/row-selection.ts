import type { CellValue } from '../database/query';
import type { Column, Table } from '../database/schema';
import { MAX_CELL_CHARACTER_COUNT, truncateText, type Cell } from './cell';
import { parseColumnType } from './column-type';
import type { QualifiedTable } from './qualified-table';
import {
  joinFragments,
  quoteName,
  sql,
  type SqlFragment,
} from './sql-fragment';
import type { TableRow } from './table-row';

/** The expressions that one column adds to a SELECT, and how to read their values. */
interface ColumnSelection {
  expressions: SqlFragment[];
  parseValues(values: CellValue[]): { cell: Cell; exactText?: string };
}

interface RowSelection {
  /** The select list and the FROM clause. */
  projection: SqlFragment;
  parseRow(values: CellValue[]): TableRow;
}

/** True if the column's values can be too long for a page and no key needs them. */
export function isLargeColumn(table: Table, column: Column): boolean {
  const { kind, size } = parseColumnType(column.type);
  if (!['text', 'json', 'binary'].includes(kind) || column.isPk) {
    return false;
  }
  // Only a column with a declared size can be on either side of a foreign key.
  return (
    size === null ||
    (size > MAX_CELL_CHARACTER_COUNT &&
      ![...table.indexes, ...table.foreignKeys].some(key =>
        key.columns.includes(column.name),
      ))
  );
}

function selectByteCount(name: SqlFragment): ColumnSelection {
  return {
    expressions: [sql`OCTET_LENGTH(${name})`],
    parseValues: ([length]) => {
      if (length === '0') {
        return { cell: new Uint8Array() };
      }
      return {
        cell: length ? { type: 'binary', byteCount: Number(length) } : null,
      };
    },
  };
}

function selectPrefix(name: SqlFragment): ColumnSelection {
  return {
    expressions: [
      sql`LEFT(${name}, ${MAX_CELL_CHARACTER_COUNT + 1})`,
      sql`OCTET_LENGTH(${name})`,
    ],
    parseValues: ([text = null, length]) => {
      if (typeof text !== 'string') {
        return { cell: text };
      }
      const prefix = truncateText(text, MAX_CELL_CHARACTER_COUNT);
      return {
        cell:
          prefix === text
            ? text
            : { type: 'text', prefix, byteCount: Number(length) },
      };
    },
  };
}

function buildExactExpression(column: Column): SqlFragment | null {
  const name = quoteName(column.name);
  switch (parseColumnType(column.type).kind) {
    case 'float':
    case 'double':
      return sql`${name} + 0e0`;
    case 'timestamp':
      return sql`NULLIF(UNIX_TIMESTAMP(${name}), 0)`;
    case 'enum':
    case 'set':
      return column.isPk ? sql`CAST(${name} AS UNSIGNED)` : null;
    default:
      return null;
  }
}

function selectWholeValue(column: Column): ColumnSelection {
  const name = quoteName(column.name);
  const exactExpression = buildExactExpression(column);
  return {
    expressions: exactExpression ? [name, exactExpression] : [name],
    parseValues: ([cell = null, exactValue]) => ({
      cell,
      exactText: typeof exactValue === 'string' ? exactValue : undefined,
    }),
  };
}

/** Selects every column. Of a large one it selects a prefix or the size, unless `wholeColumnNames` has it. */
export function buildRowSelection(
  table: QualifiedTable,
  wholeColumnNames: string[] = [],
): RowSelection {
  const selections = table.columns.map(column => {
    if (
      wholeColumnNames.includes(column.name) ||
      !isLargeColumn(table, column)
    ) {
      return selectWholeValue(column);
    }
    const name = quoteName(column.name);
    return parseColumnType(column.type).kind === 'binary'
      ? selectByteCount(name)
      : selectPrefix(name);
  });
  const expressions = selections.flatMap(selection => selection.expressions);
  // An invalid view lists no columns. Selecting from it returns the database's explanation.
  const selectList =
    expressions.length > 0 ? joinFragments(expressions, ', ') : sql`*`;

  return {
    projection: sql`${selectList} FROM ${quoteName(
      table.database,
      table.name,
    )}`,
    parseRow(values) {
      let end = 0;
      const fields = selections.map(selection => {
        const start = end;
        end += selection.expressions.length;
        return selection.parseValues(values.slice(start, end));
      });
      return {
        cells: fields.map(field => field.cell),
        exactTexts: fields.map(field => field.exactText),
      };
    },
  };
}
