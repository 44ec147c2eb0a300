import type { ServerVersion } from './db-driver';
import type { SchemaRow } from './schema-query';

const NUMERIC_TYPE =
  /^((tiny|small|medium|big)?int|decimal|float|double|bit|year)\b/;

/**
 * Returns a column's default as SQL text. MariaDB reports that already;
 * MySQL reports a string without its quotes and an expression with its quotes escaped.
 */
export function formatColumnDefault(
  { default: value, type, extra }: SchemaRow<'columns'>,
  engine: ServerVersion['engine'],
): string | null {
  if (value === null) {
    return null;
  }
  if (engine === 'mariadb') {
    return value === 'NULL' ? null : value;
  }
  if (extra?.includes('DEFAULT_GENERATED')) {
    return value.replace(/\\(['\\])/g, '$1');
  }
  const isSqlText =
    NUMERIC_TYPE.test(type) ||
    (/^(var)?binary/.test(type) && value.startsWith('0x')) ||
    (/^(datetime|timestamp)/.test(type) &&
      value.startsWith('CURRENT_TIMESTAMP'));
  return isSqlText ? value : `'${value.replace(/['\\]/g, '$&$&')}'`;
}
