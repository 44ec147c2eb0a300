import {
  ACCESSIBLE,
  getAllInternetCredentialServers,
  getInternetCredentials,
  resetInternetCredentials,
  setInternetCredentials,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureScope, SecureStorage } from '../storage/secure-storage';

/** Android rejects an empty username. */
const USERNAME = 'rowbeam';

const SCOPE_OPTIONS = {
  synced: { cloudSync: true, accessible: ACCESSIBLE.WHEN_UNLOCKED },
  device: {
    cloudSync: false,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  },
};

/** Android ignores `cloudSync`, so the name also carries the scope. */
function buildServerName(scope: SecureScope, key: string): string {
  return `app.rowbeam.${scope}.${key}`;
}

/** Items are internet credentials, because iOS lists no synced generic password. */
export const secureStorage: SecureStorage = {
  async getItem(scope, key) {
    const credentials = await getInternetCredentials(
      buildServerName(scope, key),
      SCOPE_OPTIONS[scope],
    );
    return credentials ? credentials.password : null;
  },

  async setItem(scope, key, value) {
    const result = await setInternetCredentials(
      buildServerName(scope, key),
      USERNAME,
      value,
      { ...SCOPE_OPTIONS[scope], storage: STORAGE_TYPE.AES_GCM_NO_AUTH },
    );
    if (!result) {
      throw new Error(`Keystore did not store key=${key} scope=${scope}`);
    }
  },

  async removeItem(scope, key) {
    await resetInternetCredentials({
      ...SCOPE_OPTIONS[scope],
      server: buildServerName(scope, key),
    });
  },

  async listKeys(scope) {
    const prefix = buildServerName(scope, '');
    const servers = await getAllInternetCredentialServers(SCOPE_OPTIONS[scope]);
    return servers
      .filter(server => server.startsWith(prefix))
      .map(server => server.slice(prefix.length));
  },
};
