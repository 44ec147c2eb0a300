import { isEqual } from 'es-toolkit';
import { AMBIGUOUS_KEYWORDS, KEYWORDS } from './keywords';
import { removeCodeFence } from './remove-code-fence';
import type { SqlOptions } from './sql-mode';
import { tokenizeSql } from './tokenize-sql';
import { getStatementTokens } from './tokens';

/** True if two statements differ only in white space, comments, keyword case or outer semicolons. */
export function isSameStatement(
  firstSql: string,
  secondSql: string,
  options: SqlOptions = {},
): boolean {
  return isEqual(
    normalizeStatement(firstSql, options),
    normalizeStatement(secondSql, options),
  );
}

function normalizeStatement(sql: string, options: SqlOptions): string[] {
  const tokens = getStatementTokens(tokenizeSql(removeCodeFence(sql), options));
  return tokens.map(({ keyword, text }) =>
    KEYWORDS.has(keyword) || AMBIGUOUS_KEYWORDS.has(keyword) ? keyword : text,
  );
}
