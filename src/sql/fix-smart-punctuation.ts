import { parseSqlMode, type Dialect, type SqlOptions } from './sql-mode';
import { readToken, type Token } from './tokenize-sql';

/** Replaces the source from a token's start up to the offset `end`. */
interface Correction {
  text: string;
  end: number;
}

/** Drawn as a line break, although only a line feed ends a comment on the server. */
const HIDDEN_LINE_BREAK = /[\r\v\f\u0085\u2028\u2029]/;
const SINGLE_QUOTE = /['‘’‚‛]/;
const DOUBLE_QUOTE = /["“”„‟«»]/;
/** What follows an apostrophe: the rest of a word (O’Brien), or words and the closing quote (‘kids’ menu’). */
const TEXT_AFTER_APOSTROPHE = /[\p{L}\d]| [\p{L}\d ]*[\p{L}\d%.!?]’/uy;
/** Smart Punctuation turns the two hyphens of a comment into a long dash. */
const LONG_DASH_COMMENT = /[\u2014\u2015][ \t\u00a0](.*)/y;

/** An invisible character that matches none of these has no width, and is removed. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\u2014\u2015]/, '--'],
  [/[\u2010-\u2013\u2212]/, '-'],
  [/\u2026/, '...'],
  [HIDDEN_LINE_BREAK, '\n'],
  [/[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/, ' '],
];

/**
 * Restores the ASCII quotes, hyphens and spaces that a keyboard or word processor replaced.
 * Complete string literals, quoted identifiers and the text of comments are unchanged.
 */
export function fixSmartPunctuation(
  sql: string,
  options: SqlOptions = {},
): string {
  const dialect = parseSqlMode(options.sqlMode);
  let fixedSql = '';
  for (let offset = 0; offset < sql.length; ) {
    const token = readToken(sql, offset, dialect);
    const { text, end } = correctToken(sql, token, dialect) ?? token;
    fixedSql += text;
    offset = end;
  }
  return fixedSql;
}

/** True for a line comment that continues on what looks like the next line. */
export function hasHiddenLineBreak(token: Token): boolean {
  return (
    token.kind === 'comment' &&
    !token.text.startsWith('/*') &&
    HIDDEN_LINE_BREAK.test(token.text.trimEnd())
  );
}

/** True for an unterminated string such as `'paid’`. */
export function isClosedBySmartQuote(token: Token, dialect: Dialect): boolean {
  return correctQuotedText(token.text, 0, dialect) !== undefined;
}

function correctToken(
  sql: string,
  token: Token,
  dialect: Dialect,
): Correction | undefined {
  if (hasHiddenLineBreak(token)) {
    const lineLength = token.text.search(HIDDEN_LINE_BREAK);
    return {
      text: `${token.text.slice(0, lineLength)}\n`,
      end: token.start + lineLength + 1,
    };
  }
  if (
    token.kind === 'smartPunctuation' ||
    token.kind === 'invisibleCharacter'
  ) {
    return correctCharacter(sql, token, dialect);
  }
  return token.isUnterminated
    ? correctQuotedText(sql, token.start, dialect)
    : undefined;
}

function correctCharacter(
  sql: string,
  { text, start, end }: Token,
  dialect: Dialect,
): Correction {
  const quote = straightenQuote(text);
  if (quote !== text) {
    // Without a closing quote, the rest of the text is inside the string.
    return (
      correctQuotedText(sql, start, dialect) ?? {
        text: quote + sql.slice(end),
        end: sql.length,
      }
    );
  }
  const entry = REPLACEMENTS.find(([pattern]) => pattern.test(text));
  return correctComment(sql, start) ?? { text: entry?.[1] ?? '', end };
}

function correctComment(sql: string, start: number): Correction | undefined {
  LONG_DASH_COMMENT.lastIndex = start;
  const match = LONG_DASH_COMMENT.exec(sql);
  return match
    ? { text: `-- ${match[1]}`, end: LONG_DASH_COMMENT.lastIndex }
    : undefined;
}

/** Rewrites the quoted text at `start` with straight quotes. Undefined if no quote opens or closes it. */
function correctQuotedText(
  sql: string,
  start: number,
  dialect: Dialect,
): Correction | undefined {
  const quote = straightenQuote(sql.charAt(start));
  if (quote !== "'" && quote !== '"') {
    return undefined;
  }
  let text = quote;
  for (let offset = start + 1; offset < sql.length; offset++) {
    const character = straightenQuote(sql.charAt(offset));
    const nextCharacter = straightenQuote(sql.charAt(offset + 1));
    const isEscape =
      (character === '\\' && dialect.hasBackslashEscapes) ||
      (character === quote && nextCharacter === quote);
    if (isEscape) {
      text += character + nextCharacter;
      offset++;
    } else if (character !== quote) {
      text += character;
    } else if (quote === "'" && isApostrophe(sql, offset)) {
      text += "''";
    } else {
      return { text: text + quote, end: offset + 1 };
    }
  }
  return undefined;
}

function straightenQuote(character: string): string {
  return character.replace(SINGLE_QUOTE, "'").replace(DOUBLE_QUOTE, '"');
}

function isApostrophe(sql: string, offset: number): boolean {
  TEXT_AFTER_APOSTROPHE.lastIndex = offset + 1;
  return TEXT_AFTER_APOSTROPHE.test(sql);
}
