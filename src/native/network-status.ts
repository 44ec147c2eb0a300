import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { NetworkStatus } from '../services';

export function createNetworkStatus(): NetworkStatus {
  // On iOS the reachability check polls a Google address, and it fails on a LAN without internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore(() => ({ isOnline: true, type: 'unknown' }));
  NetInfo.addEventListener(({ isConnected, type }) => {
    const isOnline = isConnected !== false;
    const previous = store.getState();
    if (isOnline !== previous.isOnline || type !== previous.type) {
      store.setState({ isOnline, type });
    }
  });
  return {
    isOnline: () => store.getState().isOnline,
    subscribe: store.subscribe,
  };
}
