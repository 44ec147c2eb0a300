import type { BlockStore } from '../../src/storage/block-store';

const MAX_ENTRY_COUNT = 16;
const MAX_ENTRY_BYTE_COUNT = 1024;

/** Enforces the lowest limits that Google documents. */
export class FakeBlockStore implements BlockStore {
  entries = new Map<string, string>();
  isEncrypted = true;

  getMaxEntryByteCount() {
    return MAX_ENTRY_BYTE_COUNT;
  }

  async isEndToEndEncryptionAvailable() {
    return this.isEncrypted;
  }

  async getEntries() {
    return [...this.entries].map(([key, value]) => ({ key, value })).reverse();
  }

  async setEntry(key, value) {
    if (Buffer.byteLength(key + value) > MAX_ENTRY_BYTE_COUNT) {
      throw new Error(`Entry with key=${key} is too large`);
    }
    if (!this.entries.has(key) && this.entries.size === MAX_ENTRY_COUNT) {
      throw new Error('Block Store is full');
    }
    this.entries.set(key, Buffer.from(value).toString());
  }

  async removeEntries(keys) {
    keys.forEach(key => this.entries.delete(key));
  }
}
