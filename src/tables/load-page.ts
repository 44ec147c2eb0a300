import { uniq } from 'es-toolkit';
import type { DatabaseSession } from '../database/database-session';
import { buildCriteriaConditions } from './filter-conditions';
import { loadReadableTable } from './load-readable-table';
import {
  FIRST_PAGE,
  getAdjacentPosition,
  getPageRange,
  type PageCursor,
  type PagePosition,
  type PageRange,
} from './page-position';
import type { QualifiedTable } from './qualified-table';
import { explainFilterError, isSelectDenied } from './database-errors';
import { NO_CRITERIA, type RowCriteria } from './row-filter';
import { buildRowSelection, isLargeColumn } from './row-selection';
import {
  buildWhere,
  joinFragments,
  quoteName,
  sql,
  type SqlFragment,
} from './sql-fragment';
import { getPrimaryKey, type TableRow } from './table-row';
import { compareKey } from './value-conditions';

/** MySQL sorts whole JSON and text values, and fails if one exceeds its 256 kB buffer. It allocates on demand. */
const SORT_BUFFER_HINT = sql`/*+ SET_VAR(sort_buffer_size = 67108864) */ `;

export interface RowSort {
  columnName: string;
  direction: 'ascending' | 'descending';
}

export interface PageRequest {
  table: QualifiedTable;
  criteria: RowCriteria;
  /** Primary-key order by default. */
  sort?: RowSort;
  /** Counting from the end needs a primary key. */
  position: PagePosition;
}

export interface Page {
  /** Its `table` has the columns of `rows`: those that the account may read. */
  request: PageRequest;
  rows: TableRow[];
  /** Null if there is no such page. */
  previous: PagePosition | null;
  next: PagePosition | null;
  durationMs: number;
}

function isInKeyOrder({ table, sort }: PageRequest): boolean {
  return (
    table.primaryKey.length > 0 &&
    (!sort || sort.columnName === table.primaryKey[0])
  );
}

/** Without tie-breakers, rows with equal values could repeat on one page and be missing from another. */
function listOrderColumns({ table, sort }: PageRequest): string[] {
  if (!sort) {
    return table.primaryKey;
  }
  const tieBreakers =
    table.primaryKey.length > 0
      ? table.primaryKey
      : table.columns
          .filter(column => !isLargeColumn(table, column))
          .map(column => column.name);
  return uniq([sort.columnName, ...tieBreakers]);
}

function buildOrderBy(
  request: PageRequest,
  isDescending: boolean,
): SqlFragment {
  const terms = listOrderColumns(request).map(name =>
    isDescending ? sql`${quoteName(name)} DESC` : quoteName(name),
  );
  return terms.length > 0
    ? sql` ORDER BY ${joinFragments(terms, ', ')}`
    : sql``;
}

/** Reads `range` of the rows that `request` selects, in one statement. */
export async function readRows(
  session: DatabaseSession,
  request: PageRequest,
  {
    isReversed,
    offset,
    size,
    wholeColumnNames,
  }: PageRange & { wholeColumnNames?: string[] },
  signal?: AbortSignal,
): Promise<{ rows: TableRow[]; durationMs: number }> {
  const {
    table,
    criteria,
    sort,
    position: { cursor },
  } = request;
  const { projection, parseRow } = buildRowSelection(table, wholeColumnNames);
  const conditions = buildCriteriaConditions(table, criteria);
  const isDescending = (sort?.direction === 'descending') !== isReversed;
  if (cursor) {
    conditions.push(
      compareKey(table, isDescending ? 'less' : 'greater', cursor.key),
    );
  }
  const needsHint =
    session.server.engine === 'mysql' &&
    table.columns.some(column => isLargeColumn(table, column));
  const hint = needsHint ? SORT_BUFFER_HINT : sql``;
  const where = buildWhere(conditions);
  const orderBy = buildOrderBy(request, isDescending);
  const { rows, durationMs } = await session.runRead(
    sql`SELECT ${hint}${projection}${where}${orderBy} LIMIT ${size} OFFSET ${offset}`,
    signal,
  );
  return { rows: rows.map(parseRow), durationMs };
}

async function readPage(
  session: DatabaseSession,
  request: PageRequest,
  signal?: AbortSignal,
): Promise<Page> {
  const { table, position } = request;
  const range = getPageRange(position);
  // One surplus row shows whether another page follows, without a count.
  const result = await readRows(
    session,
    request,
    { ...range, size: range.size + 1 },
    signal,
  );
  const rows = result.rows.slice(0, range.size);
  const hasSurplusRow = result.rows.length > range.size;
  const hasSkippedRows = position.index > 0;
  if (range.isReversed) {
    rows.reverse();
  }

  function findAdjacentPosition(
    direction: PageCursor['direction'],
    edgeRow?: TableRow,
  ): PagePosition | null {
    const isReadDirection = (direction === 'previous') === range.isReversed;
    if (!(isReadDirection ? hasSurplusRow : hasSkippedRows)) {
      return null;
    }
    const key =
      edgeRow && isInKeyOrder(request)
        ? getPrimaryKey(table, edgeRow)
        : undefined;
    return getAdjacentPosition(position, direction, key);
  }

  return {
    request,
    rows,
    previous: findAdjacentPosition('previous', rows[0]),
    next: findAdjacentPosition('next', rows[rows.length - 1]),
    durationMs: result.durationMs,
  };
}

export async function loadPage(
  session: DatabaseSession,
  request: PageRequest,
  signal?: AbortSignal,
): Promise<Page> {
  try {
    return await readPage(session, request, signal);
  } catch (error) {
    const table = isSelectDenied(error)
      ? await loadReadableTable(session, request.table, signal)
      : null;
    if (!table?.columns.length) {
      throw explainFilterError(error, request.criteria);
    }
    return readPage(session, { ...request, table }, signal);
  }
}

export async function countRows(
  session: DatabaseSession,
  { table, criteria }: Pick<PageRequest, 'table' | 'criteria'>,
  signal?: AbortSignal,
): Promise<number> {
  const name = quoteName(table.database, table.name);
  const where = buildWhere(buildCriteriaConditions(table, criteria));
  const { rows } = await session.runRead(
    sql`SELECT COUNT(*) FROM ${name}${where}`,
    signal,
  );
  return Number(rows[0]?.[0]);
}

export function loadFirstPage(
  session: DatabaseSession,
  table: QualifiedTable,
  criteria: Partial<RowCriteria>,
  signal?: AbortSignal,
): Promise<Page> {
  return loadPage(
    session,
    { table, criteria: { ...NO_CRITERIA, ...criteria }, position: FIRST_PAGE },
    signal,
  );
}
