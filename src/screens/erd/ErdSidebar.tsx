import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { SidebarItem } from '../../components/SidebarItem';
import { useWorkspaceStore } from '../../stores/workspace-store';
import { getTableIcon, TableFinder } from './components/TableFinder';
import { useBoxSelection } from './hooks/use-box-selection';

export function ErdSidebar(): ReactNode {
  const tableCount = useWorkspaceStore(state => state.schema?.tables.length);
  const [selection] = useBoxSelection();
  if (!tableCount) {
    return null;
  }
  return (
    <TableFinder
      renderMatches={(matches, showTable) => (
        <FlashList
          data={matches}
          keyExtractor={table => table.name}
          renderItem={({ item: table }) => (
            <SidebarItem
              ellipsizeMode="middle"
              label={table.name}
              icon={getTableIcon(table)}
              isSelected={table.name === selection?.boxId}
              onPress={() => showTable(table)}
            />
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    />
  );
}
