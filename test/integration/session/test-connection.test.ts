import {
  runSqlScript,
  startDatabaseServer,
} from '../../../dev/database/database-server';
import {
  buildRootConnection,
  nodeServices,
  TRUSTING_HANDLERS,
} from '../../../dev/node-session';
import {
  findCurrentStep,
  listConnectSteps,
} from '../../../src/connections/connect-progress';
import { testConnection } from '../../../src/connections/test-connection';
import { FakeNetworkStatus } from '../../fakes/fake-network-status';
import {
  createCertificateAuthority,
  createServerCertificate,
} from '../support/certificates';
import { startFaultProxy } from '../support/fault-proxy';
import { startOpenSshServer } from '../support/openssh-server';
import { generateSshKey } from '../support/ssh-keys';
import { TEST_SERVERS } from '../support/test-databases';
import { waitUntil } from '../support/wait-until';
import { buildSshSettings } from './ssh-settings';

const services = { ...nodeServices, networkStatus: new FakeNetworkStatus() };
const authority = createCertificateAuthority();
const certificate = createServerCertificate({
  issuer: authority,
  names: ['DNS:localhost'],
});
const otherKey = generateSshKey();

let sshServer;
let restrictedSshServer;

beforeAll(async () => {
  sshServer = await startOpenSshServer();
  restrictedSshServer = await startOpenSshServer({
    settings: ['AllowTcpForwarding no'],
  });
});

afterAll(() => Promise.all([sshServer.stop(), restrictedSshServer.stop()]));

function countSocketHandles() {
  return process.getActiveResourcesInfo().filter(type => type.startsWith('TCP'))
    .length;
}

