import { MAX_ROW_COUNT } from '../sql/plan-row-limit';
import { ConnectionPool, type PooledConnection } from './connection-pool';
import { probeServer, runSessionStatement, type Connector } from './connector';
import { DatabaseError } from './database-error';
import type { DatabaseSession, ServerInfo } from './database-session';
import { rejectOnAbort, rejectOnTimeout } from './interrupt-promise';
import type { QueryRequest, QueryResult } from './query';
import {
  convertWriteError,
  createCancelledError,
  createConnectCancelledError,
  createLostError,
  createTimeoutError,
  isConnectionDead,
} from './session-errors';
import { buildWriteAccessSql, READ_TIME_LIMIT_MS } from './session-settings';
import { StatementRunner } from './statement-runner';

/** Covers what the database's own limit misses: a dead link and, on MySQL, statements other than SELECT. */
const READ_TIMEOUT_MS = READ_TIME_LIMIT_MS + 5_000;
/** PREPARE waits for nothing but a lock, and the server ends that wait sooner. */
const PREPARE_TIMEOUT_MS = 15_000;
const PING_TIMEOUT_MS = 5_000;

interface SessionOptions {
  database: string | null;
  isReadOnly: boolean;
  /** Cancels opening. */
  signal: AbortSignal;
  /** Called if the open session has no connection left and cannot open one. */
  onLost(error: unknown): void;
}

interface ReadOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** True if the statement could have cleared the read-only flag through a stored function. */
  needsReset?: boolean;
}

export class PooledSession implements DatabaseSession {
  private readonly runner: StatementRunner;
  private readonly runningReads = new Set<AbortController>();

  private constructor(
    private readonly connector: Connector,
    private readonly pool: ConnectionPool,
    readonly server: ServerInfo,
    readonly database: string | null,
    readonly isReadOnly: boolean,
  ) {
    this.runner = new StatementRunner(connector, pool);
  }

  /** Opens the first connection. */
  static async open(
    connector: Connector,
    { database, isReadOnly, signal, onLost }: SessionOptions,
  ): Promise<PooledSession> {
    const pool = new ConnectionPool(connector);
    try {
      const connection = await rejectOnAbort(
        pool.acquire(),
        signal,
        createConnectCancelledError,
      );
      pool.release(connection);
      pool.onUnavailable = onLost;
      const { server } = connection;
      return new PooledSession(connector, pool, server, database, isReadOnly);
    } catch (error) {
      await pool.close();
      throw error;
    }
  }

  runRead(request: QueryRequest, signal?: AbortSignal): Promise<QueryResult> {
    return this.executeRead(request, { signal });
  }

  async runUserRead(sql: string, signal?: AbortSignal): Promise<QueryResult> {
    const result = await this.executeRead(
      { sql, maxRowCount: MAX_ROW_COUNT },
      { signal, needsReset: true },
    );
    return { ...result, isCapped: result.rows.length >= MAX_ROW_COUNT };
  }

  runWrite(request: QueryRequest, signal?: AbortSignal): Promise<QueryResult> {
    let isSent = false;
    const outcome = this.runWithWriteAccess(connection => {
      isSent = !signal?.aborted;
      return this.runner.runStatement(connection, request, signal);
    }).catch(error =>
      Promise.reject(isSent ? convertWriteError(error) : error),
    );
    // Once the statement is sent, only the server's reply tells whether the cancel took effect.
    return rejectOnAbort(outcome, signal, createCancelledError).catch(error =>
      isSent ? outcome : Promise.reject(error),
    );
  }

  async verifyStatement(sql: string, access: 'read' | 'write'): Promise<void> {
    const prepareStatement = ({ handle }: PooledConnection): Promise<void> =>
      rejectOnTimeout(
        this.connector.driver.prepareStatement(handle, sql),
        PREPARE_TIMEOUT_MS,
        () => {
          void this.pool.discard(handle);
          return createLostError(
            `PREPARE exceeded timeoutMs=${PREPARE_TIMEOUT_MS}`,
          );
        },
      );
    if (access === 'write') {
      return this.runWithWriteAccess(prepareStatement);
    }
    return this.retryIfStale(connection =>
      prepareStatement(connection).finally(() => this.pool.release(connection)),
    );
  }

  /** Rejects if the database does not answer. */
  async checkHealth(): Promise<void> {
    if (this.pool.isBusy) {
      // A pooled ping could time out merely by waiting for a slow statement.
      await probeServer(this.connector);
    } else {
      await this.executeRead({ sql: 'DO 1' }, { timeoutMs: PING_TIMEOUT_MS });
    }
  }

  /** Refuses new statements and lets the running ones finish. */
  drain(): Promise<void> {
    return this.pool.drain();
  }

  /** Stops running reads on the server and closes every connection. */
  async close(): Promise<void> {
    this.runningReads.forEach(read => read.abort());
    await this.pool.drain();
    await this.runner.close();
    await this.pool.close();
  }

  /** Rejects as soon as the read is interrupted, and stops it on the server in the background. */
  private async executeRead(
    request: QueryRequest,
    { signal, timeoutMs = READ_TIMEOUT_MS, needsReset }: ReadOptions,
  ): Promise<QueryResult> {
    if (signal?.aborted) {
      throw createCancelledError();
    }
    const read = new AbortController();
    const abortRead = (): void => read.abort();
    this.runningReads.add(read);
    signal?.addEventListener('abort', abortRead);
    const result = this.retryIfStale(connection =>
      this.runner
        .runStatement(connection, request, read.signal)
        .finally(() =>
          needsReset
            ? this.pool.resetAndRelease(connection)
            : this.pool.release(connection),
        ),
    );
    const createAbortError = (): Error =>
      signal?.aborted
        ? createCancelledError()
        : createLostError('Session closed during a read');
    try {
      return await rejectOnTimeout(
        rejectOnAbort(result, read.signal, createAbortError),
        timeoutMs,
        () => createTimeoutError(timeoutMs),
      );
    } finally {
      signal?.removeEventListener('abort', abortRead);
      this.runningReads.delete(read);
      abortRead();
    }
  }

  /** The only function that lifts the read-only flag. Lifting it also proves that the connection is alive. */
  private async runWithWriteAccess<Result>(
    operation: (connection: PooledConnection) => Promise<Result>,
  ): Promise<Result> {
    if (this.isReadOnly) {
      throw new DatabaseError('readOnly', 'Connection has isReadOnly=true');
    }
    const sql = buildWriteAccessSql(this.server);
    const connection = await this.retryIfStale(async candidate => {
      try {
        await runSessionStatement(this.connector, candidate.handle, sql);
        return candidate;
      } catch (error) {
        void this.pool.discard(candidate.handle);
        throw error;
      }
    });
    return operation(connection).finally(() =>
      this.pool.resetAndRelease(connection),
    );
  }

  /** Runs `operation`, which releases the connection, once more if the connection turns out to be dead. */
  private async retryIfStale<Result>(
    operation: (connection: PooledConnection) => Promise<Result>,
  ): Promise<Result> {
    const connection = await this.pool.acquire();
    try {
      return await operation(connection);
    } catch (error) {
      if (!isConnectionDead(error)) {
        throw error;
      }
      void this.pool.discard(connection.handle);
      // Whatever ended this connection has probably ended the idle ones too.
      void this.pool.discardIdleConnections();
      return operation(await this.pool.acquire());
    }
  }
}
