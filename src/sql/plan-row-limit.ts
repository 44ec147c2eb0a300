import type { Token } from './tokenize-sql';
import { createWordSet, findClosingIndex, skipWithClause } from './tokens';

export const MAX_ROW_COUNT = 500;
/** Both engines reject queries nested more deeply. The bound keeps the unwrapping linear. */
const MAX_QUERY_DEPTH = 64;
const QUERY_KEYWORDS = createWordSet('SELECT TABLE VALUES WITH');

interface Insertion {
  offset: number;
  text: string;
}

/** Returns the text that limits a read's rows, or undefined if it has a limit or accepts none. */
export function planRowLimit(
  sql: string,
  statementTokens: Token[],
): Insertion | undefined {
  const [firstToken] = statementTokens;
  if (
    firstToken?.text !== '(' &&
    !QUERY_KEYWORDS.has(firstToken?.keyword ?? '')
  ) {
    return undefined;
  }
  const tokens = getOuterQueryTokens(statementTokens);
  const separator = sql.includes('\n') ? '\n' : ' ';
  let clause = `LIMIT ${MAX_ROW_COUNT}`;
  for (const [index, token] of tokens.entries()) {
    switch (token.keyword) {
      case 'LIMIT':
        // MariaDB's LIMIT ROWS EXAMINED has no row count.
        return tokens[index + 1]?.keyword === 'ROWS'
          ? { offset: token.end, text: ` ${MAX_ROW_COUNT}` }
          : undefined;
      case 'FETCH':
        return undefined;
      case 'OFFSET':
        if (/^ROWS?$/.test(tokens[index + 2]?.keyword ?? '')) {
          clause = `FETCH FIRST ${MAX_ROW_COUNT} ROWS ONLY`;
        }
        break;
      case 'PROCEDURE':
        return { offset: token.start, text: clause + separator };
    }
  }
  const lastToken = tokens.at(-1);
  // After two hyphens, the separator would turn the clause into a comment.
  return lastToken && lastToken.text !== '-'
    ? { offset: lastToken.end, text: separator + clause }
    : undefined;
}

/** Returns the tokens of the main query, without its WITH clause, enclosing parentheses and subqueries. */
function getOuterQueryTokens(tokens: Token[]): Token[] {
  let depth = 0;
  let firstIndex = skipWithClause(tokens, 0);
  let lastIndex = tokens.length - 1;
  while (
    depth < MAX_QUERY_DEPTH &&
    tokens[firstIndex]?.text === '(' &&
    findClosingIndex(tokens, firstIndex) === lastIndex
  ) {
    depth++;
    firstIndex = skipWithClause(tokens, firstIndex + 1);
    lastIndex--;
  }
  return tokens
    .slice(firstIndex, lastIndex + 1)
    .filter(token => token.depth === depth);
}
