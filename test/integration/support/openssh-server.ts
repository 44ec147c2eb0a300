import { spawn } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  findExecutable,
  findFreePort,
  stopProcess,
  waitUntilReady,
} from '../../../dev/system';
import { generateSshKey } from './ssh-keys';
import { createTemporaryDirectory } from './temporary-directory';

/**
 * Starts OpenSSH on 127.0.0.1 for the current user, with key login and no shell.
 * `settings` are sshd_config lines, which override the defaults. To drop open connections, use a fault proxy.
 */
export async function startOpenSshServer({
  hostKeys = [generateSshKey()],
  userKeys = [generateSshKey()],
  settings = [],
  port = undefined,
} = {}) {
  const directory = createTemporaryDirectory();
  const [configPath, authorizedKeysPath, logPath] = [
    'sshd_config',
    'authorized_keys',
    'log',
  ].map(name => path.join(directory, name));
  const listenPort = port ?? (await findFreePort());
  const configLines = [
    ...settings,
    ...hostKeys.map(key => `HostKey ${key.path}`),
    `ListenAddress 127.0.0.1:${listenPort}`,
    `AuthorizedKeysFile ${authorizedKeysPath}`,
    'PasswordAuthentication no',
    'KbdInteractiveAuthentication no',
    'MaxSessions 0',
    'StrictModes no',
    'PidFile none',
    'LogLevel VERBOSE',
  ];
  writeFileSync(configPath, configLines.join('\n'));
  writeFileSync(
    authorizedKeysPath,
    userKeys.map(key => key.publicKey).join('\n'),
  );
  if (process.platform === 'linux' && process.getuid() === 0) {
    // sshd run as root requires its privilege separation directory.
    mkdirSync('/run/sshd', { recursive: true });
  }

  const child = spawn(
    findExecutable(['sshd'], 'the OpenSSH server'),
    ['-D', '-f', configPath, '-E', logPath],
    { stdio: 'ignore' },
  );
  const readLog = () => readFileSync(logPath, 'utf8');
  await waitUntilReady(child, async () =>
    expect(readLog()).toContain('Server listening'),
  );

  const [{ algorithm, fingerprint }] = hostKeys;
  return {
    port: listenPort,
    /** Options with which `Tunnel.connect` logs in. */
    tunnelOptions: {
      host: '127.0.0.1',
      port: listenPort,
      username: os.userInfo().username,
      privateKey: userKeys[0].privateKey,
      hostKey: { algorithm, fingerprint },
      connectTimeoutMs: 30_000,
    },
    readLog,
    stop: () => stopProcess(child),
  };
}
