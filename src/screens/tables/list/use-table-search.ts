import { useDeferredValue, useMemo, useState } from 'react';
import type { Table } from '../../../database/schema';
import { matchesSearch } from '../../../i18n/matches-search';
import { useWorkspaceStore } from '../../../stores/workspace-store';

interface TableSearch {
  search: string;
  setSearch: (search: string) => void;
  /** Undefined until a schema is available. */
  matches: Table[] | undefined;
}

export function useTableSearch(): TableSearch {
  const tables = useWorkspaceStore(state => state.schema?.tables);
  const [search, setSearch] = useState('');
  // Typing stays responsive while thousands of names are filtered.
  const deferredSearch = useDeferredValue(search);
  const matches = useMemo(
    () =>
      deferredSearch === ''
        ? tables
        : tables?.filter(table => matchesSearch(table.name, deferredSearch)),
    [tables, deferredSearch],
  );
  return { search, setSearch, matches: search === '' ? tables : matches };
}
