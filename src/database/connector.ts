import { CONNECT_TIMEOUT_MS } from './database-session';
import type { DbDriver, ServerVersion } from './db-driver';
import { rejectOnTimeout } from './interrupt-promise';
import type { QueryResult } from './query';
import { createLostError, hasErrorCode } from './session-errors';

/** Opens connections to one database, directly or through a tunnel. */
export interface Connector {
  driver: DbDriver;
  createHandle(): string;
  /** `onLost` is called if the established connection ends by itself. */
  connect(handle: string, onLost?: () => void): Promise<ServerVersion>;
}

/** Runs one of the session's own statements. They return at once, so silence means a dead link. */
export function runSessionStatement(
  { driver }: Connector,
  handle: string,
  sql: string,
): Promise<QueryResult> {
  return rejectOnTimeout(
    driver.runQuery(handle, { sql }),
    CONNECT_TIMEOUT_MS,
    () => createLostError(`No reply within timeoutMs=${CONNECT_TIMEOUT_MS}`),
  );
}

/** Opens and closes a connection. A refusal such as "Too many connections" also proves that the server answers. */
export async function probeServer(connector: Connector): Promise<void> {
  const handle = connector.createHandle();
  try {
    await connector.connect(handle);
  } catch (error) {
    if (!hasErrorCode(error, 'serverError')) {
      throw error;
    }
  } finally {
    await connector.driver.close(handle);
  }
}
