import { CertificateError } from '../database/normalize-certificates';
import { t } from '../i18n';
import { PrivateKeyError } from '../ssh/private-key';
import { ConnectionUrlError } from './parse-connection-url';

/** Far above any private key, and above a hosting provider's CA bundle. */
export const MAX_IMPORT_BYTE_COUNT = 256 * 1024;

/** Names the cause and the remedy of a failure to read a URL, private key or certificate. */
export function describeImportError(error: unknown): string {
  if (error instanceof ConnectionUrlError) {
    return t(`connections.url.errors.${error.code}`);
  }
  if (error instanceof PrivateKeyError) {
    return t(`connections.key.errors.${error.code}`);
  }
  if (error instanceof CertificateError) {
    return t(`connections.ca.errors.${error.code}`);
  }
  return error instanceof RangeError
    ? t('connections.import.tooLarge', { size: MAX_IMPORT_BYTE_COUNT / 1024 })
    : t('connections.import.failed');
}
