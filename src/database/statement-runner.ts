import { noop } from 'es-toolkit';
import type { ConnectionPool, PooledConnection } from './connection-pool';
import type { Connector } from './connector';
import { rejectOnTimeout } from './interrupt-promise';
import type { QueryRequest, QueryResult } from './query';
import { readServerInfo } from './server-info';
import { createCancelledError, createClosedError } from './session-errors';

/** How long closing waits for KILL statements that are under way. */
const KILL_TIMEOUT_ON_CLOSE_MS = 3_000;

/** Runs statements on pooled connections and stops them on the server, over a connection outside the pool. */
export class StatementRunner {
  /** Keyed by the handle of the control connection. */
  private readonly pendingKills = new Map<string, Promise<void>>();

  constructor(
    private readonly connector: Connector,
    private readonly pool: ConnectionPool,
  ) {}

  /** Settles with the statement's own outcome, which can be success even after `signal` is aborted. */
  async runStatement(
    connection: PooledConnection,
    request: QueryRequest,
    signal?: AbortSignal,
  ): Promise<QueryResult> {
    if (signal?.aborted) {
      throw createCancelledError();
    }
    const { handle } = connection;
    let isRunning = true;
    const handleAbort = (): void => this.startKill(connection, () => isRunning);
    signal?.addEventListener('abort', handleAbort);
    try {
      const result = await this.connector.driver.runQuery(handle, request);
      if (result.isCapped) {
        // The server notices a closed socket only when it next sends rows.
        this.pool.remove(handle);
        this.startKill(connection, () => true);
      }
      return result;
    } finally {
      isRunning = false;
      signal?.removeEventListener('abort', handleAbort);
    }
  }

  async close(): Promise<void> {
    await rejectOnTimeout(
      Promise.all(this.pendingKills.values()),
      KILL_TIMEOUT_ON_CLOSE_MS,
      createClosedError,
    ).catch(noop);
    const handles = [...this.pendingKills.keys()];
    await Promise.all(
      handles.map(handle => this.connector.driver.close(handle)),
    );
  }

  private startKill(
    connection: PooledConnection,
    isRunning: () => boolean,
  ): void {
    const controlHandle = this.connector.createHandle();
    this.pendingKills.set(
      controlHandle,
      this.killStatement(connection, controlHandle, isRunning).finally(() =>
        this.pendingKills.delete(controlHandle),
      ),
    );
  }

  /** If KILL cannot be sent, closing the connection still ends the wait for the statement. */
  private async killStatement(
    { handle, server }: PooledConnection,
    controlHandle: string,
    isRunning: () => boolean,
  ): Promise<void> {
    const { driver } = this.connector;
    const controlServer = await this.connector
      .connect(controlHandle)
      .then(version => readServerInfo(this.connector, controlHandle, version))
      .catch(() => null);
    if (isRunning()) {
      // The connection is never reused, so a late KILL cannot hit another statement.
      this.pool.remove(handle);
      // Behind a load balancer or after a restart, the thread id can be another client's.
      if (controlServer?.identity === server.identity) {
        await driver.cancelQuery(handle, controlHandle).catch(noop);
      }
      await driver.close(handle);
    }
    await driver.close(controlHandle);
  }
}
