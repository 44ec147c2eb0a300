// The part of react-native that react-native-tcp-socket imports, on Node's sockets.
// It follows the library's Android module, the stricter platform.
import { Buffer } from 'node:buffer';
import { EventEmitter } from 'node:events';
import net from 'node:net';

export const nativeEvents = new EventEmitter().setMaxListeners(0);
const handles = new Map();
let lastAcceptedId = 0;

/** Native calls and events cross threads, so neither is synchronous. An exception in one is uncaught. */
function deferCalls(method) {
  return (...args) => setImmediate(method, ...args);
}

const emitEvent = deferCalls((name, event) => nativeEvents.emit(name, event));

function getHandle(id) {
  if (!handles.has(id)) {
    throw new Error(`No socket with id ${id}`);
  }
  return handles.get(id);
}

function registerSocket(id, socket) {
  handles.set(id, socket);
  socket
    .on('connect', () => emitEvent('connect', { id, connection: {} }))
    .on('data', data =>
      emitEvent('data', { id, data: data.toString('base64') }),
    )
    .on('end', () => emitEvent('end', { id }))
    .on('error', error => emitEvent('error', { id, error: error.message }));
}

/** Discards writes that are still queued. */
function destroySocket(id) {
  handles.get(id)?.destroy();
  if (handles.delete(id)) {
    emitEvent('close', { id });
  }
}

const TcpSockets = {
  connect: deferCalls((id, host, port) =>
    registerSocket(id, net.connect({ host, port, allowHalfOpen: true })),
  ),
  write: deferCalls((id, base64, msgId) => {
    const socket = getHandle(id);
    setImmediate(() =>
      socket.write(Buffer.from(base64, 'base64'), error =>
        emitEvent('written', { id, msgId, err: error?.message }),
      ),
    );
  }),
  setNoDelay: deferCalls((id, noDelay) => getHandle(id).setNoDelay(noDelay)),
  end: deferCalls(destroySocket),
  destroy: deferCalls(destroySocket),
  listen: deferCalls((id, { host, port }) => {
    const server = net.createServer({ allowHalfOpen: true }, socket => {
      lastAcceptedId -= 1;
      registerSocket(lastAcceptedId, socket);
      emitEvent('connection', {
        id,
        info: { id: lastAcceptedId, connection: {} },
      });
    });
    handles.set(id, server);
    server.listen(port, host, () =>
      emitEvent('listening', {
        id,
        connection: { localAddress: host, localPort: server.address().port },
      }),
    );
  }),
  close: deferCalls(id => {
    getHandle(id).close();
    handles.delete(id);
    emitEvent('close', { id });
  }),
};

export const NativeModules = { TcpSockets };

export class NativeEventEmitter {
  addListener(name, listener) {
    nativeEvents.on(name, listener);
    return { remove: () => nativeEvents.off(name, listener) };
  }
}
