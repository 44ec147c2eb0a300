import { runSqlScript } from '../../../dev/database/database-server';
import { createServerCertificate } from '../support/certificates';
import { startCleartextLoginServer } from '../support/cleartext-login-server';
import { startFaultProxy } from '../support/fault-proxy';
import { startOpenSshServer } from '../support/openssh-server';
import {
  encodeMysqlGreeting,
  encodeMysqlPacket,
  startScriptedServer,
} from '../support/scripted-server';
import { TEST_SERVERS } from '../support/test-databases';
import { waitUntil } from '../support/wait-until';
import {
  captureError,
  connectDatabase,
  connectTunnel,
  createAccount,
  stopAfterTest,
} from './harness';

const PASSWORD_MARKER = 'correct horse';
const PASSWORD = `${PASSWORD_MARKER} ünd ☕ longer than thirty-two bytes`;

function selectServers(engine) {
  return TEST_SERVERS.filter(server => server.engine === engine);
}

async function expectLogin(connecting, username) {
  const { readValue } = await connecting;
  expect(await readValue('SELECT CURRENT_USER()')).toBe(
    `${username}@127.0.0.1`,
  );
}

function startServerWithPlugin(pluginName) {
  return stopAfterTest(
    startScriptedServer(encodeMysqlGreeting(), [
      encodeMysqlPacket(2, `\xfe${pluginName}\0`),
    ]),
  );
}

for (const server of selectServers('mariadb')) {
  describe.each(['mysql_native_password', 'ed25519'])('MariaDB %s', plugin => {
    let username;

    beforeAll(async () => {
      await runSqlScript(server, "INSTALL SONAME 'auth_ed25519'");
      username = await createAccount(
        server,
        `VIA ${plugin} USING PASSWORD('${PASSWORD}')`,
      );
    });

    it('logs in', async () => {
      await expectLogin(
        connectDatabase(server, { username, password: PASSWORD }),
        username,
      );
    });

    it.each(['wrong', ''])('rejects the password %j', async password => {
      await expect(
        connectDatabase(server, { username, password }),
      ).rejects.toMatchObject({ code: 'accessDenied' });
    });
  });
}

for (const server of selectServers('mysql')) {
  describe.each(['caching_sha2_password', 'sha256_password'])(
    'first MySQL %s login',
    plugin => {
      let account;

      async function connectThroughTunnel(options) {
        const sshServer = await stopAfterTest(startOpenSshServer());
        const session = await connectTunnel(sshServer.tunnelOptions);
        return session.connectDatabase(server, options);
      }

      beforeEach(async () => {
        const username = await createAccount(
          server,
          `WITH ${plugin} BY '${PASSWORD}'`,
        );
        account = { username, password: PASSWORD };
      });

      it('succeeds through a tunnel', async () => {
        await expectLogin(connectThroughTunnel(account), account.username);
      });

      it('rejects a wrong password through a tunnel', async () => {
        await expect(
          connectThroughTunnel({ ...account, password: 'wrong' }),
        ).rejects.toMatchObject({ code: 'accessDenied' });
      });

      it("succeeds over TLS once MySQL's generated certificate is pinned", async () => {
        const tls = { hostName: '127.0.0.1' };
        const error = await captureError(
          connectDatabase(server, { ...account, tls }),
        );
        expect(error.code).toBe('tlsUnknownIssuer');

        const pinnedTls = {
          ...tls,
          pinnedFingerprint: error.details.fingerprint,
        };

        await expectLogin(
          connectDatabase(server, { ...account, tls: pinnedTls }),
          account.username,
        );
      });

      it('asks for TLS on a direct connection', async () => {
        const proxy = await stopAfterTest(startFaultProxy(server.port));

        await expect(connectDatabase(proxy, account)).rejects.toMatchObject({
          code: 'tlsRequired',
        });
        expect(proxy.getClientText()).not.toContain(PASSWORD_MARKER);
      });
    },
  );
}

it.each([false, true])(
  'sends no cleartext password without TLS (isTunnelled=%s)',
  async isTunnelled => {
    const server = await startServerWithPlugin('mysql_clear_password');

    await expect(
      connectDatabase(server, { password: PASSWORD, isTunnelled }),
    ).rejects.toMatchObject({ code: 'tlsRequired' });
    await waitUntil(() => expect(server.getOpenConnectionCount()).toBe(0));
    expect(server.getReceivedText()).not.toContain(PASSWORD_MARKER);
  },
);

describe('mysql_clear_password over TLS', () => {
  const certificate = createServerCertificate();
  let server;

  beforeEach(async () => {
    server = await stopAfterTest(startCleartextLoginServer(certificate));
  });

  it('sends the password to a trusted server', async () => {
    const tls = { hostName: 'localhost', ca: certificate.pem };

    await connectDatabase(server, { password: PASSWORD, tls });

    expect(server.receivedPasswords).toEqual([`${PASSWORD}\0`]);
  });

  it('sends no password to an untrusted server', async () => {
    const tls = { hostName: 'localhost' };

    await expect(
      connectDatabase(server, { password: PASSWORD, tls }),
    ).rejects.toMatchObject({ code: 'tlsUnknownIssuer' });
    expect(server.receivedPasswords).toEqual([]);
  });
});

it('reports a login method that it does not have', async () => {
  const server = await startServerWithPlugin('auth_gssapi_client');

  await expect(connectDatabase(server)).rejects.toMatchObject({
    code: 'authPluginUnsupported',
  });
});
