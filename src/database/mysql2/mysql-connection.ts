import mysql, { type Connection } from 'mysql2';
import type { Duplex } from 'stream';
import type { Transport } from '../../ssh/transport';
import { DatabaseError } from '../database-error';
import type {
  DriverEvent,
  DriverOptions,
  ServerVersion,
  TlsOptions,
} from '../db-driver';
import { buildConnectionConfig } from './connection-config';
import {
  convertFatalError,
  convertQueryError,
  type MysqlError,
  type Phase,
} from './convert-error';
import { isGreetingPrefix, parseServerVersion } from './server-greeting';
import { startVerifiedTls } from './verify-tls';
import { waitUntilSettled } from './wait-until-settled';

/** How long `close` waits for the peer to close after COM_QUIT. */
const QUIT_TIMEOUT_MS = 250;
/** A larger result, such as 500 rows of BLOBs, can exhaust a phone's memory. */
const MAX_RESULT_BYTE_COUNT = 100_000_000;

/** The members that replacing mysql2's TLS upgrade needs. Its version is pinned. */
interface Mysql2Connection extends Connection {
  stream: Duplex;
  packetParser: { execute(chunk: Buffer): void };
  startTLS(onSecure: () => void): void;
}

/** The lifecycle of one connection. Every way in which it ends passes through `releaseResources`. */
export class MysqlConnection {
  /** The reject functions of the pending login and commands. */
  private readonly pendingRejects = new Set<(error: DatabaseError) => void>();
  private phase: Phase = 'dial';
  private resultByteCount = 0;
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
        this.failConnection(new DatabaseError('connectTimeout', message));
      }, connectTimeoutMs);

      socket.on('error', error => this.failConnection(error));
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
      this.resultByteCount = 0;
      command(this.client)
        .finally(() => this.pendingRejects.delete(reject))
        .then(resolve, cause => {
          const error = convertQueryError(cause);
          reject(error);
          if (error.code === 'connectionLost') {
            this.failConnection(error);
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
    this.releaseResources(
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
        this.failConnection(new DatabaseError('protocolMismatch', message));
      }
    });
    const client = mysql.createConnection({
      ...buildConnectionConfig(options),
      stream: socket,
    }) as Mysql2Connection;
    this.client = client;
    client.on('error', error => this.failConnection(error));
    client.once('connect', () =>
      client.stream.on('data', chunk => this.countResultBytes(chunk)),
    );

    const { tls } = options;
    if (tls) {
      // mysql2's own upgrade cannot pin, and skips the name check for an IP address.
      client.startTLS = sendCredentials => {
        this.upgradeToTls(client, tls)
          .then(sendCredentials)
          .catch(error => this.failConnection(error));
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
      .on('error', error => this.failConnection(error));
    this.enterPhase('login');
    this.onEvent({ type: 'tlsVerified' });
  }

  private countResultBytes(chunk: Buffer): void {
    this.resultByteCount += chunk.length;
    if (this.resultByteCount > MAX_RESULT_BYTE_COUNT) {
      const message = `Result exceeded ${MAX_RESULT_BYTE_COUNT} bytes`;
      this.failConnection(new DatabaseError('resultTooLarge', message));
    }
  }

  private enterPhase(phase: Phase): void {
    if (this.phase !== 'closed') {
      this.phase = phase;
    }
  }

  private failConnection(error: MysqlError): void {
    const wasReady = this.phase === 'ready';
    this.releaseResources(convertFatalError(this.phase, error));
    if (wasReady) {
      this.onEvent({ type: 'lost' });
    }
  }

  private releaseResources(error: DatabaseError): void {
    this.phase = 'closed';
    clearTimeout(this.connectTimer);
    this.client?.stream.destroy();
    this.socket?.destroy();
    this.pendingRejects.forEach(reject => reject(error));
    this.pendingRejects.clear();
  }
}
