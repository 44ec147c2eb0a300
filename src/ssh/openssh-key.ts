import { createDecipheriv, type DecipherGCM } from 'crypto';
import { deriveBcryptKey } from './bcrypt-kdf';
import { PrivateKeyError } from './private-key';
import { describePublicKey } from './public-key';
import { encodeString, encodeUint32, WireReader } from './wire-format';

const MAGIC = 'openssh-key-v1\0';
const SUPPORTED_ALGORITHM = /^(ssh-ed25519|ssh-rsa|ecdsa-sha2-nistp\d+)$/;
const SUPPORTED_CIPHER = /^aes(128|192|256)-(ctr|cbc|gcm)(?:@openssh\.com)?$/;
const GCM_TAG_BYTE_COUNT = 16;
/** About four minutes on Hermes. `ssh-keygen` defaults to 16 or 24. */
const MAX_ROUND_COUNT = 1000;

/** The fields of OpenSSH's PROTOCOL.key. */
interface KeyFile {
  cipherName: string;
  kdf: { salt: Buffer; roundCount: number } | null;
  algorithm: string;
  publicKey: Buffer;
  privateSection: Buffer;
  authTag: Buffer | null;
}

function parseKeyFile(data: Buffer): KeyFile {
  try {
    const reader = new WireReader(data);
    reader.readBytes(MAGIC.length);
    const cipherName = reader.readString().toString();
    const kdfName = reader.readString().toString();
    const kdfReader = new WireReader(reader.readString());
    reader.readUint32(); // The key count, which is always 1.
    const publicKey = reader.readString();
    return {
      cipherName,
      kdf:
        kdfName === 'bcrypt'
          ? { salt: kdfReader.readString(), roundCount: kdfReader.readUint32() }
          : null,
      algorithm: describePublicKey(publicKey).algorithm,
      publicKey,
      privateSection: reader.readString(),
      authTag: cipherName.includes('-gcm')
        ? reader.readBytes(GCM_TAG_BYTE_COUNT)
        : null,
    };
  } catch (error) {
    throw new PrivateKeyError('truncated', `Incomplete OpenSSH key: ${error}`);
  }
}

/** Returns null if the authentication tag or the section's two check integers do not match. */
function decryptSection(
  { privateSection, authTag }: KeyFile,
  cipher: string,
  key: Buffer,
  iv: Buffer,
): Buffer | null {
  const decipher = createDecipheriv(cipher, key, iv);
  if (authTag) {
    (decipher as DecipherGCM).setAuthTag(authTag);
  } else {
    decipher.setAutoPadding(false);
  }
  try {
    const section = Buffer.concat([
      decipher.update(privateSection),
      decipher.final(),
    ]);
    return section.readUInt32BE(0) === section.readUInt32BE(4) ? section : null;
  } catch {
    return null;
  }
}

/** Returns the key file without encryption, so that connecting needs no key derivation. */
export async function decryptOpenSshKey(
  data: Buffer,
  passphrase?: string,
  onProgress?: (fraction: number) => void,
): Promise<Buffer> {
  const file = parseKeyFile(data);
  if (!SUPPORTED_ALGORITHM.test(file.algorithm)) {
    throw new PrivateKeyError(
      'unsupportedFormat',
      `Unsupported OpenSSH key: algorithm=${file.algorithm}`,
    );
  }
  if (!file.kdf) {
    return data;
  }
  const [, keyBitCount, mode] = SUPPORTED_CIPHER.exec(file.cipherName) ?? [];
  if (!mode || file.kdf.roundCount > MAX_ROUND_COUNT) {
    throw new PrivateKeyError(
      'unsupportedFormat',
      `Unsupported OpenSSH key: cipherName=${file.cipherName} roundCount=${file.kdf.roundCount}`,
    );
  }
  if (!passphrase) {
    throw new PrivateKeyError(
      'passphraseRequired',
      'Encrypted OpenSSH key requires a passphrase',
    );
  }

  const keyByteCount = Number(keyBitCount) / 8;
  const ivByteCount = mode === 'gcm' ? 12 : 16;
  const secret = await deriveBcryptKey(
    passphrase,
    { ...file.kdf, byteCount: keyByteCount + ivByteCount },
    onProgress,
  );
  const section = decryptSection(
    file,
    `aes-${keyBitCount}-${mode}`,
    secret.subarray(0, keyByteCount),
    secret.subarray(keyByteCount),
  );
  if (!section) {
    throw new PrivateKeyError(
      'wrongPassphrase',
      'Incorrect passphrase for the OpenSSH key',
    );
  }
  return Buffer.concat([
    Buffer.from(MAGIC),
    ...['none', 'none', ''].map(encodeString),
    encodeUint32(1),
    encodeString(file.publicKey),
    encodeString(section),
  ]);
}
