import type TcpSocket from 'react-native-tcp-socket';
import { Duplex } from 'stream';

type StreamCallback = (error?: Error | null) => void;

// The native modules report only a message. Each pattern has Android's wording, then iOS's.
const UNRESOLVED_HOST = /Unable to resolve host|nodename nor servname/;
const CONNECT_TIMEOUT = /after \d+ms$|timed out/;

function addErrorCode(error: Error): NodeJS.ErrnoException {
  if (UNRESOLVED_HOST.test(error.message)) {
    return Object.assign(error, { code: 'ENOTFOUND' });
  }
  if (CONNECT_TIMEOUT.test(error.message)) {
    return Object.assign(error, { code: 'ETIMEDOUT' });
  }
  return error;
}

/** Adapts react-native-tcp-socket's event emitter to the Duplex that ssh2 and mysql2 require. */
export class SocketStream extends Duplex {
  /** Android crashes on a call to a closed socket, outside any JavaScript `catch`. */
  private isNativeClosed = false;

  constructor(private readonly socket: TcpSocket.Socket) {
    super({ allowHalfOpen: false });
    socket
      .on('connect', () => this.handleConnect())
      .on('data', chunk => this.handleData(chunk))
      .on('end', () => this.handleEnd())
      .on('close', () => this.handleEnd())
      .on('error', error => this.destroy(addErrorCode(error)));
  }

  /**
   * Never pauses the socket: the library drops what it holds if the peer closes during a pause.
   * mysql2 and ssh2 consume each chunk as it arrives.
   */
  override _read(): void {}

  /** Completes when the bytes are written, because Android's `end` discards queued writes. */
  override _writev(
    writes: { chunk: Buffer }[],
    callback: StreamCallback,
  ): void {
    if (this.isNativeClosed) {
      callback(new Error('write() called after the socket closed'));
      return;
    }
    const bytes = Buffer.concat(writes.map(({ chunk }) => chunk));
    this.socket.write(bytes, undefined, callback);
  }

  override _final(callback: StreamCallback): void {
    if (!this.isNativeClosed) {
      this.isNativeClosed = true;
      this.socket.end();
    }
    callback();
  }

  override _destroy(error: Error | null, callback: StreamCallback): void {
    this.isNativeClosed = true;
    this.socket.destroy();
    callback(error);
  }

  private handleConnect(): void {
    if (!this.isNativeClosed) {
      this.socket.setNoDelay(true);
      this.emit('connect');
    }
  }

  /** An exception from a `data` listener would otherwise reach the native event emitter and end the app. */
  private handleData(chunk: string | Buffer): void {
    try {
      this.push(chunk);
    } catch (error) {
      this.destroy(error as Error);
    }
  }

  private handleEnd(): void {
    this.isNativeClosed = true;
    // A write in flight never completes now, so `close` cannot wait for `finish`.
    this.once('end', () => this.destroy());
    this.push(null);
  }
}
