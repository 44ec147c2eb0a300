import { useEffect } from 'react';
import { getAccountStore, useAccountStore } from '../../stores/account-store';
import { useServices } from '../../stores/services-context';

/** Restores the session. Returns false until it is known who is signed in. */
export function useAccountStartup(): boolean {
  const services = useServices();
  useEffect(() => {
    const { restoreSession, refreshBalance } =
      getAccountStore(services).getState();
    void restoreSession().then(refreshBalance);
  }, [services]);
  return useAccountStore(state => state.isRestored);
}
