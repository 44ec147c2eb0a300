import { generateKeyPairSync } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Connection } from '../src/connections/connection';
import { importPrivateKey } from '../src/ssh/import-private-key';
import type { ImportedPrivateKey } from '../src/ssh/private-key';
import { runSqlScript, startDatabaseServer } from './database/database-server';
import { createSampleDatabase } from './database/sample-database';
import { startSshServer } from './ssh/ssh-server';
import type { RegisterCleanup } from './system';

const KEY_DIRECTORY = path.join(__dirname, '../build/dev');
const LOGIN = { username: 'analyst', password: 'harbor-coffee' };

/** Keys persist between runs, so a saved connection keeps working. */
function loadOrCreateKey(name: string): Promise<ImportedPrivateKey> {
  const keyPath = path.join(KEY_DIRECTORY, name);
  if (!existsSync(keyPath)) {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    mkdirSync(KEY_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, privateKey.export({ type: 'sec1', format: 'pem' }), {
      mode: 0o600,
    });
  }
  return importPrivateKey(readFileSync(keyPath, 'utf8'));
}

/** Starts the sample database and an SSH server in front of it. Returns the connection to them. */
export async function startSampleServers(
  ports: { database: number; ssh: number },
  registerCleanup: RegisterCleanup,
): Promise<Connection> {
  const databaseServer = await startDatabaseServer('mariadb', {
    port: ports.database,
  });
  registerCleanup(databaseServer.stop);
  await createSampleDatabase(databaseServer, 'shop');
  await runSqlScript(
    databaseServer,
    `GRANT ALL ON *.* TO ${LOGIN.username}@'127.0.0.1' IDENTIFIED BY '${LOGIN.password}'`,
  );

  const hostKey = await loadOrCreateKey('ssh-host-key.pem');
  const clientKey = await loadOrCreateKey('ssh-client-key.pem');
  const sshServer = await startSshServer({
    hostKey: hostKey.privateKey,
    port: ports.ssh,
    authorizedKey: clientKey.publicKey,
    ...LOGIN,
  });
  registerCleanup(sshServer.stop);

  const createdAt = new Date().toISOString();
  return {
    id: '5f0c1b6e-7a3d-4c59-9f0e-2b8d6a41c7e3',
    name: 'Harbor Coffee',
    engine: 'mariadb',
    host: '127.0.0.1',
    port: ports.database,
    ...LOGIN,
    database: 'shop',
    useTls: false,
    tlsTrust: {},
    ssh: {
      enabled: true,
      host: '127.0.0.1',
      port: ports.ssh,
      username: LOGIN.username,
      authType: 'key',
      privateKey: clientKey.privateKey,
      hostKey: {
        algorithm: 'ecdsa-sha2-nistp256',
        fingerprint: hostKey.fingerprint,
        trustedAt: createdAt,
      },
    },
    isReadOnly: false,
    color: 'blue',
    createdAt,
  };
}
