import type { SqlOptions } from './sql-mode';
import { tokenizeSql } from './tokenize-sql';
import { getIdentifierName } from './tokens';

/** Returns every word and quoted identifier of `sql` outside strings and comments, unquoted and in lower case. */
export function listIdentifiers(
  sql: string,
  options: SqlOptions = {},
): string[] {
  return tokenizeSql(sql, options).flatMap(
    token => getIdentifierName(token)?.toLowerCase() ?? [],
  );
}
