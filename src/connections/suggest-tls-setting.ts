import { hasErrorCode } from '../database/session-errors';
import { t } from '../i18n';
import type { Connection } from './connection';

/** Returns the change that would resolve `error`. It never suggests an unencrypted direct connection. */
export function suggestTlsSetting(
  error: unknown,
  { useTls, ssh }: Connection,
): { useTls: boolean; label: string } | null {
  if (hasErrorCode(error, 'tlsRequired') && !useTls) {
    return { useTls: true, label: t('connections.tls.turnOn') };
  }
  if (hasErrorCode(error, 'tlsUnsupported') && ssh.enabled) {
    return { useTls: false, label: t('connections.tls.turnOff') };
  }
  return null;
}
