import '../../src/native/node/install-globals';
import { deviceTransport } from '../../src/native/device-transport';

// What Metro resolves for a device. Test code imports Node's own modules with the `node:` prefix.
jest.mock('assert', () => require('assert/build/assert'));
jest.mock('buffer', () => require('@craftzdog/react-native-buffer'));
jest.mock('crypto', () => require('../../src/native/node/crypto'));
jest.mock('events', () => require('events/events'));
jest.mock('net', () => require('react-native-tcp-socket'));
jest.mock('process', () => require('process/browser'));
jest.mock('process/', () => require('process/browser'));
jest.mock('stream', () => require('readable-stream/lib/ours/browser'));
jest.mock('timers', () => require('../../src/native/node/timers'));
jest.mock('tls', () => require('../../src/native/node/tls'));
jest.mock('util', () => require('util/util'));
jest.mock('zlib', () => require('../../src/native/node/empty-module'));
jest.mock(
  '../../node_modules/ssh2/lib/protocol/crypto/build/Release/sshcrypto.node',
  () => undefined,
  { virtual: true },
);

// Stand-ins for the native code beneath those packages.
jest.mock('react-native', () => require('./fake-tcp-module'));
jest.mock('react-native-nitro-modules', () =>
  require('./tls-addon/nitro-modules'),
);
jest.mock('react-native-quick-crypto', () => require('./fake-quick-crypto'));

delete globalThis.WebAssembly;
globalThis.transportUnderTest = deviceTransport;
