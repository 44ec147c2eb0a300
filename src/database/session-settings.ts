import type { ServerVersion } from './db-driver';

/** The database stops a read after this long. */
export const READ_TIME_LIMIT_MS = 60_000;
/** A statement that waits for a metadata lock blocks other clients of that table. */
const LOCK_WAIT_TIMEOUT_SECONDS = 10;
const UNLIMITED_ROW_COUNT = '18446744073709551615';

function isAtLeastVersion(
  server: ServerVersion,
  minimumVersions: Record<ServerVersion['engine'], string>,
): boolean {
  const parseVersion = (version: string): number =>
    version
      .split('.')
      .reduce((total, part) => total * 1000 + parseInt(part, 10), 0);
  return (
    parseVersion(server.version) >= parseVersion(minimumVersions[server.engine])
  );
}

/** MariaDB's time limit also stops writes, so it is lifted together with the read-only flag. */
function listAccessAssignments(
  server: ServerVersion,
  isReadOnly: boolean,
): string[] {
  const flag = isAtLeastVersion(server, { mysql: '5.7.20', mariadb: '11.1.1' })
    ? 'transaction_read_only'
    : 'tx_read_only';
  const assignments = [`SESSION ${flag} = ${isReadOnly ? 1 : 0}`];
  if (isAtLeastVersion(server, { mysql: '5.7.8', mariadb: '10.1.1' })) {
    const limitMs = isReadOnly ? READ_TIME_LIMIT_MS : 0;
    assignments.push(
      server.engine === 'mysql'
        ? `SESSION max_execution_time = ${limitMs}`
        : `SESSION max_statement_time = ${limitMs / 1000}`,
    );
  }
  return assignments;
}

/** Builds the statement that puts a connection into its normal, read-only state. */
export function buildSetupSql(server: ServerVersion): string {
  return `SET ${[
    'NAMES utf8mb4',
    'SESSION autocommit = 1',
    "SESSION sql_mode = CONCAT_WS(',', NULLIF(@@session.sql_mode, ''), 'STRICT_ALL_TABLES')",
    `SESSION lock_wait_timeout = ${LOCK_WAIT_TIMEOUT_SECONDS}`,
    // A server-wide limit would silently truncate results, the schema included.
    `SESSION sql_select_limit = ${UNLIMITED_ROW_COUNT}`,
    ...listAccessAssignments(server, true),
  ].join(', ')}`;
}

export function buildWriteAccessSql(server: ServerVersion): string {
  return `SET ${listAccessAssignments(server, false).join(', ')}`;
}
