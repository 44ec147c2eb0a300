import type { ServerVersion } from './db-driver';
import type { QueryRequest, QueryResult } from './query';

export const CONNECT_TIMEOUT_MS = 10_000;
/** After this long, screens show "Query timed out" and offer to cancel. */
export const QUERY_TIMEOUT_MS = 30_000;

export interface ServerInfo extends ServerVersion {
  /** The session's `sql_mode`, for `checkStatement`. */
  sqlMode: string;
  /** The zone in which TIMESTAMP values are read and written. */
  timeZone: string;
  /** Differs between servers, and after a restart. A thread id is valid only within one identity. */
  identity: string;
}

/**
 * A pool of connections to one database. Methods reject with `DatabaseError`.
 * Aborting `signal` stops the statement on the server and rejects with `queryCancelled`.
 */
export interface DatabaseSession {
  readonly server: ServerInfo;
  readonly database: string | null;
  readonly isReadOnly: boolean;
  /** Runs a read that Rowbeam built. */
  runRead(request: QueryRequest, signal?: AbortSignal): Promise<QueryResult>;
  /** Runs a generated or hand-written read that passed `checkStatement`. Any 500-row result has `isCapped`. */
  runUserRead(sql: string, signal?: AbortSignal): Promise<QueryResult>;
  /** Runs a confirmed write or DDL statement once. A lost connection gives `writeOutcomeUnknown`. */
  runWrite(request: QueryRequest, signal?: AbortSignal): Promise<QueryResult>;
  /** Checks syntax, tables and columns through PREPARE, without executing. */
  verifyStatement(sql: string, access: 'read' | 'write'): Promise<void>;
}
