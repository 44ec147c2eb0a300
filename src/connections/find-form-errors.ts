import { isUndefined, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { t } from '../i18n';
import { MAX_NAME_LENGTH } from './connection';
import { normalizeHost, parsePort } from './connection-address';
import type { ConnectionFormValues } from './connection-form';

type FormErrors = Partial<Record<keyof ConnectionFormValues, string>>;

function findNameError(text: string): string | undefined {
  const { length } = [...text.trim()];
  if (length === 0) {
    return t('connections.validation.nameRequired');
  }
  return length > MAX_NAME_LENGTH
    ? t('connections.validation.nameTooLong', { max: MAX_NAME_LENGTH })
    : undefined;
}

function findHostError(text: string): string | undefined {
  const host = normalizeHost(text);
  const isIpv6 = z.ipv6().safeParse(host.replace(/%\w+$/, '')).success;
  if (isIpv6 || /^[\w.-]+$/.test(host)) {
    return undefined;
  }
  if (host === '') {
    return t('connections.validation.hostRequired');
  }
  if (host.includes('://')) {
    return t('connections.validation.hostIsUrl');
  }
  if (host.includes('@')) {
    return t('connections.validation.hostHasUser');
  }
  return /:\d+$/.test(host)
    ? t('connections.validation.hostHasPort')
    : t('connections.validation.hostInvalid');
}

function findPortError(text: string): string | undefined {
  return parsePort(text) === null
    ? t('connections.validation.portInvalid')
    : undefined;
}

function findSshErrors(values: ConnectionFormValues): FormErrors {
  const errors: FormErrors = {
    sshHost: findHostError(values.sshHost),
    sshPort: findPortError(values.sshPort),
  };
  if (values.sshUsername.trim() === '') {
    errors.sshUsername = t('connections.validation.sshUserRequired');
  }
  if (values.sshAuthType === 'password' && values.sshPassword === '') {
    errors.sshPassword = t('connections.validation.sshPasswordRequired');
  }
  if (values.sshAuthType === 'key' && !values.sshKey) {
    errors.sshKey = t('connections.validation.sshKeyRequired');
  }
  return errors;
}

/** Returns a message for each invalid field, in the form's order. */
export function findFormErrors(values: ConnectionFormValues): FormErrors {
  const errors: FormErrors = {
    name: findNameError(values.name),
    host: findHostError(values.host),
    port: findPortError(values.port),
    ...(values.sshEnabled && findSshErrors(values)),
  };
  return omitBy(errors, isUndefined);
}
