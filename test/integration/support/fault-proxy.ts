import net from 'node:net';
import { listenOnPort } from '../../../dev/system';

/** Starts a TCP proxy on 127.0.0.1 in front of `targetPort`, to observe a link and make it fail. */
export async function startFaultProxy(targetPort) {
  const clientSockets = new Set();
  const clientChunks = [];
  let connectionCount = 0;
  let isStalled = false;
  let currentTargetPort = targetPort;

  function relayData(source, destination) {
    source.on('data', chunk => isStalled || destination.write(chunk));
    // Every error is followed by `close`.
    source.on('error', () => {});
  }

  const server = net.createServer({ noDelay: true }, client => {
    const target = net.connect({
      host: '127.0.0.1',
      port: currentTargetPort,
      noDelay: true,
    });
    connectionCount += 1;
    clientSockets.add(client);
    relayData(client, target);
    relayData(target, client);
    client.on('data', chunk => clientChunks.push(chunk));
    client.on('close', () => {
      clientSockets.delete(client);
      target.destroySoon();
    });
    target.on('close', () => isStalled || client.destroySoon());
  });

  function dropConnections() {
    clientSockets.forEach(socket => socket.destroy());
  }

  return {
    port: await listenOnPort(server),
    /** Discards all traffic and closes nothing, like a link without signal. */
    stall() {
      isStalled = true;
    },
    resume() {
      isStalled = false;
    },
    dropConnections,
    /** Sends later connections to `port`, as a load balancer can. */
    setTargetPort(port) {
      currentTargetPort = port;
    },
    /** Writes `bytes` to every client as if the target had sent them. */
    sendToClients: bytes =>
      clientSockets.forEach(socket => socket.write(bytes)),
    getConnectionCount: () => connectionCount,
    getOpenConnectionCount: () => clientSockets.size,
    /** Everything that clients have sent, one character per byte. */
    getClientText: () =>
      clientChunks.map(chunk => chunk.toString('latin1')).join(''),
    stop() {
      dropConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
}
