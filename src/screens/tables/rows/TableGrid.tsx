import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { DataGrid } from '../../../components/grid/DataGrid';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { getCellAction } from '../../../tables/cell-action';
import {
  isNumericType,
  isTextualType,
  parseColumnType,
} from '../../../tables/column-type';
import { findColumnIndex } from '../../../tables/qualified-table';
import { findCellLink, findForeignKey } from '../../../tables/relationships';
import { getRowId } from '../../../tables/table-row';
import type { CellAddress } from '../../../tables/load-whole-values';
import { appendTimeZone } from '../components/append-time-zone';
import { CellSheet } from '../details/CellSheet';
import { useRefreshControl } from '../hooks/use-refresh-control';
import type { OpenTable } from '../routes';
import type { VisiblePage } from './use-page';
import type { RowView } from './use-row-view';

interface Props {
  page: VisiblePage;
  view: RowView;
  selectedRowIndex: number;
  onSelectRow: (rowId: string) => void;
  onOpenTable: OpenTable;
  onRefresh: () => Promise<unknown>;
}

export function TableGrid({
  page,
  view,
  selectedRowIndex,
  onSelectRow,
  onOpenTable,
  onRefresh,
}: Props): ReactNode {
  const { visibleRows } = page;
  const { table, ...selection } = page.request;
  const timeZone = useWorkspaceStore(state => state.session?.server.timeZone);
  const refreshControl = useRefreshControl(onRefresh);
  const [expandedCell, setExpandedCell] = useState<CellAddress | null>(null);

  const columns = useMemo(
    () =>
      table.columns.map(column => ({
        name: column.name,
        caption: appendTimeZone(
          parseColumnType(column.type).name,
          column,
          timeZone,
        ),
        isNumeric: isNumericType(column.type),
        isText: isTextualType(column.type),
        isPrimaryKey: column.isPk,
        isForeignKey: findForeignKey(table, column.name) !== undefined,
      })),
    [table, timeZone],
  );
  const rows = useMemo(() => visibleRows.map(row => row.cells), [visibleRows]);

  const isLinkCell = useCallback(
    (rowIndex: number, columnIndex: number) => {
      const row = visibleRows[rowIndex];
      const column = columns[columnIndex];
      return Boolean(
        row && column?.isForeignKey && findCellLink(table, row, column.name),
      );
    },
    [columns, table, visibleRows],
  );

  const handleCellPress = useCallback(
    (rowIndex: number, columnIndex: number) => {
      const row = page.visibleRows[rowIndex];
      const columnName = table.columns[columnIndex]?.name;
      if (!row || !columnName) {
        return;
      }
      const action = getCellAction(table, row, columnIndex);
      if (action.type === 'follow') {
        onOpenTable(action.link);
      } else if (action.type === 'expand') {
        setExpandedCell({ page, row, columnName });
      } else {
        onSelectRow(getRowId(table, row, rowIndex));
      }
    },
    [onOpenTable, onSelectRow, page, table],
  );

  return (
    <>
      <DataGrid
        label={t('tables.view.rows')}
        columns={columns}
        rows={rows}
        sort={
          view.sort && {
            columnIndex: findColumnIndex(table, view.sort.columnName),
            direction: view.sort.direction,
          }
        }
        selectedRowIndex={
          selectedRowIndex < 0 && page.hasInsertedRow ? 0 : selectedRowIndex
        }
        scrollResetKey={JSON.stringify([selection, view.insertedKey])}
        refreshControl={refreshControl}
        isLinkCell={isLinkCell}
        onPressCell={handleCellPress}
        onPressHeader={column => view.toggleSort(column.name)}
      />
      {expandedCell && (
        <CellSheet
          address={expandedCell}
          onClose={() => setExpandedCell(null)}
        />
      )}
    </>
  );
}
