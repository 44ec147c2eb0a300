import type { Duplex } from 'stream';
import type { Address } from './tunnel';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackListener {
  port: number;
  /** Stops listening. Accepted sockets stay open. */
  close(): void;
}

export interface TlsClientOptions {
  hostName: string;
  /** Every trusted root certificate, as concatenated PEM. */
  ca: string;
}

export type VerifyError =
  | 'unknownIssuer'
  | 'hostNameMismatch'
  | 'expired'
  | 'invalid';

export interface TlsSession {
  stream: Duplex;
  /** The server's certificate, as DER. */
  certificate: Uint8Array;
  /** Null if the chain, its dates and the host name are valid. */
  verifyError: VerifyError | null;
}

/** The platform's sockets, on which the driver and the tunnel run. Nagle's algorithm is off on each. */
export interface Transport {
  /**
   * Returns a connecting socket, which emits `connect` or `error`; `destroy` aborts it.
   * The error's `code` is ENOTFOUND or EAI_AGAIN for an unresolved host, and ETIMEDOUT for a timeout.
   * The caller enforces `timeoutMs`; a platform that cannot abort an attempt uses it as the limit.
   */
  openSocket(address: Address, timeoutMs: number): Duplex;
  /** Listens on a free port of 127.0.0.1. */
  listenOnLoopback(
    onConnection: (socket: Duplex) => void,
  ): Promise<LoopbackListener>;
  /** Completes the handshake with any certificate. The caller decides on trust before it writes. */
  startTls(socket: Duplex, options: TlsClientOptions): Promise<TlsSession>;
}

export type DialFailure = 'hostNotFound' | 'timeout' | 'unreachable';

/** Classifies an error that a socket emitted before `connect`. */
export function classifyDialError(error: NodeJS.ErrnoException): DialFailure {
  if (error.code === 'ENOTFOUND' || error.code === 'EAI_AGAIN') {
    return 'hostNotFound';
  }
  return error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
}
