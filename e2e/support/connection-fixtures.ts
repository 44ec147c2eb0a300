import { execFileSync } from 'node:child_process';
import { randomUUID, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  runSqlScript,
  startDatabaseServer,
} from '../../dev/database/database-server';
import { startSshServer } from '../../dev/ssh/ssh-server';
import { createCleanupList } from '../../dev/stack';
import { findExecutable } from '../../dev/system';
import type { AppPage } from './app-page';
import { test as baseTest, expect } from './fixtures';

/** Steps on the Connections list and in the editor. */
class EditorPage {
  constructor(private readonly app: AppPage) {}

  getField(label) {
    return this.app.page
      .getByLabel(label, { exact: true })
      .and(this.app.page.locator('input, textarea'));
  }

  getCard(name) {
    return this.app.page.getByRole('button', { name: `Open ${name},` });
  }

  async fillFields(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(String(value));
    }
  }

  async openNew() {
    await this.app.launch([]);
    await this.app.getButton('Add').click();
  }

  async chooseAction(action, name = 'Harbor Coffee') {
    await this.app.getButton(`Actions for ${name}`).click();
    await this.app.getButton(action).click();
  }

  async openSaved(fields = {}) {
    await this.app.launch([fields]);
    await this.chooseAction('Edit');
  }

  async pasteText(text) {
    await this.app.page.evaluate(
      value => navigator.clipboard.writeText(value),
      text,
    );
    await this.app.getButton('Paste').click();
  }

  async chooseFile(path) {
    const chooser = this.app.page.waitForEvent('filechooser');
    await this.app.getButton('Choose file').click();
    await (await chooser).setFiles(path);
  }
}

function runTool(name, ...args) {
  return execFileSync(findExecutable([name], name), args, {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function generateKey(passphrase = '') {
  const path = baseTest.info().outputPath(randomUUID());
  runTool(
    'ssh-keygen',
    '-t',
    'ed25519',
    '-N',
    passphrase,
    '-C',
    '',
    '-f',
    path,
  );
  return {
    path,
    privateKey: readFileSync(path, 'utf8'),
    publicKey: readFileSync(`${path}.pub`, 'utf8').trim(),
    fingerprint: runTool('ssh-keygen', '-lf', `${path}.pub`).split(' ')[1],
  };
}

function generateCertificate() {
  const path = baseTest.info().outputPath('certificate.pem');
  const keyPath = baseTest.info().outputPath('key.pem');
  const command =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  runTool('openssl', ...command.split(' '), '-out', path, '-keyout', keyPath);
  const { fingerprint256 } = new X509Certificate(readFileSync(path));
  return { path, keyPath, fingerprint: fingerprint256 };
}

export const test = baseTest.extend({
  editor: ({ app }, provide) => provide(new EditorPage(app)),

  /** Starts an SSH server with a new host key. Returns the `ssh` settings that trust it and log in by password. */
  startBastion: async ({ stack }, provide) => {
    const { registerCleanup, runCleanups } = createCleanupList();
    const { username, password, createdAt, ssh } = stack.sampleConnection;
    await provide(async (options = {}) => {
      const { privateKey, fingerprint } = generateKey();
      const server = await startSshServer({
        hostKey: privateKey,
        username,
        password,
        ...options,
      });
      registerCleanup(server.stop);
      return {
        ...ssh,
        port: server.port,
        authType: 'password',
        password,
        privateKey: undefined,
        hostKey: {
          algorithm: 'ssh-ed25519',
          fingerprint,
          trustedAt: createdAt,
        },
      };
    });
    await runCleanups();
  },

  /** A MariaDB server of this test's own, with a self-signed certificate, and the fields of a direct connection to it. */
  tlsDatabase: async ({ stack }, provide) => {
    const { username, password, ssh } = stack.sampleConnection;
    const certificate = generateCertificate();
    const server = await startDatabaseServer('mariadb', {
      serverArguments: [
        `--ssl-cert=${certificate.path}`,
        `--ssl-key=${certificate.keyPath}`,
      ],
    });
    await runSqlScript(
      server,
      `CREATE DATABASE shop; GRANT ALL ON shop.* TO ${username}@'127.0.0.1' IDENTIFIED BY '${password}'`,
    );
    await provide({
      certificate,
      fields: {
        port: server.port,
        useTls: true,
        ssh: { ...ssh, enabled: false },
      },
      runSql: sql => runSqlScript(server, sql),
    });
    await server.stop();
  },
});

export { expect };
