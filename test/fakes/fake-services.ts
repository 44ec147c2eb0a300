import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../dev/fake-billing';
import { FakeDbDriver } from './fake-db-driver';
import { FakeKeyValueStorage } from './fake-key-value-storage';
import { FakeNetworkStatus } from './fake-network-status';
import { FakeSecureStorage } from './fake-secure-storage';
import { FakeTunnel } from './fake-tunnel';

/** Tests that call the API pass the fake API server's address as `apiBaseUrl`. */
export function createFakeServices(overrides = {}) {
  return {
    apiBaseUrl: '',
    appVersion: '1.0.0',
    createId: () => randomUUID(),
    dbDriver: new FakeDbDriver(),
    tunnel: new FakeTunnel(),
    importPrivateKey: jest.fn(),
    secureStorage: new FakeSecureStorage(),
    blockStore: null,
    keyValueStorage: new FakeKeyValueStorage(),
    networkStatus: new FakeNetworkStatus(),
    billing: createFakeBilling(new FakeKeyValueStorage()),
    clipboard: {
      getText: jest.fn(async () => ''),
      setText: jest.fn(async () => {}),
    },
    files: {
      pickTextFile: jest.fn(async () => null),
      shareTextFile: jest.fn(async () => {}),
    },
    deviceAuthenticator: {
      isAvailable: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => true),
    },
    ...overrides,
  };
}
