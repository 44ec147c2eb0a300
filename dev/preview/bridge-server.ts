import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { createMysqlDriver } from '../../src/database/mysql2/create-mysql-driver';
import { createSshTunnel } from '../../src/ssh/create-ssh-tunnel';
import { importPrivateKey } from '../../src/ssh/import-private-key';
import { nodeTransport } from '../node-transport';
import { createBridgeEndpoint } from './bridge-endpoint';
import { BRIDGE_PATH } from './bridge-messages';

/** Serves the production driver, tunnel and key import to one page, until the page closes. */
function servePage(socket: WebSocket): void {
  const services = {
    dbDriver: createMysqlDriver(nodeTransport),
    tunnel: createSshTunnel(nodeTransport),
  };
  const functions = new Map<string, Function>([
    ['importPrivateKey', importPrivateKey],
  ]);

  for (const [serviceName, service] of Object.entries(services)) {
    const openedIds = new Set<string>();
    const connectAndTrack = (id: string, ...values: unknown[]): unknown => {
      openedIds.add(id);
      return Reflect.apply(service.connect, service, [id, ...values]);
    };
    for (const [methodName, method] of Object.entries({
      ...service,
      connect: connectAndTrack,
    })) {
      functions.set(`${serviceName}.${methodName}`, method);
    }
    socket.on('close', () => openedIds.forEach(id => service.close(id)));
  }

  const endpoint = createBridgeEndpoint(text => socket.send(text), functions);
  socket.on('message', data => endpoint.receiveMessage(data.toString()));
  socket.on('error', () => socket.terminate());
}

/** Accepts bridge connections from pages of `allowedOrigins`. Returns a function that closes them. */
export function attachBridge(
  httpServer: Server,
  allowedOrigins: string[],
): () => void {
  const server = new WebSocketServer({ noServer: true });
  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url !== BRIDGE_PATH) {
      return;
    }
    if (allowedOrigins.includes(request.headers.origin ?? '')) {
      server.handleUpgrade(request, socket, head, servePage);
    } else {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
  });
  return () => server.clients.forEach(client => client.terminate());
}
