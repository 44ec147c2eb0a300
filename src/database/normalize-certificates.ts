import { toByteArray } from 'base64-js';
import { uniq } from 'es-toolkit';
import { encodePem, findPemBlocks, isCompleteDer } from '../ssh/pem';

export type CertificateErrorCode =
  | 'privateKey'
  | 'truncated'
  | 'notACertificate';

export class CertificateError extends Error {
  override readonly name = 'CertificateError';

  constructor(readonly code: CertificateErrorCode, message: string) {
    super(message);
  }
}

/**
 * Returns the PEM certificates in pasted or saved `text`, in canonical form.
 * Everything else, a private key included, is left out. Throws `CertificateError`.
 */
export function normalizeCertificates(text: string): string {
  const blocks = findPemBlocks(text);
  const certificates = blocks
    .filter(({ label }) => label === 'CERTIFICATE')
    .map(({ label, base64 }, index) => {
      if (!base64 || !isCompleteDer(toByteArray(base64))) {
        throw new CertificateError(
          'truncated',
          `Certificate at index=${index} is truncated or corrupt`,
        );
      }
      return encodePem(label, base64);
    });
  if (certificates.length > 0) {
    return uniq(certificates).join('');
  }
  throw blocks.some(({ label }) => label.includes('PRIVATE KEY'))
    ? new CertificateError('privateKey', 'text is a private key')
    : new CertificateError('notACertificate', 'text has no PEM certificate');
}
