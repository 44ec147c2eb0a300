import { findFreePort } from '../../../dev/system';
import { importPrivateKey } from '../../../src/ssh/import-private-key';
import { startFaultProxy } from '../support/fault-proxy';
import { startOpenSshServer } from '../support/openssh-server';
import {
  encodeMysqlGreeting,
  startScriptedServer,
} from '../support/scripted-server';
import { generateSshKey } from '../support/ssh-keys';
import { waitUntil } from '../support/wait-until';
import {
  captureError,
  connectTunnel,
  failNextSocket,
  stopAfterTest,
  tunnel,
} from './harness';

const keys = {
  ed25519: generateSshKey(),
  ecdsa: generateSshKey({ type: 'ecdsa' }),
  rsa: generateSshKey({ type: 'rsa' }),
};

function startServer(options) {
  return stopAfterTest(startOpenSshServer(options));
}

function connectToPort({ port }, options, handlers) {
  return connectTunnel(
    {
      host: '127.0.0.1',
      port,
      username: 'deploy',
      connectTimeoutMs: 50_000,
      ...options,
    },
    handlers,
  );
}

async function expectNoLoginAttempt(server) {
  await waitUntil(() =>
    expect(server.readLog()).toMatch(/Connection (closed|reset)/),
  );
  expect(server.readLog()).not.toMatch(/authenticating user|publickey/);
}

it('reports each step', async () => {
  const server = await startServer();

  const { events } = await connectTunnel(server.tunnelOptions);

  expect(events).toEqual([
    { type: 'reached', serverSoftware: expect.stringMatching(/^OpenSSH_\S+$/) },
    { type: 'hostKeyVerified' },
    { type: 'authenticated' },
  ]);
});

it.each([
  ['ed25519', 'ssh-ed25519'],
  ['ecdsa', 'ecdsa-sha2-nistp256'],
  ['rsa', 'rsa-sha2-256,rsa-sha2-512'],
])('logs in with an %s key as %s', async (type, algorithms) => {
  const server = await startServer({
    userKeys: [keys[type]],
    settings: [`PubkeyAcceptedAlgorithms ${algorithms}`],
  });

  const { events } = await connectTunnel(server.tunnelOptions);

  expect(events).toContainEqual({ type: 'authenticated' });
});

it.each(['RFC4716', 'PEM', 'PKCS8'])(
  'logs in with an imported, encrypted %s key',
  async format => {
    const key = generateSshKey({
      type: 'ecdsa',
      passphrase: 'passphrase',
      extraArguments: ['-m', format, '-a', '1'],
    });
    const server = await startServer({ userKeys: [key] });
    const { privateKey, passphrase } = await importPrivateKey(
      key.privateKey,
      'passphrase',
    );

    const { events } = await connectTunnel({
      ...server.tunnelOptions,
      privateKey,
      passphrase,
    });

    expect(events).toContainEqual({ type: 'authenticated' });
  },
);

it.each([
  'Ciphers aes256-gcm@openssh.com',
  'Ciphers aes256-ctr',
  'KexAlgorithms ecdh-sha2-nistp384',
  'KexAlgorithms diffie-hellman-group14-sha256',
])('logs in to a server limited to %s', async setting => {
  const server = await startServer({ settings: [setting] });

  const { events } = await connectTunnel(server.tunnelOptions);

  expect(events).toContainEqual({ type: 'authenticated' });
});

it.each([
  ['an unauthorized key', { privateKey: keys.rsa.privateKey }],
  ['an unknown user', { username: 'no-such-user' }],
  ['a password on a key-only server', { privateKey: undefined, password: 'x' }],
  ['an unreadable key', { privateKey: 'not a key' }],
])('rejects %s and closes the socket', async (_name, options) => {
  const server = await startServer();
  const proxy = await stopAfterTest(startFaultProxy(server.port));

  await expect(
    connectTunnel({ ...server.tunnelOptions, port: proxy.port, ...options }),
  ).rejects.toMatchObject({ code: 'sshAuthenticationFailed' });
  await waitUntil(() => expect(proxy.getOpenConnectionCount()).toBe(0));
});

it('reports a disconnect after too many failures as a failed login', async () => {
  const server = await startServer({ settings: ['MaxAuthTries 1'] });

  await expect(
    connectTunnel({ ...server.tunnelOptions, privateKey: keys.rsa.privateKey }),
  ).rejects.toMatchObject({ code: 'sshAuthenticationFailed' });
});

describe('host key', () => {
  it.each([
    ['sshHostKeyUnknown', 'nothing', undefined],
    ['sshHostKeyChanged', 'another key', keys.ed25519],
    ['sshHostKeyChanged', 'a type that the server lacks', keys.rsa],
  ])(
    'gives %s before any login when %s is trusted',
    async (code, _name, hostKey) => {
      const server = await startServer();

      await expect(
        connectTunnel({ ...server.tunnelOptions, hostKey }),
      ).rejects.toMatchObject({
        code,
        details: { hostKey: server.tunnelOptions.hostKey },
      });
      await expectNoLoginAttempt(server);
    },
  );

  it.each(['rsa', 'ecdsa'])(
    'keeps a trusted %s key when the server gains an Ed25519 key',
    async type => {
      const server = await startServer({
        hostKeys: [keys[type], keys.ed25519],
      });

      const { events } = await connectTunnel(server.tunnelOptions);

      expect(events).toContainEqual({ type: 'hostKeyVerified' });
    },
  );
});

describe('before the handshake completes', () => {
  it('reports a closed port', async () => {
    await expect(
      connectToPort({ port: await findFreePort() }),
    ).rejects.toMatchObject({ code: 'sshUnreachable' });
  });

  it('reports an unresolved host without naming it', async () => {
    failNextSocket('ENOTFOUND');

    await expect(
      connectToPort({ port: await findFreePort() }),
    ).rejects.toMatchObject({
      code: 'sshHostNotFound',
      message: expect.not.stringContaining('secret-host'),
    });
  });

  it.each(['', 'SSH-2.0-OpenSSH_9.2\r\n'])(
    'times out on a server that stalls after %j',
    async greeting => {
      const server = await stopAfterTest(startScriptedServer(greeting));

      await expect(
        connectToPort(server, { connectTimeoutMs: 300 }),
      ).rejects.toMatchObject({ code: 'sshTimeout' });
      await waitUntil(() => expect(server.getOpenConnectionCount()).toBe(0));
    },
  );

  it.each([
    ['a database on the SSH port', encodeMysqlGreeting()],
    ['a corrupt packet', `SSH-2.0-OpenSSH_9.2\r\n${'\xff'.repeat(64)}`],
  ])('reports %s', async (_name, greeting) => {
    const server = await stopAfterTest(startScriptedServer(greeting));

    await expect(connectToPort(server)).rejects.toMatchObject({
      code: 'sshHandshakeFailed',
    });
  });

  it('reports a server with no common cipher', async () => {
    const server = await startServer({
      settings: ['Ciphers chacha20-poly1305@openssh.com'],
    });

    await expect(connectTunnel(server.tunnelOptions)).rejects.toMatchObject({
      code: 'sshHandshakeFailed',
    });
  });

  it('aborts on close', async () => {
    const server = await stopAfterTest(startScriptedServer(''));
    const error = captureError(
      connectToPort(server, {}, { tunnelId: 'pending' }),
    );

    await tunnel.close('pending');

    expect(await error).toMatchObject({ code: 'sshCancelled' });
  });
});
