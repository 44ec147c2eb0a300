import { checkStatement } from './check-statement';
import { isRepeatable } from './is-repeatable';
import {
  findTarget,
  parseDelete,
  parseInsert,
  parseUpdate,
  splitTableReference,
  type TableName,
  type WriteClauses,
} from './parse-write';
import type { SqlOptions } from './sql-mode';
import type { WriteVerb } from './statement-kind';
import { tokenizeSql, type Token } from './tokenize-sql';
import { isCodeToken, skipWithClause } from './tokens';

const DEFAULT_PREVIEW_ROW_COUNT = 5;

interface WritePreviewOptions extends SqlOptions {
  /** The most rows that `rowsSql` returns. */
  maxRowCount?: number;
}

export interface WritePreviewQueries {
  /** Returns one cell: the count of rows that the write matches, without cascades and triggers. */
  countSql: string;
  /** Undefined for LIMIT without ORDER BY, where the server may choose any of the rows. */
  rowsSql?: string;
}

export interface WritePlan {
  verb: WriteVerb;
  /** Undefined if several tables are modified, or the text does not say which one. */
  target?: TableName;
  /** True for an UPDATE or DELETE without a WHERE clause of its own. */
  isWhereMissing: boolean;
  /** The columns that change in existing rows. */
  assignedColumns: string[];
  /** Undefined unless a SELECT can count exactly the rows that the write matches. */
  preview?: WritePreviewQueries;
}

/** Describes a write for its confirmation. Returns undefined unless `checkStatement` accepts `sql` as a write. */
export function planWritePreview(
  sql: string,
  options: WritePreviewOptions = {},
): WritePlan | undefined {
  const check = checkStatement(sql, options);
  if (check.kind !== 'write') {
    return undefined;
  }
  const { verb } = check;
  const tokens = tokenizeSql(check.sql, options).filter(isCodeToken);
  const withClause = tokens.slice(0, skipWithClause(tokens, 0));
  const body = tokens.slice(withClause.length);
  if (verb === 'INSERT' || verb === 'REPLACE') {
    return { verb, isWhereMissing: false, ...parseInsert(body) };
  }
  const clauses = verb === 'UPDATE' ? parseUpdate(body) : parseDelete(body);
  const target = findTarget(clauses);
  // A colon occurs only in the := operator.
  const assignsVariable = tokens.some(token => token.text === ':');
  const isExact =
    target !== undefined &&
    !assignsVariable &&
    isRepeatable(withClause) &&
    canPreviewClauses(clauses);
  const { maxRowCount = DEFAULT_PREVIEW_ROW_COUNT } = options;
  const queries = isExact
    ? buildQueries(check.sql, withClause, clauses, maxRowCount)
    : undefined;
  return {
    verb,
    target,
    isWhereMissing: clauses.where === undefined,
    assignedColumns: clauses.assignedColumns,
    preview: queries && areReads(queries, options) ? queries : undefined,
  };
}

/** The queries run without confirmation, and a malformed write can hold a clause that is valid in a SELECT. */
function areReads(
  { countSql, rowsSql }: WritePreviewQueries,
  options: SqlOptions,
): boolean {
  // `rowsSql` has every copied clause of `countSql`.
  return checkStatement(rowsSql ?? countSql, options).kind === 'read';
}

function canPreviewClauses({
  tableReferences,
  where = [],
  order = [],
  limit,
}: WriteClauses): boolean {
  // MariaDB's FOR PORTION OF adds a period condition that a SELECT cannot express.
  const hasPeriod = tableReferences
    .flat()
    .some(token => token.keyword === 'OF');
  const hasPlainLimit =
    limit === undefined ||
    /^\d+$/.test(limit.map(token => token.text).join(' '));
  return (
    tableReferences.length === 1 &&
    !hasPeriod &&
    hasPlainLimit &&
    isRepeatable(where) &&
    isRepeatable(order)
  );
}

/** Copies each clause from `sql` by offset, so that the server reads the same expressions. */
function buildQueries(
  sql: string,
  withClause: Token[],
  { tableReferences, where, order, limit }: WriteClauses,
  maxRowCount: number,
): WritePreviewQueries {
  const getText = (tokens: Token[]): string =>
    sql.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
  const { name, partition, rest } = splitTableReference(tableReferences.flat());
  const prefix = getText(withClause);
  const source = joinClauses(
    'FROM',
    getText(name),
    getText(partition),
    getText(rest),
    where && `WHERE ${getText(where)}`,
  );
  const countSource = limit
    ? `FROM (SELECT 1 ${source} LIMIT ${getText(limit)}) AS matching_rows`
    : source;
  const countSql = joinClauses(prefix, 'SELECT COUNT(*)', countSource);
  if (limit && !order) {
    return { countSql };
  }
  const rowCount = Math.min(
    maxRowCount,
    limit ? Number(getText(limit)) : Infinity,
  );
  const rowsSql = joinClauses(
    prefix,
    'SELECT *',
    source,
    order && `ORDER ${getText(order)}`,
    `LIMIT ${rowCount}`,
  );
  return { countSql, rowsSql };
}

function joinClauses(...clauses: (string | undefined)[]): string {
  return clauses.filter(Boolean).join(' ');
}
