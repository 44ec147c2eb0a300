import { ApiError } from '../api/api-error';
import { describeApiError } from '../api/describe-api-error';
import { DatabaseError } from '../database/database-error';
import { t } from '../i18n';
import type { errors } from '../i18n/en/errors';
import { TunnelError } from '../ssh/tunnel-error';
import { UnreadableRecordError } from '../storage/record-format';
import { ChallengeRejectedError } from './connect-errors';
import type { Connection } from './connection';
import { formatCertificateFingerprint } from './format-fingerprint';

export interface ErrorDescription {
  title: string;
  /** The cause and the remedy. */
  message: string;
  /** The database's own text, or both fingerprints of a changed identity. Show it, but never store or send it. */
  detail?: string;
}

type DescriptionKey = Exclude<keyof typeof errors, 'fingerprintChange'>;

const KEYS_BY_ERROR_NUMBER: Record<number, DescriptionKey> = {
  1040: 'tooManyConnections',
  1044: 'databaseDenied',
  1054: 'unknownName',
  1062: 'duplicateValue',
  1064: 'syntaxError',
  1142: 'permissionDenied',
  1143: 'permissionDenied',
  1146: 'unknownName',
  1203: 'tooManyConnections',
  1205: 'lockConflict',
  1213: 'lockConflict',
  1227: 'permissionDenied',
  1317: 'statementInterrupted',
  1451: 'rowReferenced',
  1452: 'referenceMissing',
  1792: 'writeInRead',
};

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
    const { errorNumber = 0, serverMessage, fingerprint } = error.details;
    const pin = connection?.tlsTrust.pinnedFingerprint;
    return {
      ...getDescription(KEYS_BY_ERROR_NUMBER[errorNumber] ?? error.code),
      detail:
        error.code === 'tlsCertificateChanged'
          ? formatFingerprints(
              pin && formatCertificateFingerprint(pin),
              fingerprint && formatCertificateFingerprint(fingerprint),
            )
          : serverMessage,
    };
  }
  return getDescription(
    error instanceof UnreadableRecordError ? error.code : 'unexpected',
  );
}
