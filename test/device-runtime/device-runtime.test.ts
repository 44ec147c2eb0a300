import { Buffer as DeviceBuffer } from '@craftzdog/react-native-buffer';
import { once } from 'node:events';
import * as sshConstants from 'ssh2/lib/protocol/constants';
import { bindingAvailable } from 'ssh2/lib/protocol/crypto';
import { PassThrough } from 'stream';
import { deviceTransport } from '../../src/native/device-transport';
import * as deviceCrypto from '../../src/native/node/crypto';
import { waitUntil } from '../integration/support/wait-until';
import { nativeEvents } from './fake-tcp-module';

function countNativeListeners() {
  return nativeEvents
    .eventNames()
    .reduce((count, name) => count + nativeEvents.listenerCount(name), 0);
}

describe('Buffer', () => {
  it('is the device package', () => {
    expect(Buffer).toBe(DeviceBuffer);
  });

  it('decodes only the bytes of a view', () => {
    expect(Buffer.from('a☕b').subarray(1, 4).toString()).toBe('☕');
  });

  it('clamps a range to the view', () => {
    const view = Buffer.from('abcd').subarray(1, 3);

    expect(view.toString('latin1', -1, 10)).toBe('bc');
  });

  it('keeps the encodings that have no native path', () => {
    expect(Buffer.from('ab', 'utf16le').toString('utf16le')).toBe('ab');
  });
});

describe('ssh2', () => {
  it('runs without its Node addon', () => {
    expect(bindingAvailable).toBe(false);
  });

  it('offers AES and no cipher that needs WebAssembly', () => {
    expect(sshConstants.DEFAULT_CIPHER).toEqual([
      'aes128-gcm@openssh.com',
      'aes256-gcm@openssh.com',
      'aes128-ctr',
      'aes192-ctr',
      'aes256-ctr',
    ]);
  });

  it('offers SHA-2 MACs', () => {
    expect(sshConstants.DEFAULT_MAC).toContain('hmac-sha2-256-etm@openssh.com');
  });

  it('does not receive the function that enables ML-KEM', () => {
    expect(deviceCrypto).not.toHaveProperty('decapsulate');
  });
});

it('moves data through a stream without a timer', async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  const stream = new PassThrough().end('text').resume();
  const timerCount = jest.getTimerCount();
  jest.useRealTimers();
  await once(stream, 'end');

  expect(timerCount).toBe(0);
});

it('unsubscribes a closed listener from native events', async () => {
  const initialCount = countNativeListeners();
  const listener = await deviceTransport.listenOnLoopback(() => {});

  listener.close();

  await waitUntil(() => expect(countNativeListeners()).toBe(initialCount));
});
