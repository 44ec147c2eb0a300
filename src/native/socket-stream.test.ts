import { EventEmitter, once } from 'node:events';
import { setImmediate as flushEvents } from 'node:timers/promises';
import { SocketStream } from './socket-stream';

let socket;
let stream;

beforeEach(() => {
  socket = Object.assign(new EventEmitter(), {
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
    setNoDelay: jest.fn(),
  });
  stream = new SocketStream(socket);
});

it("turns off Nagle's algorithm on connect", () => {
  socket.emit('connect');

  expect(socket.setNoDelay).toHaveBeenCalledWith(true);
});

it('does not touch a socket that connects after destroy', () => {
  stream.destroy();

  socket.emit('connect');

  expect(socket.setNoDelay).not.toHaveBeenCalled();
});

it('ends the socket only after the last write completes', async () => {
  stream.end('last');
  await flushEvents();
  expect(socket.end).not.toHaveBeenCalled();

  const [, , completeWrite] = socket.write.mock.calls[0];
  completeWrite();
  await flushEvents();

  expect(socket.end).toHaveBeenCalled();
});

it.each(['end', 'close'])(
  'does not write to the socket after %s',
  async event => {
    socket.emit(event);

    stream.write('late');

    await once(stream, 'error');
    expect(socket.write).not.toHaveBeenCalled();
  },
);

it('delivers data that arrived before the peer closed', async () => {
  socket.emit('data', Buffer.alloc(1_000_000));
  socket.emit('data', Buffer.alloc(1));
  socket.emit('end');
  socket.emit('close');

  expect(Buffer.concat(await stream.toArray())).toHaveLength(1_000_001);
});

it('closes although a write never completes', async () => {
  stream.resume().write('pending');

  socket.emit('close');
  await flushEvents();

  expect(stream.closed).toBe(true);
});

it("turns a data listener's exception into a stream error", async () => {
  const error = new Error('Malformed packet');
  stream.on('data', () => {
    throw error;
  });
  await flushEvents();

  socket.emit('data', Buffer.from('x'));

  expect(await once(stream, 'error')).toEqual([error]);
});

it.each([
  [
    'Unable to resolve host "db": No address associated with hostname',
    'ENOTFOUND',
  ],
  ['nodename nor servname provided, or not known', 'ENOTFOUND'],
  ['failed to connect to db (port 22) after 10000ms', 'ETIMEDOUT'],
  ['Attempt to connect to host timed out', 'ETIMEDOUT'],
  [
    'failed to connect to db (port 22) after 10000ms: isConnected failed: ECONNREFUSED',
    undefined,
  ],
])('gives %j the code %s', async (message, code) => {
  socket.emit('error', new Error(message));

  const [error] = await once(stream, 'error');
  expect(error.code).toBe(code);
});
