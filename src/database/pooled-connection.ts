import type { Connector } from './connector';
import type { ServerInfo } from './database-session';
import { buildSetupSql } from './session-settings';

const SERVER_IDENTITY = "CONCAT_WS(':', @@hostname, @@port, @@server_id)";
export const SERVER_SETTINGS_SQL = `SELECT ${SERVER_IDENTITY}, @@session.sql_mode, @@session.time_zone, @@system_time_zone`;

type SettingsRow = [
  serverIdentity: string,
  sqlMode: string,
  sessionTimeZone: string,
  systemTimeZone: string,
];

export interface PooledConnection {
  handle: string;
  server: ServerInfo;
  /** Tells apart the servers behind a load balancer. */
  serverIdentity: string;
}

async function readSettings(
  { driver }: Connector,
  handle: string,
): Promise<SettingsRow> {
  const { rows } = await driver.runQuery(handle, { sql: SERVER_SETTINGS_SQL });
  return rows[0] as SettingsRow;
}

/** Opens a connection in its normal, read-only state. The caller closes `handle`, also after a failure. */
export async function openPooledConnection(
  connector: Connector,
  handle: string,
  onLost: () => void,
): Promise<PooledConnection> {
  const version = await connector.connect(handle, onLost);
  await connector.driver.runQuery(handle, { sql: buildSetupSql(version) });
  const [serverIdentity, sqlMode, sessionTimeZone, systemTimeZone] =
    await readSettings(connector, handle);
  const timeZone =
    sessionTimeZone === 'SYSTEM' ? systemTimeZone : sessionTimeZone;
  return { handle, server: { ...version, sqlMode, timeZone }, serverIdentity };
}

/**
 * Opens a connection for sending KILL, and resolves to whether it reached the server of `target`.
 * On another server, the same thread id belongs to somebody else. The caller closes `handle`.
 */
export async function openControlConnection(
  connector: Connector,
  handle: string,
  target: PooledConnection,
): Promise<boolean> {
  await connector.connect(handle);
  const [serverIdentity] = await readSettings(connector, handle);
  return serverIdentity === target.serverIdentity;
}
