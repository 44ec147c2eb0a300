import { classifyStatement, hasMultipleStatements } from './classify-statement';
import { findClauseRefusal, findLexicalRefusal } from './find-refusal';
import { planRowLimit } from './plan-row-limit';
import { removeCodeFence } from './remove-code-fence';
import { parseSqlMode, type Dialect, type SqlOptions } from './sql-mode';
import type { StatementKind } from './statement-kind';
import { tokenizeSql, type Token } from './tokenize-sql';
import { getStatementTokens } from './tokens';

export type StatementCheck = StatementKind & {
  /** The text to run: the input without a Markdown fence or outer semicolons, and with any added LIMIT. */
  sql: string;
  isLimitAdded: boolean;
};

/**
 * Decides whether one statement is a read, a write or DDL, and refuses everything else.
 * A read can still call a stored function that writes, so it must run in a read-only session.
 */
export function checkStatement(
  sql: string,
  options: SqlOptions = {},
): StatementCheck {
  const source = removeCodeFence(sql);
  const allTokens = tokenizeSql(source, options);
  const tokens = getStatementTokens(allTokens);
  const statement = checkTokens(
    allTokens,
    tokens,
    parseSqlMode(options.sqlMode),
  );
  if (statement.kind === 'unsupported') {
    return { sql: source, isLimitAdded: false, ...statement };
  }
  const { start, end } = findStatementRange(allTokens, tokens);
  const limit =
    statement.kind === 'read' ? planRowLimit(source, tokens) : undefined;
  const checkedSql = limit
    ? source.slice(start, limit.offset) +
      limit.text +
      source.slice(limit.offset, end)
    : source.slice(start, end);
  return {
    sql: checkedSql.trim(),
    isLimitAdded: limit !== undefined,
    ...statement,
  };
}

function checkTokens(
  allTokens: Token[],
  tokens: Token[],
  dialect: Dialect,
): StatementKind {
  const lexicalReason = findLexicalRefusal(allTokens, dialect);
  if (lexicalReason || tokens.length === 0) {
    return { kind: 'unsupported', reason: lexicalReason ?? 'empty' };
  }
  const statement = classifyStatement(tokens);
  if (statement.kind === 'unsupported') {
    return statement;
  }
  const reason = hasMultipleStatements(tokens)
    ? 'multipleStatements'
    : findClauseRefusal(tokens, statement.kind === 'read', dialect);
  return reason ? { kind: 'unsupported', reason } : statement;
}

/** Returns the offsets between the outer semicolons, so that the statement keeps its comments. */
function findStatementRange(
  allTokens: Token[],
  tokens: Token[],
): { start: number | undefined; end: number | undefined } {
  const codeStart = tokens[0]?.start ?? 0;
  const codeEnd = tokens.at(-1)?.end ?? 0;
  const semicolons = allTokens.filter(token => token.text === ';');
  return {
    start: semicolons.filter(token => token.end <= codeStart).at(-1)?.end,
    end: semicolons.find(token => token.start >= codeEnd)?.start,
  };
}
