import type { KeyValueStorage } from '../../src/storage/key-value-storage';

export class FakeKeyValueStorage implements KeyValueStorage {
  items = new Map<string, string>();

  async getItem(key) {
    return this.items.get(key) ?? null;
  }

  async setItem(key, value) {
    this.items.set(key, value);
  }

  async removeItems(keys) {
    keys.forEach(key => this.items.delete(key));
  }

  async listKeys() {
    return [...this.items.keys()];
  }
}
