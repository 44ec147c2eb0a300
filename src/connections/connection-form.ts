import { isUndefined, omitBy } from 'es-toolkit';
import {
  DEFAULT_DATABASE_PORT,
  DEFAULT_SSH_PORT,
  type Connection,
} from './connection';
import {
  identifyDatabaseServer,
  identifySshServer,
  normalizeHost,
  parsePort,
} from './connection-address';
import { truncateName } from './connection-name';
import type { ConnectionUrlFields } from './parse-connection-url';

type SshSettings = Connection['ssh'];

export interface SshKey {
  privateKey: string;
  passphrase?: string;
}

/** Trust applies only while the form names `server`, so changing the host resets it and changing back restores it. */
interface TrustValues {
  trustedHostKey: { server: string; hostKey: SshSettings['hostKey'] } | null;
  trustedCertificate:
    | ({ server: string } & Omit<Connection['tlsTrust'], 'ca'>)
    | null;
}

/** A connection as the editor holds it, with text as it was typed. */
export interface ConnectionFormValues
  extends Omit<Connection, 'port' | 'database' | 'tlsTrust' | 'ssh'>,
    TrustValues {
  port: string;
  database: string;
  ca: string;
  sshEnabled: boolean;
  sshHost: string;
  sshPort: string;
  sshUsername: string;
  sshAuthType: SshSettings['authType'];
  sshPassword: string;
  sshKey: SshKey | null;
}

export function createBlankConnection(id: string): Connection {
  return {
    id,
    name: '',
    engine: 'mysql',
    host: '',
    port: DEFAULT_DATABASE_PORT,
    username: '',
    password: '',
    useTls: true,
    tlsTrust: {},
    ssh: {
      enabled: false,
      host: '',
      port: DEFAULT_SSH_PORT,
      username: '',
      authType: 'password',
    },
    isReadOnly: false,
    color: 'blue',
    createdAt: new Date().toISOString(),
  };
}

export function toTrustValues(connection: Connection): TrustValues {
  const { hostKey } = connection.ssh;
  const { pinnedFingerprint, hasVerified } = connection.tlsTrust;
  return {
    trustedHostKey: hostKey
      ? { server: identifySshServer(connection), hostKey }
      : null,
    trustedCertificate:
      pinnedFingerprint || hasVerified
        ? {
            server: identifyDatabaseServer(connection),
            pinnedFingerprint,
            hasVerified,
          }
        : null,
  };
}

export function toFormValues(connection: Connection): ConnectionFormValues {
  const { ssh, tlsTrust, port, database = '', ...fields } = connection;
  const { privateKey, passphrase } = ssh;
  return {
    ...fields,
    ...toTrustValues(connection),
    port: String(port),
    database,
    ca: tlsTrust.ca ?? '',
    sshEnabled: ssh.enabled,
    sshHost: ssh.host,
    sshPort: String(ssh.port),
    sshUsername: ssh.username,
    sshAuthType: ssh.authType,
    sshPassword: ssh.password ?? '',
    sshKey: privateKey ? { privateKey, passphrase } : null,
  };
}

/** Keeps only the secret of the chosen sign-in method. */
function toSshSettings(values: ConnectionFormValues): SshSettings {
  const usesKey = values.sshAuthType === 'key';
  const key = usesKey ? values.sshKey : null;
  return {
    enabled: values.sshEnabled,
    host: normalizeHost(values.sshHost),
    port: parsePort(values.sshPort) ?? DEFAULT_SSH_PORT,
    username: values.sshUsername.trim(),
    authType: values.sshAuthType,
    password: usesKey ? undefined : values.sshPassword || undefined,
    privateKey: key?.privateKey,
    passphrase: key?.passphrase,
  };
}

/** Trims everything except passwords. Call `findFormErrors` before saving the result. */
export function toConnection(values: ConnectionFormValues): Connection {
  const { trustedHostKey, trustedCertificate } = values;
  const route = {
    host: normalizeHost(values.host),
    port: parsePort(values.port) ?? DEFAULT_DATABASE_PORT,
    ssh: toSshSettings(values),
  };
  const hostKey =
    trustedHostKey?.server === identifySshServer(route)
      ? trustedHostKey.hostKey
      : undefined;
  const certificate =
    trustedCertificate?.server === identifyDatabaseServer(route)
      ? trustedCertificate
      : undefined;
  const tlsTrust = {
    ca: values.ca || undefined,
    pinnedFingerprint: certificate?.pinnedFingerprint,
    hasVerified: certificate?.hasVerified,
  };
  return {
    ...route,
    id: values.id,
    name: values.name.trim(),
    engine: values.engine,
    username: values.username.trim(),
    password: values.password,
    database: values.database.trim() || undefined,
    useTls: values.useTls,
    tlsTrust: omitBy(tlsTrust, isUndefined),
    ssh: { ...route.ssh, hostKey },
    isReadOnly: values.isReadOnly,
    color: values.color,
    createdAt: values.createdAt,
  };
}

/** Returns the values that a pasted URL changes. The password is always replaced, so it never reaches another host. */
export function toUrlValues(
  fields: ConnectionUrlFields,
  current: ConnectionFormValues,
): Partial<ConnectionFormValues> {
  return {
    ...fields,
    name: current.name.trim() || truncateName(fields.database ?? fields.host),
    port: String(fields.port),
    database: fields.database ?? '',
    useTls: fields.useTls ?? current.useTls,
  };
}
