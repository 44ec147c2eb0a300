import { parseSqlMode, type Dialect, type SqlOptions } from './sql-mode';

export type TokenKind =
  | 'whitespace'
  | 'comment'
  | 'string'
  | 'quotedIdentifier'
  | 'word'
  | 'variable'
  | 'number'
  | 'symbol'
  | 'smartPunctuation'
  | 'invisibleCharacter';

export interface Token {
  kind: TokenKind;
  text: string;
  /** Offsets in UTF-16 code units; `end` is exclusive. */
  start: number;
  end: number;
  /** The upper-case text of a word that the server may read as a keyword, otherwise "". */
  keyword: string;
  /** The count of enclosing parentheses. A parenthesis does not enclose itself. */
  depth: number;
  /** True for a string, quoted identifier or block comment without its closing delimiter. */
  isUnterminated: boolean;
}

interface Lexeme {
  kind: TokenKind;
  /** Undefined if the closing delimiter is missing. */
  end: number | undefined;
}

// The server reads the non-ASCII members of these two classes as letters of a name.
// They get their own token kinds so that `checkStatement` can refuse them.
const SMART_PUNCTUATION_CLASS =
  '\\u00ab\\u00bb\\u2010-\\u2015\\u2018-\\u201f\\u2026\\u2212';
const INVISIBLE_CLASS =
  '\\x00-\\x08\\x0e-\\x1f\\x7f-\\xa0\\xad\\u061c\\u1680\\u180e\\u2000-\\u200f\\u2028-\\u202f\\u205f-\\u206f\\u3000\\ufeff';
const ASCII_SEPARATOR_CLASS = '\\t-\\r -#%-/:-@[-^`{-~';
const WORD_CHARACTER = `[^${ASCII_SEPARATOR_CLASS}${SMART_PUNCTUATION_CLASS}${INVISIBLE_CLASS}]`;

