import type { ClientErrorExtensions } from 'ssh2';
import Client from 'ssh2/lib/client';
import type { Duplex } from 'stream';
import { createPasswordResponder } from './authentication';
import { buildClientConfig } from './client-config';
import { forwardLocalPort } from './forward-local-port';
import { describePublicKey } from './public-key';
import { monitorInactivity, readServerSoftware } from './socket-monitors';
import {
  classifyDialError,
  type DialFailure,
  type Transport,
} from './transport';
import type {
  Address,
  Challenge,
  ChallengeHandler,
  TunnelEvent,
  TunnelOptions,
} from './tunnel';
import { TunnelError, type TunnelErrorCode } from './tunnel-error';

type Phase = 'dial' | 'keyExchange' | 'authentication' | 'ready' | 'closed';
type ClientError = Error & ClientErrorExtensions & { code?: unknown };

const DIAL_ERROR_CODES: Record<DialFailure, TunnelErrorCode> = {
  hostNotFound: 'sshHostNotFound',
  timeout: 'sshTimeout',
  unreachable: 'sshUnreachable',
};

function classifyError(phase: Phase, error: ClientError): TunnelErrorCode {
  if (phase === 'dial') {
    return DIAL_ERROR_CODES[classifyDialError(error as Error)];
  }
  if (phase === 'keyExchange') {
    return 'sshHandshakeFailed';
  }
  // A numeric code is the reason in the server's DISCONNECT, as after too many failures.
  const isRejection =
    error.level === 'client-authentication' || typeof error.code === 'number';
  return phase === 'authentication' && isRejection
    ? 'sshAuthenticationFailed'
    : 'sshConnectionLost';
}

/** One TCP connection to an SSH server. Every way in which it ends passes through `releaseResources`. */
export class SshConnection {
  private readonly client = new Client();
  private readonly closeListeners = new Set<(error: TunnelError) => void>();
  private phase: Phase = 'dial';
  private socket?: Duplex;
  private connectTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly transport: Transport,
    private readonly options: TunnelOptions,
    private readonly onEvent: (event: TunnelEvent) => void,
  ) {}

  open(askUser: ChallengeHandler): Promise<void> {
    const { host, port, password, connectTimeoutMs } = this.options;
    const answerChallenge = createPasswordResponder(password, askUser);

    return new Promise((resolve, reject) => {
      this.closeListeners.add(reject);
      const socket = this.transport
        .openSocket({ host, port }, connectTimeoutMs)
        .once('connect', () => this.startHandshake(socket))
        .on('error', error => this.handleError(error))
        .on('close', () => this.handleError(new Error('Socket closed')));
      this.socket = socket;
      this.startConnectTimer();

      this.client
        .on('error', error => this.handleError(error))
        .once('handshake', () =>
          this.enterPhase('authentication', { type: 'hostKeyVerified' }),
        )
        .on('change password', () =>
          this.failConnection(
            'sshAuthenticationFailed',
            'SSH password has expired',
          ),
        )
        .on('keyboard-interactive', (name, text, _language, prompts, send) => {
          const challenge = {
            instructions: `${name}\n${text}`.trim(),
            prompts: prompts.map(({ prompt, echo }) => ({
              text: prompt,
              isSecret: !echo,
            })),
          };
          void this.respondToChallenge(challenge, answerChallenge, send);
        })
        .once('ready', () => {
          clearTimeout(this.connectTimer);
          monitorInactivity(socket, () =>
            this.failConnection(
              'sshConnectionLost',
              'SSH keepalives were not answered',
            ),
          );
          this.enterPhase('ready', { type: 'authenticated' });
          resolve();
        });
    });
  }

  async openLocalPort(target: Address): Promise<number> {
    if (this.phase !== 'ready') {
      throw new TunnelError(
        'sshConnectionLost',
        `Cannot open a port in phase=${this.phase}`,
      );
    }
    return forwardLocalPort({
      client: this.client,
      transport: this.transport,
      closeListeners: this.closeListeners,
      target,
      timeoutMs: this.options.connectTimeoutMs,
    });
  }

  close(): void {
    if (this.phase === 'ready') {
      this.client.end();
    }
    this.releaseResources(new TunnelError('sshCancelled', 'Tunnel was closed'));
  }

  private startHandshake(socket: Duplex): void {
    this.phase = 'keyExchange';
    try {
      this.client.connect({
        ...buildClientConfig(this.options),
        sock: socket,
        hostVerifier: (publicKey: Buffer) => this.verifyHostKey(publicKey),
      });
    } catch (error) {
      this.failConnection(
        'sshAuthenticationFailed',
        `Invalid SSH options: ${error}`,
      );
      return;
    }
    readServerSoftware(socket, serverSoftware => {
      if (serverSoftware) {
        this.onEvent({ type: 'reached', serverSoftware });
      } else {
        this.failConnection(
          'sshHandshakeFailed',
          'Peer sent no SSH identification',
        );
      }
    });
  }

  private verifyHostKey(publicKey: Buffer): boolean {
    const hostKey = describePublicKey(publicKey);
    const trustedKey = this.options.hostKey;
    if (hostKey.fingerprint === trustedKey?.fingerprint) {
      return true;
    }
    this.failConnection(
      trustedKey ? 'sshHostKeyChanged' : 'sshHostKeyUnknown',
      `Untrusted SSH host key: algorithm=${hostKey.algorithm}`,
      { hostKey },
    );
    return false;
  }

  private async respondToChallenge(
    challenge: Challenge,
    answerChallenge: ChallengeHandler,
    sendAnswers: (answers: string[]) => void,
  ): Promise<void> {
    clearTimeout(this.connectTimer);
    try {
      const answers = await answerChallenge(challenge);
      if (!answers) {
        this.failConnection('sshCancelled', 'SSH challenge was cancelled');
      } else if (this.phase === 'authentication') {
        this.startConnectTimer();
        sendAnswers(answers);
      }
    } catch (error) {
      this.failConnection(
        'sshAuthenticationFailed',
        `SSH challenge failed: ${error}`,
      );
    }
  }

  private startConnectTimer(): void {
    const { connectTimeoutMs } = this.options;
    this.connectTimer = setTimeout(
      () =>
        this.failConnection(
          'sshTimeout',
          `SSH handshake exceeded connectTimeoutMs=${connectTimeoutMs}`,
        ),
      connectTimeoutMs,
    );
  }

  private enterPhase(phase: Phase, event: TunnelEvent): void {
    if (this.phase !== 'closed') {
      this.phase = phase;
      this.onEvent(event);
    }
  }

  /** Leaves out the error's own message, which can name the host. */
  private handleError(error: ClientError): void {
    this.failConnection(
      classifyError(this.phase, error),
      `SSH connection failed: phase=${this.phase} level=${error.level} code=${error.code}`,
    );
  }

  private failConnection(
    ...args: ConstructorParameters<typeof TunnelError>
  ): void {
    const wasReady = this.phase === 'ready';
    this.releaseResources(new TunnelError(...args));
    if (wasReady) {
      this.onEvent({ type: 'lost' });
    }
  }

  private releaseResources(error: TunnelError): void {
    this.phase = 'closed';
    clearTimeout(this.connectTimer);
    this.socket?.destroy();
    this.closeListeners.forEach(listener => listener(error));
    this.closeListeners.clear();
  }
}
