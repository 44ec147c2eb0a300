/** Unencrypted local storage. It never holds a secret or a row value. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
