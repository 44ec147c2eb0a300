import { minBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import type { Table } from '../../../database/schema';
import { t } from '../../../i18n';
import { useTableSearch } from '../../tables/list/use-table-search';
import { TAB_ICONS } from '../../workspace/tab-icons';
import { useBoxSelection } from '../hooks/use-box-selection';

export function getTableIcon(table: Table): LucideIcon {
  return table.isView ? Eye : TAB_ICONS.Tables;
}

interface Props {
  renderMatches: (
    matches: Table[],
    showTable: (table: Table) => void,
  ) => ReactNode;
  onFound?: () => void;
}

/** Searches table names, and brings the chosen table into view in the diagram. */
export function TableFinder({ renderMatches, onFound }: Props): ReactNode {
  const { search, setSearch, matches = [] } = useTableSearch();
  const [, setSelection] = useBoxSelection();

  function showTable(table: Table): void {
    Keyboard.dismiss();
    onFound?.();
    setSelection({ boxId: table.name, source: 'find' });
  }

  function showClosestMatch(): void {
    const table = minBy(matches, ({ name }) => name.length);
    if (table && search.trim() !== '') {
      showTable(table);
    }
  }

  return (
    <>
      <SearchField
        label={t('erd.find.title')}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={showClosestMatch}
        className="mb-1.5 mt-1"
      />
      {matches.length > 0 ? (
        renderMatches(matches, showTable)
      ) : (
        <NoMatches query={search} onClear={() => setSearch('')} />
      )}
    </>
  );
}
