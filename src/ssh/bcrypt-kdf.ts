import { hash as hashBcrypt } from 'bcrypt-pbkdf';
import { createHash } from 'crypto';
import { delay } from 'es-toolkit';
import { encodeUint32 } from './wire-format';

const BLOCK_BYTE_COUNT = 32;

interface KdfOptions {
  salt: Buffer;
  roundCount: number;
  byteCount: number;
}

function hashSha512(data: Uint8Array): Uint8Array {
  return new Uint8Array(createHash('sha512').update(data).digest());
}

/**
 * OpenSSH's bcrypt_pbkdf, yielding to the event loop after each hash.
 * The library's own loop blocks Hermes for seconds.
 */
export async function deriveBcryptKey(
  passphrase: string,
  { salt, roundCount, byteCount }: KdfOptions,
  onProgress?: (fraction: number) => void,
): Promise<Buffer> {
  const key = Buffer.alloc(byteCount);
  const blockCount = Math.ceil(byteCount / BLOCK_BYTE_COUNT);
  const passphraseDigest = hashSha512(Buffer.from(passphrase));

  for (let block = 0; block < blockCount; block++) {
    let input: Uint8Array = Buffer.concat([salt, encodeUint32(block + 1)]);
    for (let round = 1; round <= roundCount; round++) {
      const output = new Uint8Array(BLOCK_BYTE_COUNT);
      hashBcrypt(passphraseDigest, hashSha512(input), output);
      // The blocks are interleaved in the key.
      for (let index = 0; index * blockCount + block < byteCount; index++) {
        // eslint-disable-next-line no-bitwise
        key[index * blockCount + block]! ^= output[index]!;
      }
      input = output;
      onProgress?.((block * roundCount + round) / (blockCount * roundCount));
      await delay(0);
    }
  }
  return key;
}
