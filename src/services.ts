import type { Billing } from './account/billing';
import type { DbDriver } from './database/db-driver';
import type { PrivateKeyImporter } from './ssh/private-key';
import type { Tunnel } from './ssh/tunnel';
import type { BlockStore } from './storage/block-store';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { SecureStorage } from './storage/secure-storage';

export interface NetworkStatus {
  /** True on any network, including a LAN or VPN without internet access. */
  isOnline: () => boolean;
  /** Calls `listener` on every network change, such as Wi-Fi to cellular. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to null if the user cancels. Rejects with `RangeError` if the file exceeds `maxByteCount`. */
  pickTextFile(maxByteCount: number): Promise<string | null>;
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareTextFile(file: TextFile): Promise<void>;
}

/** Biometrics, with the device passcode as the alternative. */
export interface DeviceAuthenticator {
  isAvailable(): Promise<boolean>;
  /** Resolves to false if the user cancels or fails. */
  authenticateUser(reason: string): Promise<boolean>;
}

/** Everything that the app takes from its platform. An entry point hands it to `App`. */
export interface Services {
  apiBaseUrl: string;
  appVersion: string;
  /** Returns a random UUID. */
  createId: () => string;
  dbDriver: DbDriver;
  tunnel: Tunnel;
  importPrivateKey: PrivateKeyImporter;
  secureStorage: SecureStorage;
  /** Null where the keystore itself syncs. */
  blockStore: BlockStore | null;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  billing: Billing;
  clipboard: Clipboard;
  files: Files;
  deviceAuthenticator: DeviceAuthenticator;
}
