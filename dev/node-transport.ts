import { memoize } from 'es-toolkit';
import net from 'node:net';
import tls from 'node:tls';
import type { Transport, VerifyError } from '../src/ssh/transport';
import { listenOnPort } from './system';

const VERIFY_ERRORS: Record<string, VerifyError> = {
  DEPTH_ZERO_SELF_SIGNED_CERT: 'unknownIssuer',
  SELF_SIGNED_CERT_IN_CHAIN: 'unknownIssuer',
  UNABLE_TO_GET_ISSUER_CERT: 'unknownIssuer',
  UNABLE_TO_GET_ISSUER_CERT_LOCALLY: 'unknownIssuer',
  UNABLE_TO_VERIFY_LEAF_SIGNATURE: 'unknownIssuer',
  CERT_HAS_EXPIRED: 'expired',
  CERT_NOT_YET_VALID: 'expired',
  ERR_TLS_CERT_ALTNAME_INVALID: 'hostNameMismatch',
};

const getSecureContext = memoize((ca: string) =>
  tls.createSecureContext({ ca }),
);

/** Runs the production driver and tunnel under Node, for the preview, tests and benchmarks. */
export const nodeTransport: Transport = {
  openSocket: ({ host, port }) => net.connect({ host, port, noDelay: true }),

  async listenOnLoopback(onConnection) {
    const server = net.createServer({ noDelay: true }, onConnection);
    return { port: await listenOnPort(server), close: () => server.close() };
  },

  startTls: (socket, { hostName, ca }) =>
    new Promise((resolve, reject) => {
      const stream = tls.connect({
        socket,
        host: hostName,
        servername: net.isIP(hostName) ? undefined : hostName,
        secureContext: getSecureContext(ca),
        // The driver rejects the certificate unless it verified or is pinned.
        rejectUnauthorized: false,
      });
      stream.on('error', reject).once('secureConnect', () =>
        resolve({
          stream,
          certificate: stream.getPeerCertificate().raw,
          verifyError: stream.authorized
            ? null
            : VERIFY_ERRORS[String(stream.authorizationError)] ?? 'invalid',
        }),
      );
    }),
};
