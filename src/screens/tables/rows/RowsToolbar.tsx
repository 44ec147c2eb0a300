import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/SearchField';
import type { Table } from '../../../database/schema';
import { t } from '../../../i18n';
import { listSearchColumns } from '../../../tables/filter-conditions';
import type { RowFilter } from '../../../tables/row-filter';
import { useLayout } from '../../../theme/use-layout';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import type { RowView } from './use-row-view';

interface Props {
  table: Table;
  view: RowView;
  /** Buttons at the trailing edge. */
  children: ReactNode;
}

export function RowsToolbar({ table, view, children }: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const { filters } = view.criteria;
  // The index after the last filter stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isSearchable = listSearchColumns(table).length > 0;

  function applyFilter(index: number, filter: RowFilter): void {
    view.updateCriteria({
      filters: [
        ...filters.slice(0, index),
        filter,
        ...filters.slice(index + 1),
      ],
    });
    setEditedIndex(null);
  }

  const chips = (
    <FilterChips
      criteria={view.criteria}
      onChange={view.updateCriteria}
      onEdit={setEditedIndex}
    />
  );
  return (
    <View
      className={`border-b border-border py-1.5 ${isTablet ? 'px-5' : 'px-4'}`}
    >
      <View className="min-h-11 flex-row items-center gap-2">
        {isSearchable && (
          <SearchField
            label={t('tables.rows.search')}
            value={view.searchText}
            onChangeText={view.setSearchText}
            onSubmitEditing={view.submitSearch}
            className={isWide ? 'w-56' : 'flex-1'}
          />
        )}
        {isWide && chips}
        <Button
          variant={isWide ? 'text' : 'secondary'}
          size="small"
          icon={ListFilter}
          isIconOnly={!isTablet && isSearchable}
          label={t('tables.filter.add')}
          isDisabled={table.columns.length === 0}
          onPress={() => setEditedIndex(filters.length)}
        />
        <View className="ml-auto flex-row gap-2">{children}</View>
      </View>
      {!isWide && chips}
      {editedIndex !== null && (
        <FilterSheet
          table={table}
          filter={filters[editedIndex]}
          onApply={filter => applyFilter(editedIndex, filter)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}
