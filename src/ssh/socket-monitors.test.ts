import { EventEmitter } from 'events';
import { monitorInactivity, readServerSoftware } from './socket-monitors';

afterEach(() => jest.useRealTimers());

it('treats a slow transfer as a live link', () => {
  jest.useFakeTimers();
  const socket = new EventEmitter();
  const onTimeout = jest.fn();
  monitorInactivity(socket, onTimeout);

  for (let index = 0; index < 10; index++) {
    jest.advanceTimersByTime(20_000);
    socket.emit('data', Buffer.from('rows'));
  }

  expect(onTimeout).not.toHaveBeenCalled();
});

it('reads an identification line that follows a notice and spans chunks', () => {
  const socket = new EventEmitter();
  const onResult = jest.fn();
  readServerSoftware(socket, onResult);

  for (const text of [
    'Authorized use only\r\nSSH-2.0-Open',
    'SSH_9.2p1 Debian\r\n\0\0',
    '\0',
  ]) {
    socket.emit('data', Buffer.from(text));
  }

  expect(onResult.mock.calls).toEqual([['OpenSSH_9.2p1']]);
});
