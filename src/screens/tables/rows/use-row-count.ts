import { useState } from 'react';
import { countRows, type Page } from '../../../tables/load-page';
import { useTableRead } from '../hooks/use-table-read';

/** Counting a larger table would load the server for many seconds, so it waits to be asked for. */
const MAX_AUTOMATIC_ROW_ESTIMATE = 5_000_000;

interface RowCount {
  rowCount: number | undefined;
  /** Set if the count is unknown and not running. */
  requestCount?: () => void;
}

/** Counts the rows that `page` is one page of. It starts after the page has arrived, so it never delays it. */
export function useRowCount(page: Page, isFocused: boolean): RowCount {
  const { table, criteria } = page.request;
  const [isRequested, setIsRequested] = useState(false);
  const isOnlyPage = !page.previous && !page.next;
  const isAllowed =
    isRequested ||
    criteria.key !== undefined ||
    (table.rowEstimate ?? 0) <= MAX_AUTOMATIC_ROW_ESTIMATE;
  const read = useTableRead(
    [criteria],
    (session, signal) => countRows(session, page.request, signal),
    {
      isEnabled: isFocused && isAllowed && !isOnlyPage,
    },
  );

  if (isOnlyPage) {
    return { rowCount: page.rows.length };
  }
  if (!isAllowed) {
    return { rowCount: undefined, requestCount: () => setIsRequested(true) };
  }
  return {
    rowCount: read.data,
    requestCount: read.error ? read.reload : undefined,
  };
}
