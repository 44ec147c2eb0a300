import TcpSocket from 'react-native-tcp-socket';
import { LOOPBACK_HOST, type Transport } from '../ssh/transport';
import { startTls } from './node/tls';
import { SocketStream } from './socket-stream';

/** TCP from react-native-tcp-socket, and TLS from quick-crypto's OpenSSL. */
export const deviceTransport: Transport = {
  openSocket({ host, port }, timeoutMs) {
    // iOS truncates the timeout to whole seconds.
    const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000;
    return new SocketStream(
      new TcpSocket.Socket().connect({ host, port, connectTimeout }),
    );
  },

  listenOnLoopback(onConnection) {
    return new Promise((resolve, reject) => {
      const server = TcpSocket.createServer({ noDelay: true }, socket =>
        onConnection(new SocketStream(socket)),
      );

      function closeServer(): void {
        // Android crashes if a server is closed twice, and the library closes it on an error.
        if (server.listening) {
          server.close();
        }
      }

      server.on('error', reject);
      server.listen({ host: LOOPBACK_HOST, port: 0 }, () =>
        resolve({ port: server.address()!.port, close: closeServer }),
      );
    });
  },

  startTls,
};
