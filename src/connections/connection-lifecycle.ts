import { noop } from 'es-toolkit';
import type { PooledSession } from '../database/pooled-session';
import { createClosedError, createLostError } from '../database/session-errors';
import type { Services } from '../services';
import {
  createOfflineError,
  isConnectCancelled,
  toError,
} from './connect-errors';
import type { ConnectHandlers } from './connect-progress';
import type { Connection } from './connection';
import { IDLE_STATE, type LifecycleState } from './lifecycle-state';
import {
  readSelectedDatabase,
  writeSelectedDatabase,
} from './selected-database';
import { ServerLink, type TransportServices } from './server-link';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

type State = LifecycleState<PooledSession>;

/**
 * The workspace's connection state machine:
 *
 *     idle → connecting → connected | failed
 *     connected → disconnected     link lost, network dropped, or five minutes in the background
 *     disconnected → reconnecting → connected | disconnected
 *     failed → connecting
 *
 * Each loss gets one automatic reconnect, which waits until the app is active and online.
 */
export class ConnectionLifecycle {
  private state: State = IDLE_STATE;
  /** A new object for each `openConnection`, and null while idle. */
  private handlers: ConnectHandlers | null = null;
  private link: ServerLink | null = null;
  private isReconnectPending = false;
  private backgroundStartTime: number | null = null;
  private backgroundTimer?: ReturnType<typeof setTimeout>;
  private latestSwitch?: Promise<PooledSession>;

  constructor(
    private readonly services: TransportServices &
      Pick<Services, 'networkStatus' | 'keyValueStorage'>,
    private readonly onChange: (state: LifecycleState) => void,
  ) {
    services.networkStatus.subscribe(() => this.checkConnection());
  }

  /** Never rejects: resolves once the status is connected, failed or, if cancelled, idle. */
  async openConnection(
    connection: Connection,
    callerHandlers: ConnectHandlers,
  ): Promise<void> {
    const handlers: ConnectHandlers = {
      ...callerHandlers,
      onTrustChange: trusted => {
        this.setState({ connection: trusted });
        callerHandlers.onTrustChange(trusted);
      },
    };
    void this.closeLink();
    this.handlers = handlers;
    const database = connection.database || null;
    this.setState({
      ...IDLE_STATE,
      status: 'connecting',
      connection,
      database,
    });
    if (database === null) {
      // Without a readable choice, the user picks a database again.
      const selected = await readSelectedDatabase(
        this.services.keyValueStorage,
        connection.id,
      ).catch(() => null);
      if (this.handlers !== handlers) {
        return;
      }
      this.setState({ database: selected });
    }
    await this.connect('connecting', IDLE_STATE);
  }

  /** Never rejects. Does nothing unless the status is failed or disconnected. */
  async reconnect(): Promise<void> {
    const { status, error } = this.state;
    if (status === 'failed' || status === 'disconnected') {
      await this.connect(status === 'failed' ? 'connecting' : 'reconnecting', {
        status,
        error,
      });
    }
  }

  disconnect(): Promise<void> {
    const closing = this.closeLink();
    this.handlers = null;
    this.setState(IDLE_STATE);
    return closing;
  }

  /** Rejects, and stays on the current database, if `database` cannot be opened. */
  async selectDatabase(database: string): Promise<void> {
    const { link } = this;
    const { connection, status } = this.state;
    if (!link || !connection || status !== 'connected') {
      throw createClosedError();
    }
    const opening = link.openSession(database);
    this.latestSwitch = opening;
    const session = await opening;
    if (this.latestSwitch !== opening || this.link !== link) {
      return session.close();
    }
    void this.state.session?.drain();
    this.setState({ session, database });
    if (!connection.database) {
      // If the choice is not stored, the user only has to pick again next time.
      await writeSelectedDatabase(
        this.services.keyValueStorage,
        connection.id,
        database,
      ).catch(noop);
    }
  }

  handleAppStateChange(isActive: boolean): void {
    const startTime = this.backgroundStartTime;
    const expireSession = (): void =>
      this.handleLoss(
        createLostError(
          `Background time exceeded timeoutMs=${BACKGROUND_TIMEOUT_MS}`,
        ),
      );

    if (!isActive && startTime === null) {
      this.backgroundStartTime = Date.now();
      this.backgroundTimer = setTimeout(expireSession, BACKGROUND_TIMEOUT_MS);
    } else if (isActive && startTime !== null) {
      clearTimeout(this.backgroundTimer);
      // Timers do not run while the app is suspended.
      if (Date.now() - startTime > BACKGROUND_TIMEOUT_MS) {
        expireSession();
      }
      this.backgroundStartTime = null;
      this.checkConnection();
    }
  }

  private async connect(
    status: 'connecting' | 'reconnecting',
    stateIfCancelled: Partial<State>,
  ): Promise<void> {
    const { connection, database } = this.state;
    const { networkStatus } = this.services;
    if (!connection || !this.handlers) {
      return;
    }
    const link: ServerLink = new ServerLink(
      this.services,
      connection,
      this.handlers,
      error => {
        if (this.link === link) {
          this.handleLoss(error);
        }
      },
    );
    this.link = link;
    this.isReconnectPending = false;
    this.setState({ status, error: null });
    try {
      if (!networkStatus.isOnline()) {
        throw createOfflineError();
      }
      const session = await link.openSessionOrDefault(database);
      if (this.link === link) {
        this.setState({
          status: 'connected',
          session,
          database: session.database,
        });
      }
    } catch (error) {
      if (this.link !== link) {
        return;
      }
      const closing = this.closeLink();
      if (isConnectCancelled(error)) {
        this.setState(stateIfCancelled);
      } else {
        const isOffline = !networkStatus.isOnline();
        this.isReconnectPending = isOffline;
        this.setState({
          status: status === 'connecting' ? 'failed' : 'disconnected',
          error: isOffline ? createOfflineError() : toError(error),
        });
      }
      await closing;
    }
  }

  /** Runs on every resume and network change, either of which can end a socket without notice. */
  private checkConnection(): void {
    const { session } = this.state;
    if (!this.services.networkStatus.isOnline()) {
      this.handleLoss(createOfflineError());
    } else if (session) {
      session.checkHealth().catch(() => {
        if (this.state.session === session) {
          this.handleLoss(createLostError('Database did not answer a ping'));
        }
      });
    } else {
      this.runPendingReconnect();
    }
  }

  private handleLoss(error: unknown): void {
    if (this.state.status !== 'connected') {
      return;
    }
    void this.closeLink();
    this.isReconnectPending = true;
    this.setState({
      status: 'disconnected',
      session: null,
      error: toError(error),
    });
    this.runPendingReconnect();
  }

  private runPendingReconnect(): void {
    if (
      this.isReconnectPending &&
      this.backgroundStartTime === null &&
      this.services.networkStatus.isOnline()
    ) {
      void this.reconnect();
    }
  }

  private async closeLink(): Promise<void> {
    const { link } = this;
    this.link = null;
    this.isReconnectPending = false;
    await link?.close();
  }

  private setState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }
}
