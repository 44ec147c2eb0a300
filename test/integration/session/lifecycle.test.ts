import { delay } from 'es-toolkit';
import {
  runSqlScript,
  startDatabaseServer,
} from '../../../dev/database/database-server';
import {
  buildRootConnection,
  nodeServices,
  TRUSTING_HANDLERS,
} from '../../../dev/node-session';
import { startSshServer } from '../../../dev/ssh/ssh-server';
import { ConnectionLifecycle } from '../../../src/connections/connection-lifecycle';
import { FakeKeyValueStorage } from '../../fakes/fake-key-value-storage';
import { FakeNetworkStatus } from '../../fakes/fake-network-status';
import { startFaultProxy } from '../support/fault-proxy';
import { startOpenSshServer } from '../support/openssh-server';
import { generateSshKey } from '../support/ssh-keys';
import { createTestDatabase, TEST_SERVERS } from '../support/test-databases';
import { waitUntil } from '../support/wait-until';
import { waitForConnectionCount, waitForSleepCount } from './server-activity';
import { buildSshSettings } from './ssh-settings';

/** Server-wide settings that the session has to override. */
const UNSAFE_DEFAULTS = [
  '--sql-mode=',
  '--autocommit=0',
  '--default-time-zone=+02:00',
];

describe.each(TEST_SERVERS)(
  'lifecycle over OpenSSH on $engine',
  ({ engine }) => {
    let server;
    let sshServer;
    let sshProxy;
    let databaseProxy;
    let database;
    let lifecycle;
    let state;

    beforeAll(async () => {
      server = await startDatabaseServer(engine, {
        serverArguments: UNSAFE_DEFAULTS,
      });
      sshServer = await startOpenSshServer();
    }, 180_000);

    afterAll(() => Promise.all([server.stop(), sshServer.stop()]));

    beforeEach(async () => {
      database = await createTestDatabase(
        server,
        'CREATE TABLE item (code CHAR(2)); SET GLOBAL sql_select_limit = 20;',
      );
      sshProxy = await startFaultProxy(sshServer.port);
      databaseProxy = await startFaultProxy(server.port);
      lifecycle = new ConnectionLifecycle(
        {
          ...nodeServices,
          networkStatus: new FakeNetworkStatus(),
          keyValueStorage: new FakeKeyValueStorage(),
        },
        nextState => (state = nextState),
      );
      await lifecycle.openConnection(
        buildRootConnection(server, {
          database,
          port: databaseProxy.port,
          ssh: buildSshSettings(sshServer, { port: sshProxy.port }),
        }),
        TRUSTING_HANDLERS,
      );
    });

    afterEach(async () => {
      await lifecycle.disconnect();
      await Promise.all([sshProxy.stop(), databaseProxy.stop()]);
    });

    async function readValue(expression) {
      const { rows } = await state.session.runUserRead(`SELECT ${expression}`);
      return rows[0][0];
    }

    function waitForNewSession(previousSession) {
      return waitUntil(() =>
        expect([null, previousSession].includes(state.session)).toBe(false),
      );
    }

    describe('session settings', () => {
      it('reports the SQL mode and the time zone', () => {
        expect(state.session.server).toMatchObject({
          sqlMode: 'STRICT_ALL_TABLES',
          timeZone: '+02:00',
        });
      });

      it('refuses a value that a lax server would truncate', async () => {
        await expect(
          state.session.runWrite({ sql: "INSERT INTO item VALUES ('abc')" }),
        ).rejects.toMatchObject({ details: { errorNumber: 1406 } });
      });

      it('commits although autocommit is off by default', async () => {
        await state.session.runWrite({ sql: "INSERT INTO item VALUES ('😀')" });

        expect(
          await runSqlScript(server, 'SELECT code FROM item', database),
        ).toBe('😀');
      });

      it("ignores the server's sql_select_limit", async () => {
        const { rows } = await state.session.runUserRead(
          'SELECT ID FROM information_schema.COLLATIONS',
        );

        expect(rows.length).toBeGreaterThan(20);
      });
    });

    it.each([
      ['runRead', 'SELECT SLEEP(300)', 'connectionLost'],
      [
        'runWrite',
        'INSERT INTO item VALUES (SLEEP(300))',
        'writeOutcomeUnknown',
      ],
    ])(
      'reconnects after the link drops during %s',
      async (method, sql, code) => {
        const { session } = state;
        const outcome = session[method]({ sql }).catch(error => error);
        await waitForSleepCount(server, database, 1);

        sshProxy.dropConnections();
        await waitForNewSession(session);

        expect(await outcome).toMatchObject({ code });
        expect(await readValue('DATABASE()')).toBe(database);
      },
    );

    it('reconnects on resume after the link has silently died', async () => {
      const { session } = state;
      lifecycle.handleAppStateChange(false);
      sshProxy.stall();
      const sentLength = sshProxy.getClientText().length;

      lifecycle.handleAppStateChange(true);
      await waitUntil(() =>
        expect(sshProxy.getClientText().length).toBeGreaterThan(sentLength),
      );
      sshProxy.resume();
      await waitForNewSession(session);

      expect(await readValue('DATABASE()')).toBe(database);
    });

    it('continues on the same SSH session after a database restart', async () => {
      await server.restart();

      expect(await readValue('DATABASE()')).toBe(database);
      expect(sshProxy.getConnectionCount()).toBe(1);
    }, 180_000);

    it('stays disconnected after one reconnect while the database is down', async () => {
      await databaseProxy.stop();

      await expect(readValue('1')).rejects.toThrow();
      await waitUntil(() => expect(state.status).toBe('disconnected'));

      expect(state.error.code).toBe('sshTargetUnreachable');
      expect(sshProxy.getConnectionCount()).toBe(2);
    });

    it('cancels through the same SSH session while every pooled connection is busy', async () => {
      const controllers = Array.from(
        { length: 4 },
        () => new AbortController(),
      );
      controllers.forEach(({ signal }) =>
        state.session.runUserRead('SELECT SLEEP(300)', signal).catch(() => {}),
      );
      await waitForSleepCount(server, database, 4);

      controllers[0].abort();
      await waitForSleepCount(server, database, 3);

      expect(databaseProxy.getClientText().match(/KILL QUERY/g)).toHaveLength(
        1,
      );
      expect(sshProxy.getConnectionCount()).toBe(1);
    });

    it('switches database on the same SSH session', async () => {
      const otherDatabase = await createTestDatabase(server);

      await lifecycle.selectDatabase(otherDatabase);
      await waitForConnectionCount(server, database, 0);

      expect(await readValue('DATABASE()')).toBe(otherDatabase);
      expect(sshProxy.getConnectionCount()).toBe(1);
    });

    it('asks once for a code although the handshake ends during the prompt', async () => {
      const login = { username: 'deploy', password: 'secret' };
      const codeServer = await startSshServer({
        ...login,
        hostKey: generateSshKey().privateKey,
        oneTimeCode: '123456',
      });
      const proxy = await startFaultProxy(codeServer.port);
      const ssh = {
        ...login,
        enabled: true,
        authType: 'password',
        host: '127.0.0.1',
        port: proxy.port,
      };
      const answerChallenge = jest.fn(async () => {
        proxy.dropConnections();
        // The time that the user spends in an authenticator app.
        await delay(500);
        return ['123456'];
      });

      await lifecycle.openConnection(buildRootConnection(server, { ssh }), {
        ...TRUSTING_HANDLERS,
        answerChallenge,
      });
      const { status } = state;
      await lifecycle.disconnect();
      await Promise.all([proxy.stop(), codeServer.stop()]);

      expect(status).toBe('connected');
      expect(answerChallenge).toHaveBeenCalledTimes(1);
    });
  },
);
