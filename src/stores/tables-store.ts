import { defineStore } from './define-store';

interface TablesState {
  /** The table on screen, for the sidebar to highlight. A table of another database has its qualified name. */
  visibleTableName: string | null;
  setVisibleTableName(name: string | null): void;
}

export const [useTablesStore] = defineStore<TablesState>(() => set => ({
  visibleTableName: null,
  setVisibleTableName: visibleTableName => set({ visibleTableName }),
}));
