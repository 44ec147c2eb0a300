import type { SqlOptions } from './sql-mode';
import { tokenizeSql, type Token } from './tokenize-sql';
import { getStatementTokens, readQualifiedName } from './tokens';

const SYNTAX_ERROR = / near '([^]*)' at line (\d+)$/;
const COLUMN_ERROR = /(?:Unknown column|Column) '(.+)' in '?(\w+)/;
const TABLE_ERROR = /Table '(.+)' doesn't exist|Unknown table '(.+)'/;
const FUNCTION_ERROR = /FUNCTION (.+) does not exist/;
/** MariaDB marks a truncated excerpt with dots. Both engines rewrite characters outside the Basic Multilingual Plane. */
const EXCERPT_ALTERATION = /\.\.\.$|\?|\\x[\dA-F]{2}/;

/** Returns the offset in `sql` that an English server error refers to, or undefined if it names none. */
export function findErrorOffset(
  sql: string,
  serverMessage: string,
  options: SqlOptions = {},
): number | undefined {
  const tokens = getStatementTokens(tokenizeSql(sql, options));
  const [, excerpt, lineNumber] = SYNTAX_ERROR.exec(serverMessage) ?? [];
  if (excerpt !== undefined) {
    return findExcerpt(sql, tokens, excerpt, Number(lineNumber));
  }
  const [, column, clause = ''] = COLUMN_ERROR.exec(serverMessage) ?? [];
  if (column !== undefined) {
    return findName(tokens, [column], clause.toUpperCase());
  }
  const tableMatch = TABLE_ERROR.exec(serverMessage);
  const name =
    tableMatch?.[1] ??
    tableMatch?.[2] ??
    FUNCTION_ERROR.exec(serverMessage)?.[1];
  if (name === undefined) {
    return undefined;
  }
  // The server adds the database to a name that the statement leaves unqualified.
  const unqualifiedName = name.slice(name.indexOf('.') + 1);
  return findName(
    tokens,
    [name, unqualifiedName],
    tableMatch ? 'FROM' : 'SELECT',
  );
}

/** Finds the longest match, since `excerpt` can be truncated or end in a LIMIT that `sql` lacks. */
function findExcerpt(
  sql: string,
  tokens: Token[],
  excerpt: string,
  lineNumber: number,
): number | undefined {
  const statementEnd = tokens.at(-1)?.end ?? 0;
  if (sql.endsWith(excerpt, statementEnd)) {
    return statementEnd - excerpt.length;
  }
  const [exactText = ''] = excerpt.split(EXCERPT_ALTERATION);
  const lineStart = sql.split('\n', lineNumber - 1).join('\n').length;
  let bestOffset: number | undefined;
  let bestLength = 0;
  for (const { start, text } of tokens) {
    let length = 0;
    while (
      length < exactText.length &&
      sql[start + length] === exactText[length]
    ) {
      length++;
    }
    const isBetter =
      length > bestLength ||
      (length === bestLength &&
        bestOffset !== undefined &&
        bestOffset < lineStart);
    if (isBetter && length >= Math.min(text.length, exactText.length)) {
      bestOffset = start;
      bestLength = length;
    }
  }
  return bestOffset;
}

/** Prefers a match after `clauseKeyword`: an alias can be valid in SELECT and unknown in WHERE. */
function findName(
  tokens: Token[],
  names: string[],
  clauseKeyword: string,
): number | undefined {
  const lowerCaseNames = names.map(name => name.toLowerCase());
  const matches = tokens.filter(
    (_, index) =>
      tokens[index - 1]?.text !== '.' &&
      lowerCaseNames.includes(
        readQualifiedName(tokens, index).parts.join('.').toLowerCase(),
      ),
  );
  const clauseStart =
    tokens.find(token => token.keyword === clauseKeyword)?.start ?? 0;
  return (matches.find(token => token.start > clauseStart) ?? matches[0])
    ?.start;
}
