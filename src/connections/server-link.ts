import type { Connector } from '../database/connector';
import { CONNECT_TIMEOUT_MS } from '../database/database-session';
import type { DriverEvent, ServerVersion } from '../database/db-driver';
import { formatServerVersion } from '../database/format-server-version';
import { rejectOnTimeout } from '../database/interrupt-promise';
import { PooledSession } from '../database/pooled-session';
import { hasErrorCode } from '../database/session-errors';
import type { Services } from '../services';
import type { Address } from '../ssh/tunnel';
import { TunnelError } from '../ssh/tunnel-error';
import { ConnectAttempt } from './connect-attempt';
import { isDatabaseRefused } from './connect-errors';
import type { ConnectHandlers } from './connect-progress';
import { connectTunnel } from './connect-tunnel';
import type { Connection } from './connection';

export type TransportServices = Pick<
  Services,
  'dbDriver' | 'tunnel' | 'createId'
>;

/** Owns what is open for one saved connection: its SSH session, if any, and the database sessions over it. */
export class ServerLink {
  private readonly tunnelId: string;
  private readonly closeController = new AbortController();
  private readonly attempt: ConnectAttempt;
  private readonly sessions: PooledSession[] = [];
  private tunnelReady?: Promise<void>;

  constructor(
    private readonly services: TransportServices,
    connection: Connection,
    handlers: ConnectHandlers,
    private readonly onLost: (error: unknown) => void,
  ) {
    this.tunnelId = services.createId();
    this.attempt = new ConnectAttempt(
      connection,
      handlers,
      this.closeController.signal,
    );
  }

  /** The first call logs in to the SSH server, and later calls reuse that SSH session. */
  async openSession(database: string | null): Promise<PooledSession> {
    const { attempt } = this;
    if (attempt.connection.ssh.enabled) {
      this.tunnelReady ??= connectTunnel(
        this.services.tunnel,
        this.tunnelId,
        attempt,
        this.onLost,
      );
      await this.tunnelReady;
    }
    const session = await this.openPool(database).catch(async error => {
      await this.confirmUnknownCertificate(error);
      return this.openPool(database);
    });
    this.sessions.push(session);
    if (this.closeController.signal.aborted) {
      await session.close();
    }
    attempt.throwIfCancelled();
    attempt.completeStep('databaseLogin', formatServerVersion(session.server));
    return session;
  }

  /** Opens the connection's default database, or none, if `database` has been dropped or its access revoked. */
  openSessionOrDefault(database: string | null): Promise<PooledSession> {
    const defaultDatabase = this.attempt.connection.database || null;
    return this.openSession(database).catch(error =>
      database !== defaultDatabase && isDatabaseRefused(error)
        ? this.openSession(defaultDatabase)
        : Promise.reject(error),
    );
  }

  /** Also cancels a pending `openSession`. */
  async close(): Promise<void> {
    this.closeController.abort();
    // Sessions close first because they stop their reads through the tunnel.
    await Promise.all(this.sessions.map(session => session.close()));
    if (this.tunnelReady) {
      await this.services.tunnel.close(this.tunnelId);
    }
  }

  private get connectTimeoutMs(): number {
    return this.sessions.length === 0
      ? this.attempt.remainingTimeMs
      : CONNECT_TIMEOUT_MS;
  }

  private async openPool(database: string | null): Promise<PooledSession> {
    this.attempt.throwIfCancelled();
    const connector: Connector = {
      driver: this.services.dbDriver,
      createHandle: this.services.createId,
      connect: (handle, onLost) =>
        this.connectDatabase(handle, database, onLost),
    };
    const { isReadOnly } = this.attempt.connection;
    return PooledSession.open(connector, {
      database,
      isReadOnly,
      signal: this.closeController.signal,
      onLost: this.onLost,
    });
  }

  private async connectDatabase(
    handle: string,
    database: string | null,
    onLost?: () => void,
  ): Promise<ServerVersion> {
    const { host, port, username, password, useTls, tlsTrust, ssh } =
      this.attempt.connection;
    const { ca, pinnedFingerprint } = tlsTrust;
    const address = ssh.enabled
      ? await this.forwardPort({ host, port })
      : { host, port };
    return this.services.dbDriver.connect(
      handle,
      {
        ...address,
        username,
        password,
        database: database ?? undefined,
        tls: useTls ? { hostName: host, ca, pinnedFingerprint } : undefined,
        isTunnelled: ssh.enabled,
        connectTimeoutMs: this.connectTimeoutMs,
      },
      event =>
        event.type === 'lost' ? onLost?.() : this.recordProgress(event),
    );
  }

  private async forwardPort(target: Address): Promise<Address> {
    const timeoutMs = this.connectTimeoutMs;
    const port = await rejectOnTimeout(
      this.services.tunnel.openLocalPort(this.tunnelId, target),
      timeoutMs,
      () =>
        new TunnelError(
          'sshTargetUnreachable',
          `SSH forwarding exceeded timeoutMs=${timeoutMs}`,
        ),
    );
    this.attempt.completeStep('sshForwarding');
    return { host: '127.0.0.1', port };
  }

  private recordProgress(event: DriverEvent): void {
    if (event.type === 'reached') {
      this.attempt.completeStep('databaseReached');
      return;
    }
    this.attempt.completeStep('tls');
    const { tlsTrust } = this.attempt.connection;
    if (!tlsTrust.hasVerified && !tlsTrust.pinnedFingerprint) {
      this.attempt.updateTrust({
        tlsTrust: { ...tlsTrust, hasVerified: true },
      });
    }
  }

  /** Offers to pin a certificate only while nothing else vouches for the server. Rethrows any other `error`. */
  private async confirmUnknownCertificate(error: unknown): Promise<void> {
    const { host, tlsTrust } = this.attempt.connection;
    const fingerprint =
      hasErrorCode(error, 'tlsUnknownIssuer') && error.details.fingerprint;
    const isFirstUse =
      !tlsTrust.hasVerified && !tlsTrust.pinnedFingerprint && !tlsTrust.ca;
    if (!fingerprint || !isFirstUse) {
      throw error;
    }
    await this.attempt.confirmTrust(
      prompts => prompts.confirmCertificate(host, fingerprint),
      { tlsTrust: { pinnedFingerprint: fingerprint } },
    );
  }
}
