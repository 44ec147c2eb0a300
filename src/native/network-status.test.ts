import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from './network-status';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

it('counts a LAN without internet as online', () => {
  const networkStatus = createNetworkStatus();

  emitState({ type: 'wifi', isConnected: true, isInternetReachable: false });

  expect(networkStatus.isOnline()).toBe(true);
});

it('is offline without a network', () => {
  const networkStatus = createNetworkStatus();

  emitState({ type: 'none', isConnected: false });

  expect(networkStatus.isOnline()).toBe(false);
});

it('notifies on a new network type but not on a repeated one', () => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  for (const type of ['wifi', 'wifi', 'cellular']) {
    emitState({ type, isConnected: true });
  }

  expect(listener).toHaveBeenCalledTimes(2);
});
