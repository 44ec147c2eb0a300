import {
  cacheBalance,
  loadSession,
  queueRevocation,
  removeSession,
  revokeQueuedTokens,
  saveSession,
  type Account,
  type AccountSession,
} from '../account/session-records';
import { ApiError, hasApiErrorCode } from '../api/api-error';
import { requestApi, type ApiOperation } from '../api/request-api';
import { t } from '../i18n';
import { defineStore } from './define-store';
import { getToastStore } from './toast-store';

interface AccountState {
  /** Null when signed out. */
  account: Account | null;
  /** False until the keystore has been read at launch. */
  isRestored: boolean;
  /** Why the stored session could not be read. */
  restoreError: unknown;
  /** Reads the stored session without using the network. Never rejects. */
  restoreSession(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Also works offline: the token is revoked when the server is next reachable. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Sends an authenticated request. Rejects with `ApiError`; status 401 signs out. */
  callApi<Data>(
    operation: ApiOperation<Data>,
    signal?: AbortSignal,
  ): Promise<Data>;
  /** Like `callApi`, and sets the balance from the response. */
  callApiWithBalance<Data extends { creditBalance: number }>(
    operation: ApiOperation<Data>,
    signal?: AbortSignal,
  ): Promise<Data>;
  /** Never rejects: after a failure the last known balance remains. */
  refreshBalance(): Promise<void>;
}

export const [useAccountStore, getAccountStore] = defineStore<AccountState>(
  services => (set, get) => {
    let currentToken: string | null = null;
    /** Counts balance updates, which shows whether one happened while a request was in flight. */
    let balanceRevision = 0;

    function setSession(session: AccountSession | null): void {
      currentToken = session?.token ?? null;
      set({
        account: session?.account ?? null,
        isRestored: true,
        restoreError: null,
      });
    }

    function getSession(): AccountSession {
      const { account } = get();
      if (currentToken === null || account === null) {
        throw new ApiError('unauthorized', 'No account is signed in');
      }
      return { token: currentToken, account };
    }

    async function discardRevokedSession(): Promise<void> {
      setSession(null);
      // A revoked token that stays in the keystore gets status 401 at the next launch.
      await removeSession(services).catch(() => {});
    }

    function setBalance(creditBalance: number): void {
      balanceRevision += 1;
      set({ account: { ...getSession().account, creditBalance } });
      void cacheBalance(services, creditBalance);
    }

    async function handleRefusal(
      error: unknown,
      revision: number,
    ): Promise<void> {
      if (hasApiErrorCode(error, 'unauthorized')) {
        const { showToast } = getToastStore(services).getState();
        showToast(t('account.errors.unauthorized.title'), 'danger');
        await discardRevokedSession();
      } else if (hasApiErrorCode(error, 'insufficient_credits')) {
        if (revision === balanceRevision) {
          setBalance(Math.min(getSession().account.creditBalance, 0));
        }
        // Status 402 omits the balance, which a refund can make negative.
        void get().refreshBalance();
      }
    }

    return {
      account: null,
      isRestored: false,
      restoreError: null,

      restoreSession: () =>
        loadSession(services).then(setSession, restoreError =>
          set({ isRestored: true, restoreError }),
        ),

      async signIn(email, code) {
        const session = await requestApi(services, client =>
          client.POST('/auth/verify', { body: { email, code } }),
        );
        await saveSession(services, session);
        setSession(session);
      },

      async signOut() {
        await queueRevocation(services, getSession());
        await removeSession(services);
        setSession(null);
        void revokeQueuedTokens(services);
      },

      async deleteAccount() {
        await get().callApi(client => client.DELETE('/account'));
        await discardRevokedSession();
      },

      async callApi(operation, signal) {
        const { token } = getSession();
        const revision = balanceRevision;
        try {
          return await requestApi(services, operation, { token, signal });
        } catch (error) {
          if (token === currentToken) {
            await handleRefusal(error, revision);
          }
          throw error;
        }
      },

      async callApiWithBalance(operation, signal) {
        const token = currentToken;
        const revision = balanceRevision;
        const data = await get().callApi(operation, signal);
        if (token !== currentToken) {
          return data;
        }
        if (revision === balanceRevision) {
          setBalance(data.creditBalance);
        } else if (data.creditBalance !== get().account?.creditBalance) {
          // Two overlapping responses disagree, and only the server knows which is newer.
          void get().refreshBalance();
        }
        return data;
      },

      async refreshBalance() {
        await get()
          .callApiWithBalance(client => client.GET('/account'))
          .catch(() => {});
      },
    };
  },
);
