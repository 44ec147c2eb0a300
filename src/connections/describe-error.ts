import { ApiError } from '../api/api-error';
import { describeApiError } from '../api/describe-api-error';
import { DatabaseError } from '../database/database-error';
import { t } from '../i18n';
import type { errors } from '../i18n/en/errors';
import { TunnelError } from '../ssh/tunnel-error';
import { UnreadableRecordError } from '../storage/record-format';
import { ChallengeRejectedError, isDatabaseRefused } from './connect-errors';
import type { Connection } from './connection';

export interface ErrorDescription {
  title: string;
  /** The cause and the remedy. */
  message: string;
  /** The database's own text, or both fingerprints of a changed identity. Show it, but never store or send it. */
  detail?: string;
}

type DescriptionKey = Exclude<keyof typeof errors, 'fingerprintChange'>;

function getDescription(key: DescriptionKey): ErrorDescription {
  return {
    title: t(`errors.${key}.title`),
    message: t(`errors.${key}.message`),
  };
}

function formatFingerprints(
  trusted?: string,
  received?: string,
): string | undefined {
  return trusted && received
    ? t('errors.fingerprintChange', { trusted, received })
    : received;
}

function describeTunnelError(
  error: TunnelError,
  ssh?: Connection['ssh'],
): ErrorDescription {
  if (error instanceof ChallengeRejectedError) {
    return getDescription('sshCodeRejected');
  }
  const description = getDescription(error.code);
  if (error.code === 'sshAuthenticationFailed' && ssh) {
    description.message = t(`errors.sshAuthenticationFailed.${ssh.authType}`, {
      user: ssh.username,
    });
  } else if (error.code === 'sshHostKeyChanged') {
    description.detail = formatFingerprints(
      ssh?.hostKey?.fingerprint,
      error.details.hostKey?.fingerprint,
    );
  }
  return description;
}

function getDatabaseErrorKey(
  error: DatabaseError,
  connection?: Connection | null,
): DescriptionKey {
  const isFromServer = error.details.errorNumber !== undefined;
  if (error.code === 'readOnly' && (connection?.isReadOnly || !isFromServer)) {
    return 'readOnlyConnection';
  }
  if (error.code === 'queryCancelled' && isFromServer) {
    return 'statementInterrupted';
  }
  if (error.code !== 'unknownDatabase' && isDatabaseRefused(error)) {
    return 'databaseDenied';
  }
  return error.code;
}

/** Puts an error into the user's words. `connection` makes some descriptions more specific. */
export function describeError(
  error: unknown,
  connection?: Connection | null,
): ErrorDescription {
  if (error instanceof ApiError) {
    return describeApiError(error);
  }
  if (error instanceof TunnelError) {
    return describeTunnelError(error, connection?.ssh);
  }
  if (error instanceof DatabaseError) {
    const { serverMessage, fingerprint } = error.details;
    return {
      ...getDescription(getDatabaseErrorKey(error, connection)),
      detail:
        error.code === 'tlsCertificateChanged'
          ? formatFingerprints(
              connection?.tlsTrust.pinnedFingerprint,
              fingerprint,
            )
          : serverMessage,
    };
  }
  return getDescription(
    error instanceof UnreadableRecordError ? error.code : 'unexpected',
  );
}
