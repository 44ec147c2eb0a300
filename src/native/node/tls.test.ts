import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { startTls, TLSSocket } from './tls';

const OPTIONS = { hostName: 'db.internal', ca: '' };
let mockClient;
let socket;

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({ createTlsClient: () => mockClient }),
  },
}));

function throwNativeError() {
  throw new Error('OpenSSL call failed');
}

beforeEach(() => {
  socket = new PassThrough();
  mockClient = {
    pushCiphertext: jest.fn(),
    pullCiphertext: () => new ArrayBuffer(0),
    continueHandshake: () => true,
    readPlaintext: () => new ArrayBuffer(0),
    writePlaintext: jest.fn(),
    getVerifyResult: () => 0,
    getPeerCertificate: () => new ArrayBuffer(1),
  };
});

it.each([
  [0, null],
  [10, 'expired'],
  [20, 'unknownIssuer'],
  [62, 'hostNameMismatch'],
  [1, 'invalid'],
  [999, 'invalid'],
])('maps the verify result %d to %s', async (result, verifyError) => {
  mockClient.getVerifyResult = () => result;

  expect((await startTls(socket, OPTIONS)).verifyError).toBe(verifyError);
});

it('rejects and closes the socket if the handshake fails', async () => {
  mockClient.continueHandshake = throwNativeError;

  await expect(startTls(socket, OPTIONS)).rejects.toThrow(
    'OpenSSL call failed',
  );
  expect(socket.destroyed).toBe(true);
});

it('rejects if the socket closes during the handshake', async () => {
  mockClient.continueHandshake = () => false;
  const session = startTls(socket, OPTIONS);

  socket.destroy();

  await expect(session).rejects.toThrow('closed during the TLS handshake');
});

it('refuses to write before the handshake completes', async () => {
  mockClient.continueHandshake = () => false;
  const stream = new TLSSocket(socket, OPTIONS);

  stream.write('password');

  await once(stream, 'error');
  expect(mockClient.writePlaintext).not.toHaveBeenCalled();
});

it('passes only the bytes of a view to the native client', async () => {
  const { stream } = await startTls(socket, OPTIONS);

  stream.write(Buffer.from('[query]').subarray(1, -1));

  const [plaintext] = mockClient.writePlaintext.mock.calls[0];
  expect(Buffer.from(plaintext).toString()).toBe('query');
});

it('turns a failure to decrypt into a stream error', async () => {
  const { stream } = await startTls(socket, OPTIONS);
  mockClient.readPlaintext = throwNativeError;

  socket.push('corrupt record');

  const [error] = await once(stream, 'error');
  expect(error.message).toBe('OpenSSL call failed');
});
