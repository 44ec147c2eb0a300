import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { NoMatches } from '../../components/NoMatches';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { t } from '../../i18n';
import { useTablesStore } from '../../stores/tables-store';
import { useWorkspaceStore } from '../../stores/workspace-store';
import { useRefreshControl } from './hooks/use-refresh-control';
import { TableSidebarItem } from './list/TableListItem';
import { useTableSearch } from './list/use-table-search';
import { useOpenTable } from './use-open-table';

export function TablesSidebar(): ReactNode {
  const { search, setSearch, matches } = useTableSearch();
  const openTable = useOpenTable();
  const visibleTableName = useTablesStore(state => state.visibleTableName);
  const isSchemaLoading = useWorkspaceStore(state => state.isSchemaLoading);
  const refreshControl = useRefreshControl(
    useWorkspaceStore(state => state.refreshSchema),
  );

  // The screen beside the sidebar explains why there is no schema.
  if (!matches) {
    return isSchemaLoading && <Skeleton lineCount={6} className="p-3" />;
  }
  return (
    <>
      <SearchField
        label={t('tables.list.search')}
        value={search}
        onChangeText={setSearch}
        className="mb-1.5 mt-1"
      />
      <FlashList
        testID="table-sidebar-list"
        data={matches}
        keyExtractor={table => table.name}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListEmptyComponent={
          search ? (
            <NoMatches query={search} onClear={() => setSearch('')} />
          ) : null
        }
        renderItem={({ item: table }) => (
          <TableSidebarItem
            table={table}
            isSelected={table.name === visibleTableName}
            onPress={() => {
              Keyboard.dismiss();
              openTable(table.name);
            }}
          />
        )}
      />
    </>
  );
}
