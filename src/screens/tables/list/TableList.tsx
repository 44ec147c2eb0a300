import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useLayout } from '../../../theme/use-layout';
import { useRefreshControl } from '../hooks/use-refresh-control';
import { TableCard } from './TableListItem';
import { useTableSearch } from './use-table-search';

/** Joins a phone's cards into one grouped list. */
function getGroupedClass(index: number, itemCount: number): string {
  const topClass = index === 0 ? 'rounded-t-card' : 'border-t border-border';
  return index === itemCount - 1 ? `${topClass} rounded-b-card` : topClass;
}

interface Props {
  onOpen: (tableName: string) => void;
}

/** A searchable list on a phone. A tablet searches in its sidebar and shows cards here. */
export function TableList({ onOpen }: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const { search, setSearch, matches = [] } = useTableSearch();
  const refreshControl = useRefreshControl(
    useWorkspaceStore(state => state.refreshSchema),
  );
  const tabletColumnCount = isWide ? 3 : 2;
  return (
    <>
      {(!isTablet || search !== '') && (
        <SearchField
          label={t('tables.list.search')}
          value={search}
          onChangeText={setSearch}
          className="mx-4 my-3"
        />
      )}
      <FlashList
        testID="table-list"
        data={matches}
        keyExtractor={table => table.name}
        numColumns={isTablet ? tabletColumnCount : 1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ padding: 16, paddingTop: isTablet ? 16 : 0 }}
        ListEmptyComponent={
          <NoMatches query={search} onClear={() => setSearch('')} />
        }
        renderItem={({ item: table, index }) => (
          <View className={isTablet ? 'p-1' : ''}>
            <TableCard
              table={table}
              className={
                isTablet
                  ? 'min-h-[68px] rounded-card'
                  : getGroupedClass(index, matches.length)
              }
              onPress={() => {
                Keyboard.dismiss();
                onOpen(table.name);
              }}
            />
          </View>
        )}
      />
    </>
  );
}
