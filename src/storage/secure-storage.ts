/** Items in the "synced" scope reach the user's other devices where the platform allows; "device" items never do. */
export type SecureScope = 'synced' | 'device';

/** The platform keystore. Every method rejects if the keystore is unavailable. */
export interface SecureStorage {
  getItem(scope: SecureScope, key: string): Promise<string | null>;
  /** Not atomic: a failed call can lose the previous value. */
  setItem(scope: SecureScope, key: string, value: string): Promise<void>;
  removeItem(scope: SecureScope, key: string): Promise<void>;
  listKeys(scope: SecureScope): Promise<string[]>;
}
