import NetInfo from '@react-native-community/netinfo';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { setInternetCredentials } from 'react-native-keychain';
import { apiBaseUrl } from '../../app.json';
import { pressButton } from '../render-app';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-quick-crypto', () => ({
  ...require('../device-runtime/fake-quick-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getAllInternetCredentialServers: async () => [...items.keys()],
    getInternetCredentials: async server => items.get(server) ?? false,
    resetInternetCredentials: async ({ server }) => items.delete(server),
    setInternetCredentials: jest.fn(async (server, _username, password) =>
      items.set(server, { password }),
    ),
  };
});
jest.mock('../../src/native/specs/NativeBilling', () => ({
  getUnfinishedPurchases: async () => [],
  onPurchasesChanged: () => ({ remove() {} }),
}));

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  destroy() {},
  connect: jest.fn(id =>
    setTimeout(() =>
      DeviceEventEmitter.emit('error', { id, error: 'Connection refused' }),
    ),
  ),
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const ReleaseApp = registerComponent.mock.calls.find(
  ([name]) => name === 'Rowbeam',
)[1]();

async function addConnection(name) {
  await renderAsync(<ReleaseApp />);
  await pressButton('Add');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Host'), 'db.harbor.example');
  fireEvent.changeText(screen.getByLabelText('User'), 'analyst');
  await pressButton('Save');
  return screen.findByRole('button', { name: new RegExp(`^Open ${name}`) });
}

it('saves a connection to the synced keychain', async () => {
  await addConnection('Staging');

  expect(setInternetCredentials).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(String),
    expect.stringContaining('db.harbor.example'),
    expect.objectContaining({ cloudSync: true }),
  );
});

it('dials the database directly through the native socket', async () => {
  fireEvent.press(await addConnection('Production'));

  await screen.findByRole('button', { name: 'Retry' });
  expect(NativeModules.TcpSockets.connect).toHaveBeenCalledWith(
    expect.any(Number),
    'db.harbor.example',
    3306,
    expect.anything(),
  );
});

it("turns off NetInfo's requests to a third party", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it('has an HTTPS API address', () => {
  expect(apiBaseUrl).toMatch(/^https:\/\//);
});
