import type { ServerInfo } from './database-session';
import type { DbDriver, ServerVersion } from './db-driver';

export const SERVER_SETTINGS_SQL =
  'SELECT @@session.sql_mode, @@session.time_zone, @@system_time_zone';

export async function readServerInfo(
  driver: DbDriver,
  handle: string,
  version: ServerVersion,
): Promise<ServerInfo> {
  const { rows } = await driver.runQuery(handle, { sql: SERVER_SETTINGS_SQL });
  const [sqlMode, sessionZone, systemZone] = rows[0] as [
    string,
    string,
    string,
  ];
  const timeZone = sessionZone === 'SYSTEM' ? systemZone : sessionZone;
  return { ...version, sqlMode, timeZone };
}
