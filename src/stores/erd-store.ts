import type { DatabaseScope } from '../storage/local-records';
import { defineStore } from './define-store';

export interface BoxSelection {
  boxId: string;
  /** Find brings the box into view. A touch selects it where it is. */
  source: 'find' | 'touch';
}

interface ErdState {
  /** The workspace in which `selection` was made. */
  scope: DatabaseScope | null;
  selection: BoxSelection | null;
  setSelection(scope: DatabaseScope, selection: BoxSelection | null): void;
}

export const [useErdStore] = defineStore<ErdState>(() => set => ({
  scope: null,
  selection: null,
  setSelection: (scope, selection) => set({ scope, selection }),
}));