// Each engine gets its own server, so that no other test changes its connection count.
describe.each(TEST_SERVERS)('testConnection on $engine', ({ engine }) => {
  let server;

  beforeAll(async () => {
    server = await startDatabaseServer(engine, {
      serverArguments: certificate.serverArguments,
    });
  }, 180_000);

  afterAll(() => server.stop());

  async function runTest(overrides, handlers = {}, signal = undefined) {
    const connection = buildRootConnection(server, overrides);
    const report = { connection, steps: [] };
    try {
      report.serverInfo = await testConnection(
        services,
        connection,
        {
          ...TRUSTING_HANDLERS,
          onStep: step => report.steps.push(step),
          onTrustChange: trusted => (report.connection = trusted),
          ...handlers,
        },
        signal,
      );
    } catch (error) {
      report.code = error.code;
      report.failedStep = findCurrentStep(connection, report.steps);
    }
    return report;
  }

  /** Adds `databaseConnectionCount`, as the database counted it, to the report of `runTest`. */
  async function runCountedTest(overrides, handlers) {
    const readCounter = async () =>
      Number(
        (
          await runSqlScript(server, "SHOW GLOBAL STATUS LIKE 'Connections'")
        ).split('\t')[1],
      );
    const initialCount = await readCounter();
    const report = await runTest(overrides, handlers);
    // Reading the counter takes one connection.
    return {
      ...report,
      databaseConnectionCount: (await readCounter()) - initialCount - 1,
    };
  }

  it('reports the server version', async () => {
    const [version] = (await runSqlScript(server, 'SELECT VERSION()')).split(
      '-',
    );

    const { serverInfo, steps } = await runTest({});

    expect(serverInfo).toMatchObject({ engine, version });
    expect(steps).toMatchObject([
      { step: 'databaseReached' },
      { step: 'databaseLogin', detail: expect.stringContaining(version) },
    ]);
  });

  it('reports each step once through both trust prompts', async () => {
    const { connection, steps } = await runTest({
      useTls: true,
      ssh: buildSshSettings(sshServer, { hostKey: undefined }),
    });

    expect(steps.map(({ step }) => step)).toEqual(listConnectSteps(connection));
  });

  it('needs no prompt once the host key and the certificate are trusted', async () => {
    const { connection } = await runTest({
      useTls: true,
      ssh: buildSshSettings(sshServer, { hostKey: undefined }),
    });

    const report = await runTest(connection, {
      confirmHostKey: async () => false,
      confirmCertificate: async () => false,
    });

    expect(connection.tlsTrust).toEqual({
      pinnedFingerprint: certificate.fingerprint,
    });
    expect(report.serverInfo).toMatchObject({ engine });
  });

  it('verifies the configured host name through the tunnel', async () => {
    const report = await runTest({
      host: 'localhost',
      useTls: true,
      tlsTrust: { ca: authority.pem },
      ssh: buildSshSettings(sshServer),
    });

    expect(report).toMatchObject({
      serverInfo: { engine },
      connection: { tlsTrust: { hasVerified: true } },
    });
  });

  it.each([
    [
      'tlsHostNameMismatch',
      'tls',
      { useTls: true, tlsTrust: { ca: authority.pem } },
    ],
    [
      'tlsUnknownIssuer',
      'tls',
      { useTls: true, tlsTrust: { hasVerified: true } },
    ],
    ['accessDenied', 'databaseLogin', { useTls: true, password: 'wrong' }],
    ['unknownDatabase', 'databaseLogin', { database: 'missing' }],
  ])('attributes %s to the step %s', async (code, failedStep, overrides) => {
    expect(await runTest(overrides)).toMatchObject({ code, failedStep });
  });

  it('makes one database connection when SSH succeeds', async () => {
    const report = await runCountedTest({ ssh: buildSshSettings(sshServer) });

    expect(report.databaseConnectionCount).toBe(1);
  });

  it.each([
    [
      'connectCancelled',
      'sshIdentity',
      () => buildSshSettings(sshServer, { hostKey: undefined }),
    ],
    [
      'sshHostKeyChanged',
      'sshIdentity',
      () => buildSshSettings(sshServer, { hostKey: otherKey }),
    ],
    [
      'sshAuthenticationFailed',
      'sshAuthentication',
      () => buildSshSettings(sshServer, { privateKey: otherKey.privateKey }),
    ],
    [
      'sshForwardingDisabled',
      'sshForwarding',
      () => buildSshSettings(restrictedSshServer),
    ],
  ])(
    'makes no database connection after %s',
    async (code, failedStep, buildSsh) => {
      const report = await runCountedTest(
        { ssh: buildSsh() },
        { confirmHostKey: async () => false },
      );

      expect(report).toMatchObject({
        code,
        failedStep,
        databaseConnectionCount: 0,
      });
    },
  );

  it.each([
    ['database', port => ({ port })],
    ['SSH', port => ({ ssh: buildSshSettings(sshServer, { port }) })],
  ])(
    'closes a stalled %s handshake when aborted',
    async (_, buildOverrides) => {
      const proxy = await startFaultProxy(server.port);
      proxy.stall();
      const controller = new AbortController();
      const report = runTest(buildOverrides(proxy.port), {}, controller.signal);
      await waitUntil(() => expect(proxy.getOpenConnectionCount()).toBe(1));

      controller.abort();

      expect(await report).toMatchObject({ code: 'connectCancelled' });
      await waitUntil(() => expect(proxy.getOpenConnectionCount()).toBe(0));
      await proxy.stop();
    },
  );

  it('leaks no socket or listener in 200 connect and close cycles', async () => {
    const overrides = { ssh: buildSshSettings(sshServer) };
    const initialCount = countSocketHandles();

    for (let cycle = 0; cycle < 200; cycle++) {
      const database = cycle % 10 === 0 ? 'missing' : undefined;
      const { code } = await runTest({ ...overrides, database });
      expect(code).toBe(database && 'unknownDatabase');
    }

    await waitUntil(() =>
      expect(countSocketHandles()).toBeLessThanOrEqual(initialCount),
    );
  }, 300_000);
});
