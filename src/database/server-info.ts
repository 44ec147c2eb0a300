import { runSessionStatement, type Connector } from './connector';
import type { ServerInfo } from './database-session';
import type { ServerVersion } from './db-driver';

export const SERVER_SETTINGS_SQL =
  'SELECT @@session.sql_mode, @@session.time_zone, @@system_time_zone';

export async function readServerInfo(
  connector: Connector,
  handle: string,
  version: ServerVersion,
): Promise<ServerInfo> {
  const { rows } = await runSessionStatement(
    connector,
    handle,
    SERVER_SETTINGS_SQL,
  );
  const [sqlMode, sessionZone, systemZone] = rows[0] as [
    string,
    string,
    string,
  ];
  const timeZone = sessionZone === 'SYSTEM' ? systemZone : sessionZone;
  return { ...version, sqlMode, timeZone };
}