const WHITESPACE = /[\t-\r ]+/y;
const WORD = new RegExp(`${WORD_CHARACTER}+`, 'y');
const ASCII_WORD = /^\w+$/;
const VARIABLE = new RegExp(`@@?(?:${WORD_CHARACTER}+|\\.+)*`, 'y');
// A decimal point or an exponent ends a number wherever its digits end: 1.5INTO is two tokens, 15INTO is one name.
const NUMBER = new RegExp(
  `(?:\\d+\\.\\d*|\\.\\d+)(?:[eE][+-]?\\d*)?|\\d+[eE][+-]?\\d+|(?:0x[\\da-fA-F]+|0b[01]+|\\d+)(?!${WORD_CHARACTER})`,
  'y',
);
// Two hyphens start a comment only before a space, a control character or the end of the text.
const LINE_COMMENT = /(?:#|--(?![!-~\u0080-\uffff]))[^\n]*/y;
const SMART_PUNCTUATION = new RegExp(`[${SMART_PUNCTUATION_CLASS}]`, 'y');
const INVISIBLE_CHARACTER = new RegExp(`[${INVISIBLE_CLASS}]`, 'y');

/** Splits `sql` as the server does, in linear time. The tokens' texts concatenate to `sql`. */
export function tokenizeSql(sql: string, options: SqlOptions = {}): Token[] {
  const dialect = parseSqlMode(options.sqlMode);
  const tokens: Token[] = [];
  let token: Token | undefined;
  for (let offset = 0; offset < sql.length; offset = token.end) {
    token = readToken(sql, offset, dialect, token);
    tokens.push(token);
  }
  return tokens;
}

/** Reads the token at `start`. `previous` is the token that ends there, if any. */
export function readToken(
  sql: string,
  start: number,
  dialect: Dialect,
  previous?: Token,
): Token {
  const lexeme =
    matchQualifiedName(sql, start, previous) ??
    matchDelimitedLexeme(sql, start, dialect) ??
    matchBareLexeme(sql, start);
  const end = lexeme.end ?? sql.length;
  const text = sql.slice(start, end);
  const canBeKeyword =
    lexeme.kind === 'word' &&
    previous?.text !== '.' &&
    !isNameSeparator(sql, end) &&
    ASCII_WORD.test(text);
  const openDepth = (previous?.depth ?? 0) + (previous?.text === '(' ? 1 : 0);
  return {
    kind: lexeme.kind,
    text,
    start,
    end,
    keyword: canBeKeyword ? text.toUpperCase() : '',
    depth: text === ')' ? openDepth - 1 : openDepth,
    isUnterminated: lexeme.end === undefined,
  };
}

/** In `orders.2024_total`, neither `.2024` nor `2024` is a number. */
function matchQualifiedName(
  sql: string,
  start: number,
  previous: Token | undefined,
): Lexeme | undefined {
  if (previous?.kind === 'word' && isNameSeparator(sql, start)) {
    return { kind: 'symbol', end: start + 1 };
  }
  return previous?.text === '.'
    ? matchPattern('word', WORD, sql, start)
    : undefined;
}

function isNameSeparator(sql: string, offset: number): boolean {
  return (
    sql[offset] === '.' &&
    matchPattern('word', WORD, sql, offset + 1) !== undefined
  );
}

/** Matches the lexemes that their first character identifies. */
function matchDelimitedLexeme(
  sql: string,
  start: number,
  dialect: Dialect,
): Lexeme | undefined {
  switch (sql[start]) {
    case ' ':
    case '\t':
    case '\n':
    case '\v':
    case '\f':
    case '\r':
      return matchPattern('whitespace', WHITESPACE, sql, start);
    case '(':
    case ')':
    case ',':
    case '=':
      return { kind: 'symbol', end: start + 1 };
    case "'":
      return matchQuoted('string', "'", sql, start, dialect);
    case '"': {
      const kind = dialect.hasAnsiQuotes ? 'quotedIdentifier' : 'string';
      return matchQuoted(kind, '"', sql, start, dialect);
    }
    case '`':
      return matchQuoted('quotedIdentifier', '`', sql, start, dialect);
    case '[':
      return dialect.hasBracketQuotes
        ? matchQuoted('quotedIdentifier', ']', sql, start, dialect)
        : undefined;
    case '#':
    case '-':
      return matchPattern('comment', LINE_COMMENT, sql, start);
    case '/':
      return sql[start + 1] === '*' ? matchBlockComment(sql, start) : undefined;
    case '@':
      return matchPattern('variable', VARIABLE, sql, start);
    case '\\':
      // MariaDB reads \N as NULL, whatever follows it.
      return { kind: 'symbol', end: start + (sql[start + 1] === 'N' ? 2 : 1) };
    default:
      return undefined;
  }
}

function matchBareLexeme(sql: string, start: number): Lexeme {
  const lexeme =
    matchPattern('number', NUMBER, sql, start) ??
    matchPattern('word', WORD, sql, start) ??
    matchPattern('smartPunctuation', SMART_PUNCTUATION, sql, start) ??
    matchPattern('invisibleCharacter', INVISIBLE_CHARACTER, sql, start);
  return lexeme ?? { kind: 'symbol', end: start + 1 };
}

function matchPattern(
  kind: TokenKind,
  stickyPattern: RegExp,
  sql: string,
  start: number,
): Lexeme | undefined {
  stickyPattern.lastIndex = start;
  return stickyPattern.test(sql)
    ? { kind, end: stickyPattern.lastIndex }
    : undefined;
}

function matchBlockComment(sql: string, start: number): Lexeme {
  const closeOffset = sql.indexOf('*/', start + 2);
  return {
    kind: 'comment',
    end: closeOffset === -1 ? undefined : closeOffset + 2,
  };
}

function matchQuoted(
  kind: 'string' | 'quotedIdentifier',
  closingQuote: string,
  sql: string,
  start: number,
  dialect: Dialect,
): Lexeme {
  const hasEscapes = kind === 'string' && dialect.hasBackslashEscapes;
  for (let offset = start + 1; offset < sql.length; offset++) {
    const character = sql[offset];
    if (character === closingQuote && sql[offset + 1] !== closingQuote) {
      return { kind, end: offset + 1 };
    }
    if (character === closingQuote || (hasEscapes && character === '\\')) {
      offset++;
    }
  }
  return { kind, end: undefined };
}
