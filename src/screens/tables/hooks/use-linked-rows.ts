import { t } from '../../../i18n';
import { findRowLabel } from '../../../tables/describe-row';
import { loadFirstPage, type Page } from '../../../tables/load-page';
import type { RowLink } from '../../../tables/relationships';
import { useTableLoader } from './use-schema';
import { useTableRead, type TableRead } from './use-table-read';

/** Reads the first page of the rows at the other end of a relationship. */
export function useLinkedRows(link: RowLink): TableRead<Page> {
  const loadTable = useTableLoader();
  return useTableRead([link], async (session, signal) => {
    const table = await loadTable(link.database, link.tableName);
    return loadFirstPage(session, table, { key: link.rowKey }, signal);
  });
}

/** Returns the name of the referenced row, or a note that it does not exist. Undefined while unknown. */
export function useParentLabel(link: RowLink): string | undefined {
  const { data: page } = useLinkedRows(link);
  if (!page) {
    return undefined;
  }
  const [row] = page.rows;
  return row
    ? findRowLabel(page.request.table, row)
    : t('tables.details.missingParent');
}
