/** Android's Block Store: a few small entries that are restored on a new device. */
export interface BlockStore {
  isEndToEndEncryptionAvailable(): Promise<boolean>;
  getEntries(): Promise<{ key: string; value: string }[]>;
  setEntry(key: string, value: string): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}
