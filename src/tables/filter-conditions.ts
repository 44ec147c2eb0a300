import { uniq } from 'es-toolkit';
import type { Column, Table } from '../database/schema';
import { isTextualType, parseColumnType } from './column-type';
import { getColumn } from './qualified-table';
import type { RowCriteria, RowFilter } from './row-filter';
import {
  bindParameter,
  joinFragments,
  quoteName,
  sql,
  type SqlFragment,
} from './sql-fragment';
import { straightenQuotes } from './straighten-quotes';
import {
  bindValue,
  COMPARISONS,
  matchKey,
  type Comparison,
} from './value-conditions';

/** Matches `text` as typed and with straight quotes. "!" escapes, because a backslash depends on `sql_mode`. */
function matchPattern(
  expression: SqlFragment,
  prefix: '' | '%',
  text: string,
): SqlFragment {
  const conditions = uniq([text, straightenQuotes(text)]).map(variant => {
    const pattern = `${prefix}${variant.replace(/[%_!]/g, '!$&')}%`;
    return sql`${expression} LIKE ${bindParameter(pattern)} ESCAPE '!'`;
  });
  return joinFragments(conditions, ' OR ');
}

/** Ignores case and accents whatever the column's collation, and tells emoji apart on both engines. */
function matchSubstring(column: Column, text: string): SqlFragment {
  const name = quoteName(column.name);
  return matchPattern(
    sql`CONVERT(${name} USING utf8mb4) COLLATE utf8mb4_unicode_520_ci`,
    '%',
    text,
  );
}

/** Compares with a `value` that stands for a range of stored values, which `isEqual` matches. */
function compareRange(
  name: SqlFragment,
  comparison: Comparison,
  value: SqlFragment,
  isEqual: SqlFragment,
): SqlFragment {
  switch (comparison) {
    case 'equal':
      return isEqual;
    case 'notEqual':
      return sql`NOT (${isEqual})`;
    case 'less':
    case 'greater':
      return sql`${name} ${COMPARISONS[comparison]} ${value} AND NOT (${isEqual})`;
    default:
      return sql`${name} ${COMPARISONS[comparison]} ${value} OR ${isEqual}`;
  }
}

function compareValue(
  column: Column,
  comparison: Comparison,
  text: string,
): SqlFragment {
  const { kind, size } = parseColumnType(column.type);
  const name = quoteName(column.name);
  const value = bindValue(column, text);
  if (kind === 'float') {
    // A FLOAT equals both the number that it is displayed as and the number that was stored in it.
    const storedValue = bindValue(column, String(Math.fround(Number(text))));
    return compareRange(
      name,
      comparison,
      value,
      sql`CONCAT(${name}) + 0e0 = ${value} OR ${name} = ${storedValue}`,
    );
  }
  if ((kind === 'datetime' || kind === 'timestamp') && !text.includes(' ')) {
    const endOfDay = bindParameter(
      `${text} 23:59:59.${'9'.repeat(size ?? 0) || '0'}`,
    );
    return compareRange(
      name,
      comparison,
      value,
      sql`${name} BETWEEN ${value} AND ${endOfDay}`,
    );
  }
  return sql`${name} ${COMPARISONS[comparison]} ${value}`;
}

function buildFilterCondition(
  column: Column,
  { operator, text }: RowFilter,
): SqlFragment {
  const name = quoteName(column.name);
  switch (operator) {
    case 'isNull':
      return sql`${name} IS NULL`;
    case 'isNotNull':
      return sql`${name} IS NOT NULL`;
    case 'startsWith':
      return matchPattern(name, '', text);
    case 'contains':
      return parseColumnType(column.type).kind === 'set'
        ? sql`FIND_IN_SET(${bindParameter(text)}, ${name}) > 0`
        : matchSubstring(column, text);
    default:
      return compareValue(column, operator, text);
  }
}

export function listSearchColumns(table: Table): Column[] {
  return table.columns.filter(column => isTextualType(column.type));
}

export function buildCriteriaConditions(
  table: Table,
  { filters, search, key }: RowCriteria,
): SqlFragment[] {
  const conditions = filters.map(filter =>
    buildFilterCondition(getColumn(table, filter.columnName), filter),
  );
  if (key) {
    conditions.push(matchKey(table, key));
  }
  if (search.trim() !== '') {
    const matches = listSearchColumns(table).map(column =>
      matchSubstring(column, search.trim()),
    );
    conditions.push(
      matches.length > 0 ? joinFragments(matches, ' OR ') : sql`FALSE`,
    );
  }
  return conditions;
}
