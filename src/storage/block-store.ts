export interface BlockStoreEntry {
  key: string;
  value: string;
}

/** Android's Block Store: a few small entries that are restored on a new device. */
export interface BlockStore {
  /** The limit on an entry's key and value together. */
  getMaxEntryByteCount(): number;
  isEndToEndEncryptionAvailable(): Promise<boolean>;
  getEntries(): Promise<BlockStoreEntry[]>;
  setEntry(key: string, value: string): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}
