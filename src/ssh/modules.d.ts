// ssh2's index also loads its server, HTTP agents and key generator, which fail on a device.
declare module 'ssh2/lib/client' {
  export { Client as default } from 'ssh2';
}

declare module 'ssh2/lib/protocol/keyParser' {
  import type { ParsedKey } from 'ssh2';

  export function parseKey(
    text: string,
    passphrase?: string,
  ): ParsedKey | Error;
}

declare module 'bcrypt-pbkdf' {
  /** One bcrypt hash of two SHA-512 digests. Writes 32 bytes to `output`. */
  export function hash(
    passphraseDigest: Uint8Array,
    saltDigest: Uint8Array,
    output: Uint8Array,
  ): void;
}
