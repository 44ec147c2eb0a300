import { runSessionStatement, type Connector } from './connector';
import type { ServerInfo } from './database-session';
import type { ServerVersion } from './db-driver';
import { readServerInfo } from './server-info';
import { createClosedError } from './session-errors';
import { buildSetupSql } from './session-settings';

const MAX_CONNECTION_COUNT = 4;

export interface PooledConnection {
  handle: string;
  server: ServerInfo;
}

interface Waiter {
  resolve(connection: PooledConnection): void;
  reject(error: unknown): void;
}

/** Lends out up to four read-only connections, which it opens on demand. */
export class ConnectionPool {
  private readonly openingHandles = new Set<string>();
  private readonly idleConnections = new Map<string, PooledConnection>();
  private readonly busyHandles = new Set<string>();
  private readonly waiters: Waiter[] = [];
  private isDraining = false;

  /** Called when the pool is empty and cannot open a connection. */
  onUnavailable?: (error: unknown) => void;

  constructor(private readonly connector: Connector) {}

  /** True if there are connections and each is in use. */
  get isBusy(): boolean {
    return this.busyHandles.size > 0 && this.idleConnections.size === 0;
  }

  /** Resolves to whichever comes first: an idle, a released or a newly opened connection. */
  acquire(): Promise<PooledConnection> {
    if (this.isDraining) {
      return Promise.reject(createClosedError());
    }
    return new Promise((resolve, reject) => {
      this.waiters.push({ resolve, reject });
      // The most recently used connection is the likeliest to have a statement prepared.
      const connection = [...this.idleConnections.values()].pop();
      if (connection) {
        this.idleConnections.delete(connection.handle);
        this.assignConnection(connection);
      } else {
        this.openIfNeeded();
      }
    });
  }

  /** Does nothing for a connection that has been removed. */
  release(connection: PooledConnection): void {
    if (this.busyHandles.delete(connection.handle)) {
      this.assignConnection(connection);
    }
  }

  /** Restores the read-only state in the background, then releases. Discards the connection if that fails. */
  resetAndRelease(connection: PooledConnection): void {
    if (this.busyHandles.has(connection.handle)) {
      this.applySettings(connection.handle, connection.server).then(
        () => this.release(connection),
        () => this.discard(connection.handle),
      );
    }
  }

  /** Takes a connection out of the pool. The caller closes it. */
  remove(handle: string): void {
    if (
      this.busyHandles.delete(handle) ||
      this.idleConnections.delete(handle)
    ) {
      this.openIfNeeded();
    }
  }

  discard(handle: string): Promise<void> {
    this.remove(handle);
    return this.connector.driver.close(handle);
  }

  async discardIdleConnections(): Promise<void> {
    const handles = [...this.idleConnections.keys()];
    await Promise.all(handles.map(handle => this.discard(handle)));
  }

  /** Refuses new requests and closes each connection as soon as it is not in use. */
  drain(): Promise<void> {
    this.isDraining = true;
    this.rejectWaiters(createClosedError());
    return this.discardIdleConnections();
  }

  async close(): Promise<void> {
    await this.drain();
    const handles = [...this.busyHandles, ...this.openingHandles];
    await Promise.all(handles.map(handle => this.discard(handle)));
  }

  private get connectionCount(): number {
    return (
      this.openingHandles.size +
      this.idleConnections.size +
      this.busyHandles.size
    );
  }

  private assignConnection(connection: PooledConnection): void {
    const waiter = this.waiters.shift();
    if (waiter) {
      this.busyHandles.add(connection.handle);
      waiter.resolve(connection);
    } else if (this.isDraining) {
      void this.discard(connection.handle);
    } else {
      this.idleConnections.set(connection.handle, connection);
    }
  }

  private openIfNeeded(): void {
    if (
      this.waiters.length > this.openingHandles.size &&
      this.connectionCount < MAX_CONNECTION_COUNT
    ) {
      void this.openConnection();
    }
  }

  private async openConnection(): Promise<void> {
    const handle = this.connector.createHandle();
    this.openingHandles.add(handle);
    try {
      const version = await this.connector.connect(handle, () =>
        this.discard(handle),
      );
      await this.applySettings(handle, version);
      const server = await readServerInfo(this.connector, handle, version);
      this.openingHandles.delete(handle);
      this.assignConnection({ handle, server });
    } catch (error) {
      this.openingHandles.delete(handle);
      void this.discard(handle);
      // Otherwise the waiters share the remaining connections, as under max_user_connections.
      if (this.connectionCount === 0 && !this.isDraining) {
        this.rejectWaiters(error);
        this.onUnavailable?.(error);
      }
    }
  }

  private async applySettings(
    handle: string,
    version: ServerVersion,
  ): Promise<void> {
    await runSessionStatement(this.connector, handle, buildSetupSql(version));
  }

  private rejectWaiters(error: unknown): void {
    this.waiters.splice(0).forEach(waiter => waiter.reject(error));
  }
}
