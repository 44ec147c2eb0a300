import { KEYWORDS } from './keywords';
import type { SqlOptions } from './sql-mode';
import { tokenizeSql, type Token } from './tokenize-sql';
import { createWordSet, isCodeToken } from './tokens';

export type HighlightStyle =
  | 'keyword'
  | 'function'
  | 'string'
  | 'number'
  | 'comment'
  | 'plain';

export interface HighlightSpan {
  text: string;
  style: HighlightStyle;
}

const KEYWORD_FUNCTIONS = createWordSet(
  'DATABASE IF INSERT LEFT MOD REPEAT REPLACE RIGHT TRUNCATE',
);
/** After one of these, `name(` starts a column list and not a function call. */
const KEYWORDS_BEFORE_NAME = createWordSet(
  'EXISTS INDEX INSERT INTO KEY RECURSIVE REFERENCES TABLE VIEW WITH',
);
/** Keywords after an amount, as in INTERVAL 3 DAY, and column names elsewhere. */
const INTERVAL_UNITS = createWordSet(
  'SECOND MINUTE HOUR DAY WEEK MONTH QUARTER YEAR',
);

/** Splits `sql` into spans whose texts concatenate to `sql`. Adjacent spans differ in style. */
export function highlightSql(
  sql: string,
  options: SqlOptions = {},
): HighlightSpan[] {
  const spans: HighlightSpan[] = [];
  let previousCodeToken: Token | undefined;
  for (const token of tokenizeSql(sql, options)) {
    const style = getStyle(token, previousCodeToken, sql[token.end] === '(');
    const lastSpan = spans.at(-1);
    if (lastSpan?.style === style) {
      lastSpan.text += token.text;
    } else {
      spans.push({ text: token.text, style });
    }
    if (isCodeToken(token)) {
      previousCodeToken = token;
    }
  }
  return spans;
}

function getStyle(
  { kind, keyword }: Token,
  previous: Token | undefined,
  isBeforeParenthesis: boolean,
): HighlightStyle {
  if (kind === 'string' || kind === 'number' || kind === 'comment') {
    return kind;
  }
  if (KEYWORDS.has(keyword)) {
    return isBeforeParenthesis && KEYWORD_FUNCTIONS.has(keyword)
      ? 'function'
      : 'keyword';
  }
  if (kind === 'word' && isBeforeParenthesis) {
    return KEYWORDS_BEFORE_NAME.has(previous?.keyword ?? '')
      ? 'plain'
      : 'function';
  }
  return INTERVAL_UNITS.has(keyword) && previous?.kind === 'number'
    ? 'keyword'
    : 'plain';
}
