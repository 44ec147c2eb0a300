import { copyFileSync } from 'node:fs';
import { rootCertificates } from 'node:tls';
import {
  runSqlScript,
  startDatabaseServer,
} from '../../../dev/database/database-server';
import {
  createCertificateAuthority,
  createServerCertificate,
} from '../support/certificates';
import { startFaultProxy } from '../support/fault-proxy';
import { startOpenSshServer } from '../support/openssh-server';
import {
  encodeMysqlGreeting,
  startScriptedServer,
} from '../support/scripted-server';
import { waitUntil } from '../support/wait-until';
import {
  connectDatabase,
  connectTunnel,
  createAccount,
  startSlowQuery,
  stopAfterTest,
  transport,
} from './harness';

const issuer = createCertificateAuthority();
const names = ['DNS:db.internal', 'DNS:*.replicas.internal', 'IP:127.0.0.1'];
const validCertificate = createServerCertificate({ issuer, names });
const TRUSTED = { hostName: 'db.internal', ca: issuer.pem };

/** The files that the server reads. Each test copies a certificate over them. */
const installedCertificate = createServerCertificate();
let server;

async function installCertificate(certificate) {
  copyFileSync(certificate.path, installedCertificate.path);
  copyFileSync(certificate.keyPath, installedCertificate.keyPath);
  await runSqlScript(server, 'FLUSH SSL');
}

async function expectEncrypted(connecting) {
  const { runQuery, events } = await connecting;
  const { rows } = await runQuery("SHOW SESSION STATUS LIKE 'Ssl_version'");
  expect(rows[0][1]).toMatch(/^TLSv1\.[23]$/);
  expect(events).toEqual(['reached', 'tlsVerified']);
}

beforeAll(async () => {
  server = await startDatabaseServer('mariadb', {
    serverArguments: [...installedCertificate.serverArguments, '--userstat'],
  });
}, 180_000);

afterAll(() => server.stop());

beforeEach(() => installCertificate(validCertificate));

it.each(['db.internal', 'DB.Internal', 'eu.replicas.internal', '127.0.0.1'])(
  'accepts the name %s with the added CA',
  async hostName => {
    await expectEncrypted(
      connectDatabase(server, { tls: { ...TRUSTED, hostName } }),
    );
  },
);

it.each(['other.internal', 'a.eu.replicas.internal', '127.0.0.2'])(
  'rejects the name %s',
  async hostName => {
    await expect(
      connectDatabase(server, { tls: { ...TRUSTED, hostName } }),
    ).rejects.toMatchObject({ code: 'tlsHostNameMismatch' });
  },
);

it.each([
  ['an unknown CA', () => validCertificate],
  ['a self-signed certificate', () => createServerCertificate()],
])('reports %s with its fingerprint', async (_name, getCertificate) => {
  const certificate = getCertificate();
  await installCertificate(certificate);

  await expect(
    connectDatabase(server, { tls: { hostName: 'db.internal' } }),
  ).rejects.toMatchObject({
    code: 'tlsUnknownIssuer',
    details: { fingerprint: certificate.fingerprint },
  });
});

it("does not apply one connection's CA to the next", async () => {
  const first = await connectDatabase(server, { tls: TRUSTED });

  await expect(
    connectDatabase(server, { tls: { hostName: 'db.internal' } }),
  ).rejects.toMatchObject({ code: 'tlsUnknownIssuer' });
  expect(await first.readValue('SELECT 1')).toBe('1');
});

it('rejects an expired certificate', async () => {
  await installCertificate(
    createServerCertificate({ issuer, names, validDayCount: -1 }),
  );

  await expect(connectDatabase(server, { tls: TRUSTED })).rejects.toMatchObject(
    { code: 'tlsCertificateExpired' },
  );
});

it('accepts a pinned certificate, whatever its issuer and name', async () => {
  const tls = {
    hostName: 'other.internal',
    pinnedFingerprint: validCertificate.fingerprint,
  };

  await expectEncrypted(connectDatabase(server, { tls }));
});

