import { defineStore } from './define-store';

interface AccountState {
  /** Null when signed out. */
  account: { email: string; creditBalance: number } | null;
}

export const [useAccountStore, getAccountStore] = defineStore<AccountState>(
  () => () => ({ account: null }),
);
