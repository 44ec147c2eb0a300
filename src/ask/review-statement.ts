import { checkStatement, type StatementCheck } from '../sql/check-statement';
import { fixSmartPunctuation } from '../sql/fix-smart-punctuation';
import { isSameStatement } from '../sql/is-same-statement';
import type { SqlOptions } from '../sql/sql-mode';

/** Why a statement that `checkStatement` accepts may not run. */
type Restriction = 'readOnlyConnection' | 'uneditedDdl';

export type StatementReview = StatementCheck & {
  restriction?: Restriction;
  isRunnable: boolean;
};

interface ReviewOptions extends SqlOptions {
  /** Undefined for hand-written SQL. */
  modelSql?: string;
  isReadOnly: boolean;
}

/** Checks `sql`, then applies the rules that depend on the connection and on who wrote it. */
export function reviewStatement(
  sql: string,
  options: ReviewOptions,
): StatementReview {
  const check = checkStatement(sql, options);
  const restriction = findRestriction(check, options);
  const isRunnable = check.kind !== 'unsupported' && !restriction;
  return { ...check, restriction, isRunnable };
}

function findRestriction(
  { kind, sql }: StatementCheck,
  options: ReviewOptions,
): Restriction | undefined {
  if (options.isReadOnly && (kind === 'write' || kind === 'ddl')) {
    return 'readOnlyConnection';
  }
  if (kind !== 'ddl' || options.modelSql === undefined) {
    return undefined;
  }
  // The one-tap punctuation correction is not an edit.
  const modelSql = fixSmartPunctuation(options.modelSql, options);
  return isSameStatement(sql, modelSql, options) ? 'uneditedDdl' : undefined;
}
