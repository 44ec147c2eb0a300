import { hexToBytes } from '@noble/hashes/utils.js';
import type { Column, Table } from '../database/schema';
import { isTextualType, parseColumnType } from './column-type';
import { getColumn } from './qualified-table';
import {
  bindParameter,
  joinFragments,
  quoteName,
  sql,
  type SqlFragment,
} from './sql-fragment';
import type { RowKey, StoredValue } from './table-row';

export const COMPARISONS = {
  equal: sql`=`,
  notEqual: sql`<>`,
  less: sql`<`,
  lessOrEqual: sql`<=`,
  greater: sql`>`,
  greaterOrEqual: sql`>=`,
};

export type Comparison = keyof typeof COMPARISONS;
type KeyComparison = 'equal' | 'less' | 'greater';

function bindDecimal(text: string): SqlFragment {
  const scale = text.split('.')[1]?.length ?? 0;
  return sql`CAST(${bindParameter(text)} AS DECIMAL(65, ${scale}))`;
}

/** Binds `text` as the column's type. The database would compare a plain string with a number as a DOUBLE. */
export function bindValue(column: Column, text: string): SqlFragment {
  switch (parseColumnType(column.type).kind) {
    case 'integer':
    case 'decimal':
      return bindDecimal(text);
    case 'bit':
    case 'year':
      // MySQL reads the parameter of a direct cast to UNSIGNED as signed.
      return sql`CAST(${bindDecimal(text)} AS UNSIGNED)`;
    case 'float':
    case 'double':
      return sql`(${bindParameter(text)} + 0e0)`;
    case 'json':
      return sql`CAST(${bindParameter(text)} AS JSON)`;
    case 'binary':
      return bindParameter(hexToBytes(text.slice('0x'.length)));
    default:
      return bindParameter(text);
  }
}

/**
 * A local time occurs twice when daylight saving ends, so this compares Unix times.
 * The bounds on the column itself let the database use an index.
 */
function compareTimestamp(
  name: SqlFragment,
  comparison: KeyComparison,
  unixTime: string,
): SqlFragment {
  const seconds = bindDecimal(unixTime);
  const conditions = [
    sql`COALESCE(UNIX_TIMESTAMP(${name}), 0) ${COMPARISONS[comparison]} ${seconds}`,
  ];
  if (comparison !== 'less') {
    conditions.push(sql`${name} > FROM_UNIXTIME(${seconds}) - INTERVAL 3 HOUR`);
  }
  if (comparison !== 'greater') {
    conditions.push(sql`${name} < FROM_UNIXTIME(${seconds}) + INTERVAL 3 HOUR`);
  }
  return joinFragments(conditions, ' AND ');
}

/** Compares in the order that ORDER BY uses. */
function compareStoredValue(
  column: Column,
  comparison: KeyComparison,
  { text, exactText }: StoredValue,
): SqlFragment {
  const name = quoteName(column.name);
  const operator = COMPARISONS[comparison];
  const { kind } = parseColumnType(column.type);
  if (exactText && kind === 'timestamp') {
    return compareTimestamp(name, comparison, exactText);
  }
  if (exactText && (kind === 'enum' || kind === 'set')) {
    return comparison === 'equal'
      ? sql`${name} = ${bindParameter(text)}`
      : sql`CAST(${name} AS UNSIGNED) ${operator} ${bindDecimal(exactText)}`;
  }
  return sql`${name} ${operator} ${bindValue(column, exactText ?? text)}`;
}

function compareKeyPart(
  table: Table,
  comparison: KeyComparison,
  value: StoredValue,
): SqlFragment {
  return compareStoredValue(
    getColumn(table, value.columnName),
    comparison,
    value,
  );
}

export function matchKey(table: Table, key: RowKey): SqlFragment {
  if (key.length === 0) {
    throw new Error('matchKey needs a key with at least one column');
  }
  return joinFragments(
    key.map(value => compareKeyPart(table, 'equal', value)),
    ' AND ',
  );
}

/** Matches the rows before or after `key`. MariaDB uses no index for the shorter `(a, b) > (?, ?)`. */
export function compareKey(
  table: Table,
  comparison: 'less' | 'greater',
  key: RowKey,
): SqlFragment {
  const alternatives = key.map((value, index) => {
    const condition = compareKeyPart(table, comparison, value);
    return index === 0
      ? condition
      : sql`${matchKey(table, key.slice(0, index))} AND ${condition}`;
  });
  return joinFragments(alternatives, ' OR ');
}

/** Matches only the identical value. Text is compared as bytes, since collations ignore case and trailing spaces. */
export function matchUnchangedValue(
  column: Column,
  value: StoredValue | null,
): SqlFragment {
  const name = quoteName(column.name);
  if (value === null) {
    return sql`${name} <=> NULL`;
  }
  return isTextualType(column.type)
    ? sql`CAST(CONVERT(${name} USING utf8mb4) AS BINARY) = CAST(${bindParameter(
        value.text,
      )} AS BINARY)`
    : compareStoredValue(column, 'equal', value);
}
