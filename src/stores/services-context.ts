import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}
