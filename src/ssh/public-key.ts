import { createHash } from 'crypto';
import type { HostKey } from './tunnel';
import { WireReader } from './wire-format';

/** Returns the type and fingerprint of a public key in SSH wire format. */
export function describePublicKey(publicKey: Buffer): HostKey {
  const digest = createHash('sha256').update(publicKey).digest('base64');
  return {
    algorithm: new WireReader(publicKey).readString().toString(),
    fingerprint: `SHA256:${digest.replace('=', '')}`,
  };
}
