import { NitroModules, type HybridObject } from 'react-native-nitro-modules';
import { Duplex } from 'stream';
import type {
  TlsClientOptions,
  TlsSession,
  VerifyError,
} from '../../ssh/transport';

/** HybridTlsClient.hpp, from our patch to quick-crypto. It performs no I/O. */
interface NativeTlsClient {
  pushCiphertext(data: ArrayBuffer): void;
  pullCiphertext(): ArrayBuffer;
  /** Returns true once the handshake is complete. */
  continueHandshake(): boolean;
  readPlaintext(): ArrayBuffer;
  writePlaintext(data: ArrayBuffer): void;
  getVerifyResult(): number;
  getPeerCertificate(): ArrayBuffer;
}

interface QuickCryptoUtils
  extends HybridObject<{ ios: 'c++'; android: 'c++' }> {
  createTlsClient(hostName: string, ca: string): NativeTlsClient;
}

type StreamCallback = (error?: Error | null) => void;

const X509_V_OK = 0;
const VERIFY_ERRORS: Record<number, VerifyError> = {
  2: 'unknownIssuer', // X509_V_ERR_UNABLE_TO_GET_ISSUER_CERT
  9: 'expired', // X509_V_ERR_CERT_NOT_YET_VALID
  10: 'expired', // X509_V_ERR_CERT_HAS_EXPIRED
  18: 'unknownIssuer', // X509_V_ERR_DEPTH_ZERO_SELF_SIGNED_CERT
  19: 'unknownIssuer', // X509_V_ERR_SELF_SIGNED_CERT_IN_CHAIN
  20: 'unknownIssuer', // X509_V_ERR_UNABLE_TO_GET_ISSUER_CERT_LOCALLY
  21: 'unknownIssuer', // X509_V_ERR_UNABLE_TO_VERIFY_LEAF_SIGNATURE
  62: 'hostNameMismatch', // X509_V_ERR_HOSTNAME_MISMATCH
  64: 'hostNameMismatch', // X509_V_ERR_IP_ADDRESS_MISMATCH
};

function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/**
 * TLS over any stream, on quick-crypto's OpenSSL. react-native-tcp-socket's own TLS does not verify the server.
 * Metro resolves `tls` to this file because mysql2 tests `instanceof TLSSocket`.
 */
export class TLSSocket extends Duplex {
  readonly encrypted = true;
  private readonly client: NativeTlsClient;
  private isEstablished = false;

  constructor(
    private readonly socket: Duplex,
    { hostName, ca }: TlsClientOptions,
  ) {
    super();
    this.client = NitroModules.createHybridObject<QuickCryptoUtils>(
      'Utils',
    ).createTlsClient(hostName, ca);
    socket
      .on('data', ciphertext => this.processCiphertext(ciphertext))
      .on('close', () => this.handleSocketClose());
    process.nextTick(() => this.processCiphertext());
  }

  override _read(): void {
    this.socket.resume();
  }

  override _write(
    chunk: Buffer,
    _encoding: string,
    callback: StreamCallback,
  ): void {
    if (!this.isEstablished) {
      callback(new Error('write() called before the TLS handshake completed'));
      return;
    }
    try {
      this.client.writePlaintext(copyToArrayBuffer(chunk));
      this.flushCiphertext();
    } catch (error) {
      callback(error as Error);
      return;
    }
    callback();
  }

  override _final(callback: StreamCallback): void {
    this.socket.end();
    callback();
  }

  override _destroy(error: Error | null, callback: StreamCallback): void {
    callback(error);
    // Lets listeners see `error` before the socket's `close`.
    process.nextTick(() => this.socket.destroy());
  }

  private processCiphertext(ciphertext?: Buffer): void {
    try {
      if (ciphertext) {
        this.client.pushCiphertext(copyToArrayBuffer(ciphertext));
      }
      if (!this.isEstablished && this.client.continueHandshake()) {
        this.isEstablished = true;
        this.emit('secureConnect', this.describeSession());
      }
      const plaintext = this.isEstablished ? this.client.readPlaintext() : null;
      this.flushCiphertext();
      if (plaintext?.byteLength && !this.push(Buffer.from(plaintext))) {
        this.socket.pause();
      }
    } catch (error) {
      this.destroy(error as Error);
    }
  }

  private flushCiphertext(): void {
    const ciphertext = this.client.pullCiphertext();
    if (ciphertext.byteLength > 0) {
      this.socket.write(Buffer.from(ciphertext));
    }
  }

  private describeSession(): TlsSession {
    const result = this.client.getVerifyResult();
    return {
      stream: this,
      certificate: Buffer.from(this.client.getPeerCertificate()),
      verifyError:
        result === X509_V_OK ? null : VERIFY_ERRORS[result] ?? 'invalid',
    };
  }

  private handleSocketClose(): void {
    if (this.isEstablished) {
      this.push(null);
    } else {
      this.destroy(new Error('Socket closed during the TLS handshake'));
    }
  }
}

export function startTls(
  socket: Duplex,
  options: TlsClientOptions,
): Promise<TlsSession> {
  return new Promise((resolve, reject) => {
    new TLSSocket(socket, options)
      .on('error', reject)
      .once('secureConnect', resolve);
  });
}
