import { DatabaseError } from '../../../src/database/database-error';
import {
  CODE_CHALLENGE,
  createWorkspace,
  flushPromises,
  TRUSTED_SSH,
} from './create-workspace';

const UNREACHABLE = new DatabaseError('unreachable', 'Connection was refused');
const MINUTE_MS = 60_000;

let workspace;

beforeEach(() => {
  jest.useFakeTimers();
  workspace = createWorkspace();
});

/** Moves the clock without running timers, as the system does to a suspended app. */
async function suspendApp(durationMs) {
  workspace.getState().handleAppStateChange(false);
  jest.setSystemTime(Date.now() + durationMs);
  workspace.getState().handleAppStateChange(true);
  await flushPromises();
}

describe('opening', () => {
  it('moves from connecting to connected', async () => {
    await workspace.openConnection();

    expect(workspace.statuses).toEqual(['connecting', 'connected']);
    expect(workspace.getState().session.database).toBe('shop');
  });

  it('fails without trying again', async () => {
    workspace.dbDriver.connectError = UNREACHABLE;

    await workspace.openConnection();

    expect(workspace.getState()).toMatchObject({
      status: 'failed',
      error: UNREACHABLE,
    });
    expect(workspace.dbDriver.connectOptions).toHaveLength(1);
  });

  it('closes the tunnel when the database login fails', async () => {
    workspace.dbDriver.connectError = UNREACHABLE;

    await workspace.openConnection({ ssh: TRUSTED_SSH });

    expect(workspace.tunnel.tunnels.size).toBe(0);
  });

  it('fails without dialling while offline', async () => {
    workspace.networkStatus.setOnline(false);

    await workspace.openConnection();

    expect(workspace.getState()).toMatchObject({
      status: 'failed',
      error: { code: 'offline' },
    });
    expect(workspace.dbDriver.connectOptions).toEqual([]);
  });

  it('connects when the network returns', async () => {
    workspace.networkStatus.setOnline(false);
    await workspace.openConnection();

    workspace.networkStatus.setOnline(true);
    await flushPromises();

    expect(workspace.getState()).toMatchObject({
      status: 'connected',
      error: null,
    });
  });

  it('replaces an attempt that is waiting for a prompt', async () => {
    await workspace.openConnection({ ssh: {} });

    await workspace.openConnection({ id: 'second' });

    expect(workspace.getState()).toMatchObject({
      status: 'connected',
      connection: { id: 'second' },
    });
    expect(workspace.getPrompt()).toBeNull();
  });
});

describe('disconnect', () => {
  it('closes the database connections and the tunnel', async () => {
    await workspace.openConnection({ ssh: TRUSTED_SSH });

    await workspace.getState().disconnect();

    expect(workspace.getState()).toMatchObject({
      status: 'idle',
      connection: null,
      session: null,
      scope: null,
      schema: null,
    });
    expect(workspace.dbDriver.connections.size).toBe(0);
    expect(workspace.tunnel.tunnels.size).toBe(0);
  });

  it('cancels an attempt and its prompt', async () => {
    workspace.tunnel.challenge = CODE_CHALLENGE;
    await workspace.openConnection({ ssh: TRUSTED_SSH });

    await workspace.getState().disconnect();
    await flushPromises();

    expect(workspace.statuses).toEqual(['connecting', 'idle']);
    expect(workspace.getPrompt()).toBeNull();
  });

  it('leaves nothing open at whichever point it interrupts an attempt', async () => {
    for (let tickCount = 0; tickCount < 120; tickCount++) {
      const opening = workspace.openConnection({
        ssh: TRUSTED_SSH,
        database: undefined,
      });
      for (let tick = 0; tick < tickCount; tick++) {
        await Promise.resolve();
      }
      await workspace.getState().disconnect();
      await opening;

      expect(workspace.getState().status).toBe('idle');
      expect(workspace.dbDriver.connections.size).toBe(0);
      expect(workspace.tunnel.tunnels.size).toBe(0);
    }
    expect(workspace.statuses).toContain('connected');
  });

  it('stays idle when the network returns', async () => {
    workspace.networkStatus.setOnline(false);
    await workspace.openConnection();
    await workspace.getState().disconnect();

    workspace.networkStatus.setOnline(true);
    await flushPromises();

    expect(workspace.getState().status).toBe('idle');
  });
});

