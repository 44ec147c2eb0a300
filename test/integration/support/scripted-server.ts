import { Buffer } from 'node:buffer';
import net from 'node:net';
import { listenOnPort } from '../../../dev/system';

/** `payload` has one character per byte. */
export function encodeMysqlPacket(sequenceNumber, payload) {
  return String.fromCharCode(payload.length, 0, 0, sequenceNumber) + payload;
}

/** A greeting that offers protocol 4.1, plugin authentication and, optionally, TLS. */
export function encodeMysqlGreeting({ hasTls = false } = {}) {
  const capabilities = hasTls ? '\x8f\x8a' : '\x8f\x82';
  return encodeMysqlPacket(
    0,
    [
      '\x0a8.0.0\0',
      '\x01\0\0\0', // Thread id
      'salt-one\0',
      capabilities,
      '\x2d\x02\0', // Collation and status
      '\x08\0\x15', // More capabilities and the salt length
      '\0'.repeat(10),
      'salt-two-two\0',
      'mysql_native_password\0',
    ].join(''),
  );
}

export const MYSQL_OK_PAYLOAD = '\0\0\0\x02\0\0\0';
export const MYSQL_LOGIN_OK = encodeMysqlPacket(2, MYSQL_OK_PAYLOAD);

/**
 * Starts a server on 127.0.0.1 for replies that a real one does not give. It sends `greeting`,
 * then one of `replies` for each chunk that it receives. A null reply closes the connection.
 */
export async function startScriptedServer(greeting, replies = []) {
  const sockets = [];
  let receivedText = '';

  const server = net.createServer(socket => {
    const remainingReplies = [...replies];
    sockets.push(socket);
    socket.on('error', () => socket.destroy());
    socket.on('data', chunk => {
      receivedText += chunk.toString('latin1');
      const reply = remainingReplies.shift();
      if (reply === null) {
        socket.end();
      } else if (reply) {
        socket.write(Buffer.from(reply, 'latin1'));
      }
    });
    socket.write(Buffer.from(greeting, 'latin1'));
  });

  return {
    port: await listenOnPort(server),
    getReceivedText: () => receivedText,
    getOpenConnectionCount: () =>
      sockets.filter(socket => !socket.destroyed).length,
    stop() {
      sockets.forEach(socket => socket.destroy());
      return new Promise(resolve => server.close(resolve));
    },
  };
}
