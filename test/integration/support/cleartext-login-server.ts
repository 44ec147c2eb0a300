import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import tls from 'node:tls';
import { listenOnPort } from '../../../dev/system';
import {
  encodeMysqlGreeting,
  encodeMysqlPacket,
  MYSQL_OK_PAYLOAD,
} from './scripted-server';

async function readBytes(socket, byteCount) {
  for (;;) {
    const bytes = socket.read(byteCount);
    if (bytes) {
      return bytes;
    }
    await once(socket, 'readable');
  }
}

/** Sends `packet` and resolves to the payload of the client's reply. */
async function exchangePackets(socket, packet) {
  socket.write(Buffer.from(packet, 'latin1'));
  return readPayload(socket);
}

async function readPayload(socket) {
  const header = await readBytes(socket, 4);
  return readBytes(socket, header.readUIntLE(0, 3));
}

/**
 * Starts a server on 127.0.0.1 that asks for `mysql_clear_password` inside TLS, as one with PAM,
 * LDAP or IAM accounts does. Those plugins need system configuration.
 */
export async function startCleartextLoginServer(certificate) {
  const sockets = [];
  const receivedPasswords = [];

  async function handleLogin(socket) {
    await exchangePackets(socket, encodeMysqlGreeting({ hasTls: true }));
    const tlsSocket = new tls.TLSSocket(socket, {
      isServer: true,
      cert: certificate.pem,
      key: readFileSync(certificate.keyPath),
    }).on('error', () => socket.destroy());
    await readPayload(tlsSocket);
    const password = await exchangePackets(
      tlsSocket,
      encodeMysqlPacket(3, '\xfemysql_clear_password\0'),
    );
    receivedPasswords.push(password.toString());
    tlsSocket.write(encodeMysqlPacket(5, MYSQL_OK_PAYLOAD));
  }

  const server = net.createServer(socket => {
    sockets.push(socket);
    handleLogin(socket).catch(() => socket.destroy());
  });

  return {
    port: await listenOnPort(server),
    /** Each ends with its NUL terminator. */
    receivedPasswords,
    stop() {
      sockets.forEach(socket => socket.destroy());
      return new Promise(resolve => server.close(resolve));
    },
  };
}
