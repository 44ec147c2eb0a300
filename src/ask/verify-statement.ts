import type { DatabaseSession } from '../database/database-session';
import { hasErrorCode } from '../database/session-errors';
import type { StatementCheck } from '../sql/check-statement';
import { planWritePreview } from '../sql/plan-write-preview';
import type { SqlOptions } from '../sql/sql-mode';
import { tokenizeSql, type Token } from '../sql/tokenize-sql';
import { getIdentifierName, isCodeToken } from '../sql/tokens';

/** What the database has confirmed. `names` covers the syntax, tables and columns. */
export type Verification = 'names' | 'syntax' | 'none';

/** Errors about PREPARE itself, which say nothing about the statement. */
const PREPARE_UNAVAILABLE_NUMBERS = [
  1047, // ER_UNKNOWN_COM_ERROR
  1295, // ER_UNSUPPORTED_PS
  1461, // ER_MAX_PREPARED_STMT_COUNT_REACHED
];

/** Prepares an accepted statement without executing it. Rejects with the database's error. */
export async function verifyStatement(
  session: DatabaseSession,
  check: StatementCheck,
): Promise<Verification> {
  try {
    await session.verifyStatement(
      check.sql,
      check.kind === 'read' ? 'read' : 'write',
    );
  } catch (error) {
    if (
      hasErrorCode(error, 'serverError') &&
      PREPARE_UNAVAILABLE_NUMBERS.includes(error.details.errorNumber ?? 0)
    ) {
      return 'none';
    }
    throw error;
  }
  const tokens = tokenizeSql(check.sql, session.server).filter(isCodeToken);
  // A parameter marker is valid in PREPARE, and a syntax error on execution.
  if (tokens.some(token => token.text === '?')) {
    return 'none';
  }
  return doesPrepareResolveNames(check, tokens, session.server) &&
    !hasUnusedCte(tokens)
    ? 'names'
    : 'syntax';
}

/** MySQL does not resolve the names in a common table expression that nothing refers to. */
function hasUnusedCte(tokens: Token[]): boolean {
  const texts = tokens.map(token =>
    (getIdentifierName(token) ?? token.text).toLowerCase(),
  );
  return tokens.some((token, index) => {
    if (token.keyword !== 'AS' || texts[index + 1] !== '(') {
      return false;
    }
    const hasColumnList = texts[index - 1] === ')';
    const nameEnd = hasColumnList ? texts.lastIndexOf('(', index) : index;
    return texts.filter(text => text === texts[nameEnd - 1]).length === 1;
  });
}

/**
 * Both engines resolve the names in SHOW, DESCRIBE and DDL only on execution. MariaDB does the same for
 * the columns of INSERT ... SELECT, the values of a multi-table UPDATE and the ORDER BY of a DELETE.
 */
function doesPrepareResolveNames(
  check: StatementCheck,
  tokens: Token[],
  options: SqlOptions,
): boolean {
  const keywords = tokens.flatMap(token => token.keyword || []);
  if (check.kind !== 'write') {
    return keywords[0] === 'SELECT' || keywords[0] === 'WITH';
  }
  switch (check.verb) {
    case 'UPDATE':
      return planWritePreview(check.sql, options)?.preview !== undefined;
    case 'DELETE':
      return !keywords.includes('ORDER');
    default:
      return !keywords.includes('SELECT');
  }
}
