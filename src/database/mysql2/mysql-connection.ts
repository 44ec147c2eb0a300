import mysql, { type Connection } from 'mysql2';
import type { Duplex } from 'stream';
import {
  classifyDialError,
  type DialFailure,
  type Transport,
} from '../../ssh/transport';
import { DatabaseError, type DatabaseErrorCode } from '../database-error';
import type {
  DriverEvent,
  DriverOptions,
  ServerVersion,
  TlsOptions,
} from '../db-driver';
import { buildConnectionConfig } from './connection-config';
import {
  convertLoginError,
  convertQueryError,
  type MysqlError,
} from './convert-error';
import { isGreetingPrefix, parseServerVersion } from './server-greeting';
import { startVerifiedTls } from './verify-tls';
import { waitUntilSettled } from './wait-until-settled';

/** How long `close` waits for the peer to close after COM_QUIT. */
const QUIT_TIMEOUT_MS = 250;

type Phase = 'dial' | 'login' | 'tls' | 'ready' | 'closed';

/** The members that replacing mysql2's TLS upgrade needs. Its version is pinned. */
interface Mysql2Connection extends Connection {
  stream: Duplex;
  packetParser: { execute(chunk: Buffer): void };
  startTLS(onSecure: () => void): void;
}

const DIAL_ERROR_CODES: Record<DialFailure, DatabaseErrorCode> = {
  hostNotFound: 'hostNotFound',
  timeout: 'connectTimeout',
  unreachable: 'unreachable',
};

/** Leaves out the error's own message, which can name the host. */
function convertFatalError(phase: Phase, error: MysqlError): DatabaseError {
  if (error instanceof DatabaseError) {
    return error;
  }
  const message = `Connection failed: phase=${phase} code=${error.code}`;
  switch (phase) {
    case 'dial':
      return new DatabaseError(
        DIAL_ERROR_CODES[classifyDialError(error)],
        message,
      );
    case 'login':
      return convertLoginError(error);
    case 'tls':
      return new DatabaseError('tlsFailed', message);
    default:
      return new DatabaseError('connectionLost', message);
  }
}

/** The lifecycle of one connection. Every way in which it ends passes through `terminate`. */
export class MysqlConnection {
  /** The reject functions of the pending login and commands. */
  private readonly pendingRejects = new Set<(error: DatabaseError) => void>();
  private phase: Phase = 'dial';
  private socket?: Duplex;
  private client?: Mysql2Connection;
  private connectTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly transport: Transport,
    private readonly onEvent: (event: DriverEvent) => void,
  ) {}

  /** The server's id for this connection, as KILL takes it. 0 before login. */
  get threadId(): number {
    return this.client?.threadId ?? 0;
  }

  open(options: DriverOptions): Promise<ServerVersion> {
    const { host, port, connectTimeoutMs } = options;
    return new Promise((resolve, reject) => {
      this.pendingRejects.add(reject);
      const socket = this.transport.openSocket(
        { host, port },
        connectTimeoutMs,
      );
      this.socket = socket;
      this.connectTimer = setTimeout(() => {
        const message = `Login exceeded connectTimeoutMs=${connectTimeoutMs}`;
        this.fail(new DatabaseError('connectTimeout', message));
      }, connectTimeoutMs);

      socket.on('error', error => this.fail(error));
      socket.once('connect', () => {
        this.startLogin(socket, options).once('connect', greeting => {
          clearTimeout(this.connectTimer);
          this.pendingRejects.delete(reject);
          this.enterPhase('ready');
          resolve(parseServerVersion(greeting.serverVersion));
        });
        this.onEvent({ type: 'reached' });
      });
    });
  }

  /** Runs `command`, and rejects as soon as the connection ends. */
  runCommand<Result>(
    command: (client: Connection) => Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.phase !== 'ready' || !this.client) {
        const message = `Cannot run a command in phase=${this.phase}`;
        throw new DatabaseError('notConnected', message);
      }
      this.pendingRejects.add(reject);
      command(this.client)
        .finally(() => this.pendingRejects.delete(reject))
        .then(resolve, cause => {
          const error = convertQueryError(cause);
          reject(error);
          if (error.code === 'connectionLost') {
            this.fail(error);
          }
        });
    });
  }

  /** Sends COM_QUIT if idle, so that the server does not log an aborted connection. */
  async close(): Promise<void> {
    const { client, socket } = this;
    if (this.phase === 'ready' && this.pendingRejects.size === 0 && client) {
      this.phase = 'closed';
      client.end();
      client.stream.end();
      await waitUntilSettled(
        new Promise(resolve => socket?.once('close', resolve)),
        QUIT_TIMEOUT_MS,
      );
    }
    this.destroy();
  }

  /** Closes the socket at once, without a `lost` event. */
  destroy(): void {
    this.terminate(
      new DatabaseError(
        this.phase === 'ready' ? 'connectionLost' : 'connectCancelled',
        `Connection was closed in phase=${this.phase}`,
      ),
    );
  }

  private startLogin(socket: Duplex, options: DriverOptions): Connection {
    this.enterPhase('login');
    socket.once('data', chunk => {
      if (!isGreetingPrefix(chunk)) {
        const message = 'Peer sent no MySQL greeting';
        this.fail(new DatabaseError('protocolMismatch', message));
      }
    });
    const client = mysql.createConnection({
      ...buildConnectionConfig(options),
      stream: socket,
    }) as Mysql2Connection;
    this.client = client;
    client.on('error', error => this.fail(error));

    const { tls } = options;
    if (tls) {
      // mysql2's own upgrade cannot pin, and skips the name check for an IP address.
      client.startTLS = sendCredentials => {
        this.upgradeToTls(client, tls)
          .then(sendCredentials)
          .catch(error => this.fail(error));
      };
    }
    return client;
  }

  private async upgradeToTls(
    client: Mysql2Connection,
    options: TlsOptions,
  ): Promise<void> {
    this.enterPhase('tls');
    const socket = client.stream.removeAllListeners('data');
    client.stream = await startVerifiedTls(this.transport, socket, options);
    client.stream
      .on('data', chunk => client.packetParser.execute(chunk))
      .on('error', error => this.fail(error));
    this.enterPhase('login');
    this.onEvent({ type: 'tlsVerified' });
  }

  private enterPhase(phase: Phase): void {
    if (this.phase !== 'closed') {
      this.phase = phase;
    }
  }

  private fail(error: MysqlError): void {
    const wasReady = this.phase === 'ready';
    this.terminate(convertFatalError(this.phase, error));
    if (wasReady) {
      this.onEvent({ type: 'lost' });
    }
  }

  private terminate(error: DatabaseError): void {
    this.phase = 'closed';
    clearTimeout(this.connectTimer);
    this.client?.stream.destroy();
    this.socket?.destroy();
    this.pendingRejects.forEach(reject => reject(error));
    this.pendingRejects.clear();
  }
}
