import quickCrypto from 'react-native-quick-crypto';

// The part of node:crypto that mysql2, ssh2 and the app use, corrected where quick-crypto differs.
// `decapsulate` is left out so that ssh2 does not offer ML-KEM key exchange: quick-crypto's
// returns an ArrayBuffer, on which ssh2 would fail every handshake with OpenSSH 9.9 or later.
export const {
  constants,
  createCipheriv,
  createDecipheriv,
  createDiffieHellman,
  createDiffieHellmanGroup,
  createECDH,
  createHash,
  createHmac,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  generateKeyPairSync,
  randomFillSync,
  sign,
  timingSafeEqual,
  verify,
} = quickCrypto;

/** quick-crypto returns OpenSSL's names, such as AES-128-GCM. ssh2 matches Node's. */
export function getCiphers(): string[] {
  return quickCrypto.getCiphers().map(name => name.toLowerCase());
}

/** Turns OpenSSL's SHA2-256 into Node's sha256. */
export function getHashes(): string[] {
  return quickCrypto
    .getHashes()
    .map(name => name.toLowerCase().replace(/^sha2?-/, 'sha'));
}

/** quick-crypto parses a Buffer key as DER; mysql2 passes PEM in a Buffer. */
export function publicEncrypt(
  options: { key: Buffer | string; oaepHash?: string; padding?: number },
  data: Buffer,
): Uint8Array {
  return quickCrypto.publicEncrypt(
    { ...options, key: options.key.toString() },
    data,
  );
}
