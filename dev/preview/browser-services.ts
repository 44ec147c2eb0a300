import { version } from '../../package.json';
import type { Files, NetworkStatus, Services } from '../../src/services';
import type { KeyValueStorage } from '../../src/storage/key-value-storage';
import type { SecureStorage } from '../../src/storage/secure-storage';
import { createFakeBilling } from '../fake-billing';
import { connectBridge } from './bridge-client';

function createStorage(prefix: string): KeyValueStorage {
  const { localStorage } = window;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItems: async keys =>
      keys.forEach(key => localStorage.removeItem(prefix + key)),
    listKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

const keystores = {
  synced: createStorage('keystore:synced:'),
  device: createStorage('keystore:device:'),
};

/** Not encrypted: the preview is for sample data. */
const secureStorage: SecureStorage = {
  getItem: (scope, key) => keystores[scope].getItem(key),
  setItem: (scope, key, value) => keystores[scope].setItem(key, value),
  removeItem: (scope, key) => keystores[scope].removeItems([key]),
  listKeys: async scope => [...(await keystores[scope].listKeys())],
};

const networkStatus: NetworkStatus = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const events = ['online', 'offline'];
    events.forEach(event => window.addEventListener(event, listener));
    return () =>
      events.forEach(event => window.removeEventListener(event, listener));
  },
};

const files: Files = {
  async pickTextFile(maxByteCount) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (file && file.size > maxByteCount) {
      throw new RangeError(
        `File size=${file.size} exceeds maxByteCount=${maxByteCount}`,
      );
    }
    return file?.text() ?? null;
  },
  async shareTextFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
  },
};

export async function createBrowserServices(): Promise<Services> {
  return {
    ...(await connectBridge()),
    apiBaseUrl: `${window.location.origin}/api`,
    appVersion: version,
    createId: () => window.crypto.randomUUID(),
    secureStorage,
    blockStore: null,
    keyValueStorage: createStorage('storage:'),
    networkStatus,
    billing: createFakeBilling(createStorage('billing:')),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    files,
    deviceAuthenticator: {
      isAvailable: async () => true,
      // eslint-disable-next-line no-alert -- the dialog stands in for the system's biometric prompt
      authenticateUser: async reason => window.confirm(reason),
    },
  };
}
