import { isEqual } from 'es-toolkit';
import type { DatabaseSession } from '../../../database/database-session';
import {
  loadPage,
  type Page,
  type PageRequest,
} from '../../../tables/load-page';
import { loadRow } from '../../../tables/load-whole-values';
import type { QualifiedTable } from '../../../tables/qualified-table';
import {
  getPrimaryKey,
  type RowKey,
  type TableRow,
} from '../../../tables/table-row';
import { useTableRead, type TableRead } from '../hooks/use-table-read';
import type { RowView } from './use-row-view';

export interface VisiblePage extends Page {
  /** `rows`, after the row that was just added, if there is one. */
  visibleRows: TableRow[];
  hasInsertedRow: boolean;
}

async function loadVisiblePage(
  session: DatabaseSession,
  request: PageRequest,
  insertedKey: RowKey | undefined,
  signal: AbortSignal,
): Promise<VisiblePage> {
  const page = await loadPage(session, request, signal);
  const { table } = page.request;
  const insertedRow =
    insertedKey &&
    (await loadRow(session, { table, key: insertedKey }, signal));
  if (!insertedRow) {
    return { ...page, visibleRows: page.rows, hasInsertedRow: false };
  }
  const storedKey = getPrimaryKey(table, insertedRow);
  const otherRows = page.rows.filter(
    row => !isEqual(getPrimaryKey(table, row), storedKey),
  );
  return {
    ...page,
    visibleRows: [insertedRow, ...otherRows],
    hasInsertedRow: true,
  };
}

export function usePage(
  table: QualifiedTable,
  { criteria, sort, position, insertedKey }: RowView,
  isEnabled: boolean,
): TableRead<VisiblePage> {
  const request = { table, criteria, sort, position };
  return useTableRead(
    [table.columns, table.foreignKeys, criteria, sort, position, insertedKey],
    (session, signal) => loadVisiblePage(session, request, insertedKey, signal),
    { isEnabled, keepsPreviousData: true },
  );
}
