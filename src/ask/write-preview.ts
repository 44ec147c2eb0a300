import type { DatabaseSession } from '../database/database-session';
import type { QueryResult } from '../database/query';
import type { WritePreviewQueries } from '../sql/plan-write-preview';

export interface WritePreview {
  rowCount: number;
  /** Undefined if the statement does not determine which rows it changes. */
  firstRows?: QueryResult;
}

/** Counts and lists the rows that a write matches, in one round trip. */
export async function loadWritePreview(
  session: DatabaseSession,
  { countSql, rowsSql }: WritePreviewQueries,
  signal: AbortSignal,
): Promise<WritePreview> {
  const [countResult, firstRows] = await Promise.all([
    session.runUserRead(countSql, signal),
    rowsSql === undefined ? undefined : session.runUserRead(rowsSql, signal),
  ]);
  return { rowCount: Number(countResult.rows[0]?.[0]), firstRows };
}

/** Keeps the columns named in `columnNames`, in any case. Keeps every column if fewer than two would remain. */
export function pickColumns(
  result: QueryResult,
  columnNames: string[],
): QueryResult {
  const names = new Set(columnNames.map(name => name.toLowerCase()));
  const isPicked = result.columns.map(({ name }) =>
    names.has(name.toLowerCase()),
  );
  const columns = result.columns.filter((_, index) => isPicked[index]);
  if (columns.length < 2) {
    return result;
  }
  const rows = result.rows.map(row =>
    row.filter((_, index) => isPicked[index]),
  );
  return { ...result, columns, rows };
}