it('rejects a certificate that differs from the pin, even if it verifies', async () => {
  const tls = { ...TRUSTED, pinnedFingerprint: issuer.fingerprint };

  await expect(connectDatabase(server, { tls })).rejects.toMatchObject({
    code: 'tlsCertificateChanged',
    details: { fingerprint: validCertificate.fingerprint },
  });
});

it('attempts no login with a rejected certificate', async () => {
  const username = await createAccount(server, "BY 'secret'");
  const account = { username, password: 'secret' };

  await expect(
    connectDatabase(server, { ...account, tls: { hostName: 'db.internal' } }),
  ).rejects.toThrow();
  const { readValue } = await connectDatabase(server, {
    ...account,
    tls: TRUSTED,
  });
  await readValue('SELECT 1');

  const loginCount = await runSqlScript(
    server,
    `SELECT TOTAL_CONNECTIONS FROM information_schema.USER_STATISTICS WHERE USER = '${username}'`,
  );
  expect(loginCount).toBe('1');
});

it('trusts public roots beside the added CA', async () => {
  const startTls = jest.spyOn(transport, 'startTls');

  await connectDatabase(server, { tls: TRUSTED });

  const [, { ca }] = startTls.mock.calls[0];
  expect(
    rootCertificates.filter(root => ca.includes(root)).length,
  ).toBeGreaterThan(50);
});

it('does not fall back when the server has no TLS', async () => {
  const plainServer = await stopAfterTest(
    startScriptedServer(encodeMysqlGreeting()),
  );

  await expect(
    connectDatabase(plainServer, { tls: TRUSTED }),
  ).rejects.toMatchObject({ code: 'tlsUnsupported' });
  await waitUntil(() => expect(plainServer.getOpenConnectionCount()).toBe(0));
  expect(plainServer.getReceivedText()).toBe('');
});

it.each([
  [
    'answers the handshake with other data',
    ['not TLS at all', 'not TLS at all'],
  ],
  ['closes during the handshake', [null]],
])('reports a server that %s', async (_name, replies) => {
  const brokenServer = await stopAfterTest(
    startScriptedServer(encodeMysqlGreeting({ hasTls: true }), replies),
  );

  await expect(
    connectDatabase(brokenServer, { tls: TRUSTED }),
  ).rejects.toMatchObject({ code: 'tlsFailed' });
});

it.each([
  ['a dropped link', proxy => proxy.dropConnections()],
  ['a corrupt record', proxy => proxy.sendToClients('not a TLS record')],
])('reports %s during a query', async (_name, breakLink) => {
  const proxy = await stopAfterTest(startFaultProxy(server.port));
  const connection = await connectDatabase(proxy, { tls: TRUSTED });
  const query = await startSlowQuery(server, connection, 'SELECT SLEEP(50)');

  breakLink(proxy);

  expect(await query.error).toMatchObject({ code: 'connectionLost' });
  expect(connection.events).toEqual(['reached', 'tlsVerified', 'lost']);
});

describe('through a tunnel', () => {
  let session;

  beforeEach(async () => {
    const sshServer = await stopAfterTest(startOpenSshServer());
    session = await connectTunnel(sshServer.tunnelOptions);
  });

  it('verifies the configured name, not the loopback address', async () => {
    await expect(
      session.connectDatabase(server, {
        tls: { ...TRUSTED, hostName: 'other.internal' },
      }),
    ).rejects.toMatchObject({ code: 'tlsHostNameMismatch' });
  });

  it('reports a wrong password', async () => {
    await expect(
      session.connectDatabase(server, { tls: TRUSTED, password: 'wrong' }),
    ).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('carries 5 MB in each direction', async () => {
    const { readValue } = await session.connectDatabase(server, {
      tls: TRUSTED,
    });
    const text = '0123456789'.repeat(500_000);

    const echoedText = await readValue('SELECT ?', { parameters: [text] });

    expect(echoedText === text).toBe(true);
  });
});
