import { createPrivateKey } from 'crypto';
import { attempt } from 'es-toolkit';
import type { ParsedKey } from 'ssh2';
import { parseKey } from 'ssh2/lib/protocol/keyParser';
import { decryptOpenSshKey } from './openssh-key';
import { encodePem, findPemBlocks, isCompleteDer, type PemBlock } from './pem';
import { PrivateKeyError, type ImportedPrivateKey } from './private-key';
import { describePublicKey } from './public-key';
import { isPuttyKey, normalizePuttyKey } from './putty-key';

/** A 16,384-bit RSA key has about 13,000 characters. */
const MAX_TEXT_LENGTH = 100_000;
const PUBLIC_KEY =
  /(ssh-(rsa|dss|ed25519)|ecdsa-sha2-nistp\d+)\S{0,30}\s+AAAA|PUBLIC\s+KEY|BEGIN\s+CERTIFICATE/;
/** The last line of a PuTTY key, or the start of an OpenSSH key's body. */
const KEY_FRAGMENT = /Private-MAC:|b3BlbnNzaC1rZXkt/;

interface NormalizedKey {
  privateKey: string;
  isEncrypted: boolean;
}

function requirePassphrase(passphrase?: string): void {
  if (!passphrase) {
    throw new PrivateKeyError(
      'passphraseRequired',
      'Encrypted key requires a passphrase',
    );
  }
}

function createUnreadableKeyError(isEncrypted: boolean): PrivateKeyError {
  return isEncrypted
    ? new PrivateKeyError('wrongPassphrase', 'Incorrect passphrase for the key')
    : new PrivateKeyError('truncated', 'Key is truncated or corrupt');
}

function requireCompleteDer(base64: string): void {
  if (!isCompleteDer(Buffer.from(base64, 'base64'))) {
    throw createUnreadableKeyError(false);
  }
}

function createMissingKeyError(text: string): PrivateKeyError {
  if (KEY_FRAGMENT.test(text)) {
    return new PrivateKeyError('truncated', 'Key is truncated at its start');
  }
  return PUBLIC_KEY.test(text)
    ? new PrivateKeyError('publicKey', 'text is a public key or certificate')
    : new PrivateKeyError('notAKey', 'text contains no private key');
}

/** Converts PKCS#8, which ssh2 does not read, to unencrypted PKCS#1 or SEC1. */
function convertPkcs8Key(
  label: string,
  base64: string,
  passphrase?: string,
): string {
  requireCompleteDer(base64);
  const isEncrypted = label === 'ENCRYPTED PRIVATE KEY';
  if (isEncrypted) {
    requirePassphrase(passphrase);
  }
  const [, key] = attempt(() =>
    createPrivateKey({
      key: encodePem(label, base64),
      format: 'pem',
      passphrase: isEncrypted ? passphrase : undefined,
    }),
  );
  if (!key) {
    throw createUnreadableKeyError(isEncrypted);
  }
  if (key.asymmetricKeyType !== 'rsa' && key.asymmetricKeyType !== 'ec') {
    throw new PrivateKeyError(
      'unsupportedFormat',
      `Unsupported PKCS#8 key: type=${key.asymmetricKeyType}`,
    );
  }
  const type = key.asymmetricKeyType === 'ec' ? 'sec1' : 'pkcs1';
  return key.export({ format: 'pem', type }).toString();
}

async function normalizePemKey(
  { label, base64, encryption }: PemBlock,
  passphrase?: string,
  onProgress?: (fraction: number) => void,
): Promise<NormalizedKey> {
  if (!base64) {
    throw createUnreadableKeyError(false);
  }
  switch (label) {
    case 'OPENSSH PRIVATE KEY': {
      const data = await decryptOpenSshKey(
        Buffer.from(base64, 'base64'),
        passphrase,
        onProgress,
      );
      return {
        privateKey: encodePem(label, data.toString('base64')),
        isEncrypted: false,
      };
    }
    case 'RSA PRIVATE KEY':
    case 'EC PRIVATE KEY':
      if (!encryption) {
        requireCompleteDer(base64);
      }
      return {
        privateKey: encodePem(label, base64, encryption),
        isEncrypted: encryption !== undefined,
      };
    case 'PRIVATE KEY':
    case 'ENCRYPTED PRIVATE KEY':
      return {
        privateKey: convertPkcs8Key(label, base64, passphrase),
        isEncrypted: false,
      };
    default:
      throw new PrivateKeyError(
        'unsupportedFormat',
        `Unsupported PEM key: label=${label}`,
      );
  }
}

/** Parses the key as the tunnel will, and signs with it: ssh2's parser skips most private fields. */
function parseSigningKey(
  { privateKey, isEncrypted }: NormalizedKey,
  passphrase?: string,
): ParsedKey {
  if (isEncrypted) {
    requirePassphrase(passphrase);
  }
  const [, key] = attempt(() =>
    parseKey(privateKey, isEncrypted ? passphrase : undefined),
  );
  if (key instanceof Error && /EC OID|not supported/.test(key.message)) {
    throw new PrivateKeyError('unsupportedFormat', key.message);
  }
  if (!key || !('sign' in key)) {
    throw createUnreadableKeyError(isEncrypted);
  }
  const message = Buffer.from('signature check');
  const [, isVerified] = attempt(() => key.verify(message, key.sign(message)));
  if (isVerified !== true) {
    throw createUnreadableKeyError(false);
  }
  return key;
}

/** Reads a private key as it was pasted or saved. Rejects with `PrivateKeyError`. */
export async function importPrivateKey(
  text: string,
  passphrase?: string,
  onProgress?: (fraction: number) => void,
): Promise<ImportedPrivateKey> {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new PrivateKeyError(
      'notAKey',
      `text.length=${text.length} exceeds ${MAX_TEXT_LENGTH}`,
    );
  }
  const block = findPemBlocks(text).find(({ label }) =>
    label.includes('PRIVATE KEY'),
  );
  if (!block && !isPuttyKey(text)) {
    throw createMissingKeyError(text);
  }
  const normalizedKey = block
    ? await normalizePemKey(block, passphrase, onProgress)
    : normalizePuttyKey(text);

  const publicKey = parseSigningKey(normalizedKey, passphrase).getPublicSSH();
  const { algorithm, fingerprint } = describePublicKey(publicKey);
  return {
    privateKey: normalizedKey.privateKey,
    ...(normalizedKey.isEncrypted && { passphrase }),
    publicKey: `${algorithm} ${publicKey.toString('base64')}`,
    fingerprint,
  };
}