describe('while connected', () => {
  let session;

  beforeEach(async () => {
    await workspace.openConnection({ ssh: TRUSTED_SSH });
    session = workspace.getState().session;
    workspace.statuses.length = 0;
  });

  it('reconnects with a new session after the link drops', async () => {
    workspace.tunnel.dropTunnels();
    await flushPromises();

    expect(workspace.statuses).toEqual([
      'disconnected',
      'reconnecting',
      'connected',
    ]);
    expect(workspace.getState().session).not.toBe(session);
  });

  it('reconnects automatically only once', async () => {
    workspace.dbDriver.connectError = UNREACHABLE;

    workspace.tunnel.dropTunnels();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    await suspendApp(MINUTE_MS);

    expect(workspace.statuses).toEqual([
      'disconnected',
      'reconnecting',
      'disconnected',
    ]);
    expect(workspace.getState().error).toBe(UNREACHABLE);
  });

  it('reconnects on request after the automatic attempt has failed', async () => {
    workspace.dbDriver.connectError = UNREACHABLE;
    workspace.tunnel.dropTunnels();
    await flushPromises();
    workspace.dbDriver.connectError = null;

    await workspace.getState().reconnect();

    expect(workspace.getState().status).toBe('connected');
  });

  it('keeps the workspace when the user cancels the prompt of a reconnect', async () => {
    workspace.tunnel.challenge = CODE_CHALLENGE;
    workspace.tunnel.dropTunnels();
    await flushPromises();

    workspace.getPrompt().cancel();
    await flushPromises();

    expect(workspace.getState()).toMatchObject({
      status: 'disconnected',
      database: 'shop',
      error: { code: 'sshConnectionLost' },
    });
  });

  it('disconnects when the network drops', async () => {
    workspace.networkStatus.setOnline(false);
    await flushPromises();

    expect(workspace.getState()).toMatchObject({
      status: 'disconnected',
      session: null,
      error: { code: 'offline' },
    });
    expect(workspace.tunnel.tunnels.size).toBe(0);
  });

  it('reconnects when the network returns', async () => {
    workspace.networkStatus.setOnline(false);
    workspace.networkStatus.setOnline(true);
    await flushPromises();

    expect(workspace.statuses).toEqual([
      'disconnected',
      'reconnecting',
      'connected',
    ]);
  });

  it('keeps the session after four minutes in the background', async () => {
    await suspendApp(4 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(workspace.getState().session).toBe(session);
  });

  it('replaces the session after six minutes of suspension', async () => {
    await suspendApp(6 * MINUTE_MS);

    expect(workspace.statuses).toEqual([
      'disconnected',
      'reconnecting',
      'connected',
    ]);
  });

  it('disconnects in the background if timers still run', async () => {
    workspace.getState().handleAppStateChange(false);

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(workspace.statuses).toEqual(['disconnected']);
    expect(workspace.tunnel.tunnels.size).toBe(0);
  });

  it('reconnects on resume if the database does not answer a ping', async () => {
    jest
      .spyOn(workspace.dbDriver, 'runQuery')
      .mockReturnValueOnce(new Promise(() => {}));

    await suspendApp(MINUTE_MS);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(workspace.statuses).toEqual([
      'disconnected',
      'reconnecting',
      'connected',
    ]);
  });

  it('does not replay a write after a reconnect', async () => {
    workspace.dbDriver.onQuery('DELETE', () => new Promise(() => {}));
    const outcome = session
      .runWrite({ sql: 'DELETE FROM orders' })
      .catch(error => error);
    await flushPromises();

    workspace.tunnel.dropTunnels();
    await flushPromises();

    expect(await outcome).toMatchObject({ code: 'writeOutcomeUnknown' });
    expect(workspace.dbDriver.queries).toHaveLength(1);
  });
});
