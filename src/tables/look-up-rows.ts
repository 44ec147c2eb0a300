import { attempt, uniqBy } from 'es-toolkit';
import type { DatabaseSession } from '../database/database-session';
import type { ForeignKey } from '../database/schema';
import { isNumericType } from './column-type';
import { loadFirstPage, type Page } from './load-page';
import { getColumn, type QualifiedTable } from './qualified-table';
import { parseFilter, type RowCriteria } from './row-filter';

interface Lookup {
  /** The table that `foreignKey` references. */
  table: QualifiedTable;
  foreignKey: ForeignKey;
  search: string;
}

/** Finds the rows that `foreignKey` could reference: those whose numeric key is `search`, then those that contain it. */
export async function lookUpRows(
  session: DatabaseSession,
  { table, foreignKey, search }: Lookup,
  signal?: AbortSignal,
): Promise<Page> {
  const load = (criteria: Partial<RowCriteria>): Promise<Page> =>
    loadFirstPage(session, table, criteria, signal);
  const keyFilters = foreignKey.refColumns
    .map(name => getColumn(table, name))
    .filter(column => isNumericType(column.type))
    .flatMap(column => {
      const [, filter] = attempt(() => parseFilter(column, 'equal', search));
      return filter ?? [];
    });
  const [textPage, ...keyPages] = await Promise.all([
    load({ search }),
    ...keyFilters.map(filter => load({ filters: [filter] })),
  ]);
  const rows = [...keyPages, textPage].flatMap(page => page.rows);
  return { ...textPage, rows: uniqBy(rows, row => JSON.stringify(row)) };
}
