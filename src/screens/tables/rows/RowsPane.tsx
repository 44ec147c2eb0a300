import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { DatabaseSchema } from '../../../database/schema';
import { t } from '../../../i18n';
import { useToastStore } from '../../../stores/toast-store';
import { useTrackEvent } from '../../../stores/usage-store';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import {
  getReadOnlyReason,
  type QualifiedTable,
} from '../../../tables/qualified-table';
import { TableError } from '../../../tables/table-error';
import {
  getRowId,
  type RowKey,
  type TableRow,
} from '../../../tables/table-row';
import { useLayout } from '../../../theme/use-layout';
import { useOpenConnection } from '../../workspace/use-open-workspace';
import { PendingContent } from '../components/PendingContent';
import { SlowQueryCard } from '../components/SlowQueryCard';
import { TableErrorBanner } from '../components/TableErrorBanner';
import { RowDetails } from '../details/RowDetails';
import { RowEditorSheet } from '../editor/RowEditorSheet';
import type { EditorTarget } from '../editor/use-row-editor';
import { useReloadTableReads } from '../hooks/use-table-read';
import type { OpenTable } from '../routes';
import { NoRows } from './NoRows';
import { Pager } from './Pager';
import { RowsToolbar } from './RowsToolbar';
import { ShareButton } from './ShareButton';
import { TableGrid } from './TableGrid';
import { usePage } from './use-page';
import { useRowView } from './use-row-view';

interface Props {
  /** The schema that has `table`. */
  schema: DatabaseSchema;
  table: QualifiedTable;
  rowKey?: RowKey;
  isFocused: boolean;
  onOpenTable: OpenTable;
}

export function RowsPane({
  schema,
  table,
  rowKey,
  isFocused,
  onOpenTable,
}: Props): ReactNode {
  const { isTablet } = useLayout();
  const connection = useOpenConnection();
  const isConnected = useWorkspaceStore(state => state.session !== null);
  const refreshSchema = useWorkspaceStore(state => state.refreshSchema);
  const hideToast = useToastStore(state => state.hideToast);
  const reloadReads = useReloadTableReads();
  const trackEvent = useTrackEvent();
  useEffect(() => trackEvent('table_opened'), [trackEvent]);

  const view = useRowView(rowKey);
  const read = usePage(table, view, isFocused);
  const page = read.data;
  const readableTable = page?.request.table ?? table;
  const readOnlyReason = getReadOnlyReason(
    readableTable,
    connection.isReadOnly,
  );

  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);
  const [selectedRowId, setSelectedRowId] = useState<string | null>(null);
  const selectedRowIndex = (page?.visibleRows ?? []).findIndex(
    (row, index) =>
      selectedRowId && getRowId(readableTable, row, index) === selectedRowId,
  );
  const selectedRow = page?.visibleRows[selectedRowIndex];

  function openEditor(row: TableRow | null): void {
    // The previous write's "1 row affected" would read as the outcome of this one.
    hideToast();
    setEditorTarget(page ? { schema, page, row } : null);
  }

  /** Does not wait for the reads, which include a count that can take long. */
  function refreshRows(): Promise<void> {
    void reloadReads();
    return refreshSchema();
  }

  const addAction = {
    label: t('tables.rows.add'),
    icon: Plus,
    isDisabled: !page,
    onPress: () => openEditor(null),
  };
  const refreshAction = {
    label: t('tables.rows.refresh'),
    icon: RefreshCw,
    isBusy: read.isFetching,
    isDisabled: !isConnected,
    onPress: refreshRows,
  };

  function renderRows(): ReactNode {
    if (!page) {
      return read.error instanceof TableError ? (
        <TableErrorBanner error={read.error} className="m-3" />
      ) : (
        <PendingContent error={read.error} onRetry={refreshRows} />
      );
    }
    if (page.visibleRows.length === 0) {
      return (
        <NoRows
          page={page}
          view={view}
          emptyAction={readOnlyReason ? refreshAction : addAction}
        />
      );
    }
    return (
      <TableGrid
        page={page}
        view={view}
        selectedRowIndex={selectedRowIndex}
        onSelectRow={setSelectedRowId}
        onOpenTable={onOpenTable}
        onRefresh={refreshRows}
      />
    );
  }

  return (
    <>
      {readOnlyReason && (
        <Banner
          icon={Lock}
          tone="muted"
          title={t(`tables.readOnly.${readOnlyReason}`)}
          className={`mt-2 ${isTablet ? 'mx-5' : 'mx-4'}`}
        />
      )}
      <RowsToolbar table={readableTable} view={view}>
        <Button
          variant="secondary"
          size="small"
          isIconOnly
          {...refreshAction}
        />
        <ShareButton page={read.isPreviousData ? undefined : page} />
        {!readOnlyReason && (
          <Button size="small" isIconOnly={!isTablet} {...addAction} />
        )}
      </RowsToolbar>
      <View className="flex-1 flex-row">
        <View
          className={`flex-1 ${
            page?.visibleRows.length ? 'bg-card' : 'bg-card/0'
          }`}
        >
          {page && read.error && (
            <TableErrorBanner
              error={read.error}
              onRetry={refreshRows}
              className="m-3"
            />
          )}
          <View
            className={`flex-1 ${
              read.isPreviousData ? 'opacity-50' : 'opacity-100'
            }`}
          >
            {renderRows()}
          </View>
          {!page && read.error && view.sort && (
            <Button
              variant="text"
              label={t('tables.rows.clearSort', {
                column: view.sort.columnName,
              })}
              onPress={view.clearSort}
              className="m-3"
            />
          )}
          {read.isFetching && (
            <SlowQueryCard
              key={read.id}
              onCancel={read.cancel}
              className={`absolute inset-x-4 ${
                page ? 'bottom-[72px]' : 'bottom-4'
              }`}
            />
          )}
          {page && (
            <Pager
              page={page}
              isStale={read.isPreviousData}
              isFocused={isFocused}
              onChange={view.setPosition}
            />
          )}
        </View>
        {page && selectedRow && isFocused && (
          <RowDetails
            key={selectedRowId}
            schema={schema}
            page={page}
            row={selectedRow}
            onEdit={readOnlyReason ? undefined : () => openEditor(selectedRow)}
            onOpenTable={onOpenTable}
            onClose={() => setSelectedRowId(null)}
          />
        )}
      </View>
      {editorTarget && (
        <RowEditorSheet
          target={editorTarget}
          onInserted={view.setInsertedKey}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </>
  );
}
