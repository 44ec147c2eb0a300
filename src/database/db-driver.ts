import type { Address } from '../ssh/tunnel';
import type { QueryRequest, QueryResult } from './query';

export interface TlsOptions {
  /** The name that the certificate must carry. Through a tunnel it differs from the dialled host. */
  hostName: string;
  /** PEM certificates trusted in addition to the bundled roots. */
  ca?: string;
  /** SHA-256 of the server's certificate, in lowercase hex. Replaces chain and name verification. */
  pinnedFingerprint?: string;
}

export interface DriverOptions extends Address {
  username: string;
  password: string;
  database?: string;
  tls?: TlsOptions;
  /** True if `host` and `port` are a tunnel's local port. Permits public key retrieval without TLS. */
  isTunnelled: boolean;
  connectTimeoutMs: number;
}

export type DriverEvent =
  | { type: 'reached' }
  | { type: 'tlsVerified' }
  /** An established connection ended without a call to `close`. */
  | { type: 'lost' };

export interface ServerVersion {
  engine: 'mysql' | 'mariadb';
  /** Such as "10.11.19". */
  version: string;
}

/**
 * Single database connections, addressed by a caller-chosen `handle`.
 * Each runs one statement at a time. Methods reject with `DatabaseError`.
 */
export interface DbDriver {
  connect(
    handle: string,
    options: DriverOptions,
    onEvent: (event: DriverEvent) => void,
  ): Promise<ServerVersion>;
  /** A result with `isCapped` resolves at the first surplus row and closes the connection. */
  runQuery(handle: string, request: QueryRequest): Promise<QueryResult>;
  /** Prepares `sql` on the server and closes the statement. Nothing is executed. */
  prepareStatement(handle: string, sql: string): Promise<void>;
  /**
   * Sends KILL QUERY for `handle` over `controlHandle`, which must be connected to the same server,
   * then closes `handle`. The interrupted `runQuery` rejects with `queryCancelled`, which has an
   * `errorNumber` if the server confirmed that the statement failed. A write that finished first resolves.
   */
  cancelQuery(handle: string, controlHandle: string): Promise<void>;
  /** Closes the socket, aborts a pending `connect` and frees `handle`, also after `lost`. Idempotent. */
  close(handle: string): Promise<void>;
}
