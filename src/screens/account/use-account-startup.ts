import { useCallback, useEffect } from 'react';
import { revokeQueuedTokens } from '../../account/session-records';
import type { Services } from '../../services';
import { getAccountStore, useAccountStore } from '../../stores/account-store';
import { getPurchaseStore } from '../../stores/purchase-store';
import { useServices } from '../../stores/services-context';
import { getUsageStore } from '../../stores/usage-store';
import { useAppStateChange } from '../../stores/use-app-state-change';

/** Runs the work that may have been waiting for the server. */
function synchronizeAccount(services: Services): void {
  const { isRestored, refreshBalance } = getAccountStore(services).getState();
  if (isRestored) {
    void refreshBalance();
    void getPurchaseStore(services).getState().resumePurchases();
    void revokeQueuedTokens(services);
  }
}

/**
 * Restores the session, then synchronizes at launch, on activation and on each network or store event.
 * Returns false until it is known who is signed in.
 */
export function useAccountStartup(): boolean {
  const services = useServices();

  useEffect(() => {
    const handleChange = (): void => synchronizeAccount(services);
    getUsageStore(services).getState().trackEvent('app_opened');
    void getAccountStore(services)
      .getState()
      .restoreSession()
      .then(handleChange);
    const unsubscribeFromNetwork =
      services.networkStatus.subscribe(handleChange);
    const unsubscribeFromBilling = services.billing.subscribe(handleChange);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromBilling();
    };
  }, [services]);

  useAppStateChange(
    useCallback(
      isActive => {
        if (isActive) {
          synchronizeAccount(services);
        } else {
          void getUsageStore(services).getState().flushEvents();
        }
      },
      [services],
    ),
  );

  return useAccountStore(state => state.isRestored);
}
