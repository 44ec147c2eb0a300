import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { PageRequest, RowSort } from '../../../tables/load-page';
import { FIRST_PAGE, type PagePosition } from '../../../tables/page-position';
import { NO_CRITERIA, type RowCriteria } from '../../../tables/row-filter';
import type { RowKey } from '../../../tables/table-row';
import { TYPING_PAUSE_MS } from '../hooks/use-table-read';

interface RowViewState extends Omit<PageRequest, 'table'> {
  /** A row that was just added. It stays on top of the page until the view changes. */
  insertedKey?: RowKey;
}

export interface RowView extends RowViewState {
  /** What the search field shows. It reaches `criteria` after a pause in typing. */
  searchText: string;
  setSearchText: (text: string) => void;
  submitSearch: () => void;
  updateCriteria: (changes: Partial<RowCriteria>) => void;
  clearCriteria: () => void;
  /** Cycles through ascending, descending and the default order. */
  toggleSort: (columnName: string) => void;
  clearSort: () => void;
  setPosition: (position: PagePosition) => void;
  setInsertedKey: (key: RowKey) => void;
}

function getNextSort(
  sort: RowSort | undefined,
  columnName: string,
): RowSort | undefined {
  if (sort?.columnName !== columnName) {
    return { columnName, direction: 'ascending' };
  }
  return sort.direction === 'ascending'
    ? { columnName, direction: 'descending' }
    : undefined;
}

/** Holds which rows of a table are shown. Changing the criteria or the order returns to the first page. */
export function useRowView(initialKey: RowKey | undefined): RowView {
  const [searchText, setSearchText] = useState('');
  const [state, setState] = useState<RowViewState>({
    criteria: { ...NO_CRITERIA, key: initialKey },
    position: FIRST_PAGE,
  });

  function updateView(changes: Partial<RowViewState>): void {
    setState(({ criteria, sort }) => ({
      criteria,
      sort,
      position: FIRST_PAGE,
      ...changes,
    }));
  }
  function updateCriteria(changes: Partial<RowCriteria>): void {
    updateView({ criteria: { ...state.criteria, ...changes } });
  }
  const applySearch = useDebouncedCallback(
    (search: string) => updateCriteria({ search }),
    TYPING_PAUSE_MS,
  );

  return {
    ...state,
    searchText,
    setSearchText(text) {
      setSearchText(text);
      applySearch(text.trim());
    },
    submitSearch: () => applySearch.flush(),
    updateCriteria,
    clearCriteria() {
      applySearch.cancel();
      setSearchText('');
      updateView({ criteria: NO_CRITERIA });
    },
    toggleSort: columnName =>
      updateView({ sort: getNextSort(state.sort, columnName) }),
    clearSort: () => updateView({ sort: undefined }),
    setPosition(position) {
      // A new row count realigns a page that is counted from the end.
      const isSamePage =
        position.origin === state.position.origin &&
        position.index === state.position.index;
      updateView({
        position,
        insertedKey: isSamePage ? state.insertedKey : undefined,
      });
    },
    setInsertedKey: insertedKey =>
      setState(current => ({ ...current, insertedKey })),
  };
}
