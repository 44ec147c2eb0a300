export interface ImportedPrivateKey {
  /** Normalized text that ssh2 parses without a slow key derivation. */
  privateKey: string;
  /** Present only if `privateKey` is still encrypted. */
  passphrase?: string;
  /** One line for authorized_keys. */
  publicKey: string;
  /** As `ssh-keygen -l` prints it. */
  fingerprint: string;
}

/** Rejects with `PrivateKeyError`. `onProgress` receives the completed fraction of the decryption, from 0 to 1. */
export type PrivateKeyImporter = (
  text: string,
  passphrase?: string,
  onProgress?: (fraction: number) => void,
) => Promise<ImportedPrivateKey>;

export type PrivateKeyErrorCode =
  | 'publicKey'
  | 'truncated'
  | 'passphraseRequired'
  | 'wrongPassphrase'
  | 'unsupportedFormat'
  | 'notAKey';

export class PrivateKeyError extends Error {
  override readonly name = 'PrivateKeyError';

  constructor(readonly code: PrivateKeyErrorCode, message: string) {
    super(message);
  }
}
