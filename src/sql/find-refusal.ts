import {
  hasHiddenLineBreak,
  isClosedBySmartQuote,
} from './fix-smart-punctuation';
import type { Dialect } from './sql-mode';
import type { RefusalReason } from './statement-kind';
import type { Token } from './tokenize-sql';
import {
  createWordSet,
  getFunctionName,
  getIdentifierName,
  isExecutableComment,
} from './tokens';

const SETTING_HINT = /\b(?:SET_VAR|MAX_EXECUTION_TIME|RESOURCE_GROUP)\b/i;
/** MySQL discards a number such as `1.e` and reads the character after it as an operator. */
const EMPTY_EXPONENT = /\.\d*e[+-]?$/i;
const LOCK_FUNCTIONS = createWordSet(`
  GET_LOCK RELEASE_ALL_LOCKS RELEASE_LOCK SERVICE_GET_READ_LOCKS
  SERVICE_GET_WRITE_LOCKS`);
/** Reserved words, so none can be an unquoted name. */
const MODIFYING_VERBS = createWordSet('ALTER CREATE DELETE DROP RENAME UPDATE');

/** Finds text that is incomplete, or that the server reads differently from a person. Takes every token. */
export function findLexicalRefusal(
  tokens: Token[],
  dialect: Dialect,
): RefusalReason | undefined {
  for (const token of tokens) {
    const reason = getTokenRefusal(token, dialect);
    if (reason) {
      return reason;
    }
  }
  const lastToken = tokens.at(-1);
  const isUnclosed =
    lastToken && (lastToken.depth > 0 || lastToken.text === '(');
  return isUnclosed || tokens.some(token => token.depth < 0)
    ? 'unbalancedParentheses'
    : undefined;
}

function getTokenRefusal(
  token: Token,
  dialect: Dialect,
): RefusalReason | undefined {
  if (
    token.kind === 'smartPunctuation' ||
    token.kind === 'invisibleCharacter'
  ) {
    return token.kind;
  }
  if (token.kind === 'comment') {
    return getCommentRefusal(token);
  }
  if (token.kind === 'number' && EMPTY_EXPONENT.test(token.text)) {
    return 'unknownStatement';
  }
  if (!token.isUnterminated) {
    return undefined;
  }
  return isClosedBySmartQuote(token, dialect)
    ? 'smartPunctuation'
    : 'unterminatedQuote';
}

function getCommentRefusal(token: Token): RefusalReason | undefined {
  if (isExecutableComment(token)) {
    return 'executableComment';
  }
  if (token.isUnterminated) {
    return 'unterminatedComment';
  }
  if (token.text.startsWith('/*+') && SETTING_HINT.test(token.text)) {
    return 'settingHint';
  }
  return hasHiddenLineBreak(token) ? 'invisibleCharacter' : undefined;
}

/** Finds a clause or function with an effect that the statement's verb does not announce. Takes code tokens. */
export function findClauseRefusal(
  tokens: Token[],
  isRead: boolean,
  dialect: Dialect,
): RefusalReason | undefined {
  for (let index = 0; index < tokens.length; index++) {
    const reason =
      getServerAccessRefusal(tokens, index) ??
      (isRead ? getReadRefusal(tokens, index, dialect) : undefined);
    if (reason) {
      return reason;
    }
  }
  return undefined;
}

function getServerAccessRefusal(
  tokens: Token[],
  index: number,
): RefusalReason | undefined {
  const keyword = tokens[index]?.keyword;
  const next = tokens[index + 1];
  const functionName = getFunctionName(tokens, index);
  if (
    functionName === 'LOAD_FILE' ||
    (keyword === 'INTO' && next?.keyword === 'OUTFILE') ||
    (keyword === 'INTO' &&
      next?.keyword === 'DUMPFILE' &&
      tokens[index + 2]?.kind === 'string')
  ) {
    return 'fileAccess';
  }
  if (functionName && LOCK_FUNCTIONS.has(functionName)) {
    return 'lock';
  }
  // CREATE FUNCTION ... SONAME loads a shared library into the server.
  return keyword === 'SONAME' &&
    next?.kind === 'string' &&
    tokens[0]?.keyword === 'CREATE'
    ? 'administration'
    : undefined;
}

function getReadRefusal(
  tokens: Token[],
  index: number,
  dialect: Dialect,
): RefusalReason | undefined {
  const keyword = tokens[index]?.keyword;
  const nextKeyword = tokens[index + 1]?.keyword;
  if (keyword === 'INTO') {
    return 'sessionState';
  }
  if (
    (keyword === 'FOR' &&
      (nextKeyword === 'UPDATE' || nextKeyword === 'SHARE')) ||
    (keyword === 'LOCK' && nextKeyword === 'IN')
  ) {
    return 'lock';
  }
  if (isSequenceChange(tokens, index, dialect)) {
    return 'sequenceChange';
  }
  return isModifyingVerb(tokens, index) ? 'nestedWrite' : undefined;
}

function isModifyingVerb(tokens: Token[], index: number): boolean {
  const keyword = tokens[index]?.keyword ?? '';
  if (keyword === 'INSERT' || keyword === 'REPLACE') {
    // Both are also string functions.
    return tokens[index + 1]?.text !== '(';
  }
  return MODIFYING_VERBS.has(keyword) && tokens[index - 1]?.keyword !== 'SHOW';
}

/** True if the expression at `index` advances or sets a MariaDB sequence. */
function isSequenceChange(
  tokens: Token[],
  index: number,
  dialect: Dialect,
): boolean {
  const functionName = getFunctionName(tokens, index);
  return (
    functionName === 'NEXTVAL' ||
    functionName === 'SETVAL' ||
    (tokens[index]?.keyword === 'NEXT' &&
      tokens[index + 1]?.keyword === 'VALUE' &&
      tokens[index + 2]?.keyword === 'FOR') ||
    (dialect.hasOracleSequences &&
      tokens[index]?.text === '.' &&
      getIdentifierName(tokens[index + 1])?.toUpperCase() === 'NEXTVAL')
  );
}
