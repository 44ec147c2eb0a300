import { runSessionStatement, type Connector } from './connector';
import type { ServerInfo } from './database-session';
import type { ServerVersion } from './db-driver';

/** The upper bits of UUID_SHORT() are the server's start time. Only MySQL has @@server_uuid. */
const SERVER_IDENTITY_SQL =
  "CONCAT_WS(' ', @@hostname, @@port, @@server_id, UUID_SHORT() >> 24 /*!50700 , @@server_uuid */)";

export const SERVER_INFO_SQL = `SELECT @@session.sql_mode, @@session.time_zone, @@system_time_zone, ${SERVER_IDENTITY_SQL}`;

export async function readServerInfo(
  connector: Connector,
  handle: string,
  version: ServerVersion,
): Promise<ServerInfo> {
  const { rows } = await runSessionStatement(
    connector,
    handle,
    SERVER_INFO_SQL,
  );
  const [sqlMode, sessionZone, systemZone, identity] = rows[0] as [
    string,
    string,
    string,
    string,
  ];
  const timeZone = sessionZone === 'SYSTEM' ? systemZone : sessionZone;
  return { ...version, sqlMode, timeZone, identity };
}
