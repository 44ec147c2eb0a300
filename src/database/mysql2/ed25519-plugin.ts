import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { AuthPlugin } from 'mysql2';

const { BASE, Fn: scalarField } = ed25519.Point;

function hashToScalar(...parts: Uint8Array[]): bigint {
  return scalarField.create(bytesToNumberLE(sha512(concatBytes(...parts))));
}

/** Clears the lowest three bits and bit 255, and sets bit 254. */
function clampScalar(bytes: Uint8Array): bigint {
  const bit254 = 2n ** 254n;
  const lowBits = bytesToNumberLE(bytes) % bit254;
  return bit254 + lowBits - (lowBits % 8n);
}

/**
 * RFC 8032, section 5.1.6, with the password as the private key.
 * `ed25519.sign` accepts only a key of 32 bytes.
 */
function signChallenge(password: string, challenge: Uint8Array): Uint8Array {
  const digest = sha512(Buffer.from(password));
  const secretScalar = scalarField.create(clampScalar(digest.subarray(0, 32)));
  const publicKey = BASE.multiply(secretScalar).toBytes();
  const nonce = hashToScalar(digest.subarray(32), challenge);
  const commitment = BASE.multiply(nonce).toBytes();
  const proof = scalarField.create(
    nonce + hashToScalar(commitment, publicKey, challenge) * secretScalar,
  );
  return concatBytes(commitment, scalarField.toBytes(proof));
}

/** MariaDB's `client_ed25519`, which mysql2 lacks. */
export function createEd25519Plugin(password: string): AuthPlugin {
  return () => (challenge: Buffer) =>
    Buffer.from(signChallenge(password, challenge));
}
