import type { SecureStorage } from '../../src/storage/secure-storage';

export class FakeSecureStorage implements SecureStorage {
  items = {
    synced: new Map<string, string>(),
    device: new Map<string, string>(),
  };
  isAvailable = true;
  /** A write to one of these scopes deletes the item and then fails, as the iOS keychain can. */
  failingScopes = new Set<string>();

  async getItem(scope, key) {
    return this.getScope(scope).get(key) ?? null;
  }

  async setItem(scope, key, value) {
    if (this.failingScopes.has(scope)) {
      this.getScope(scope).delete(key);
      throw new Error(`Keystore did not store key=${key} scope=${scope}`);
    }
    this.getScope(scope).set(key, value);
  }

  async removeItem(scope, key) {
    this.getScope(scope).delete(key);
  }

  async listKeys(scope) {
    return [...this.getScope(scope).keys()];
  }

  private getScope(scope) {
    if (!this.isAvailable) {
      throw new Error('Keystore is unavailable');
    }
    return this.items[scope];
  }
}
