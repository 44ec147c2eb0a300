import { describeError } from '../../../src/connections/describe-error';
import { TunnelError } from '../../../src/ssh/tunnel-error';
import { FAKE_HOST_KEY } from '../../fakes/fake-tunnel';
import {
  CODE_CHALLENGE,
  createWorkspace,
  flushPromises,
  TRUSTED_SSH,
} from './create-workspace';

let workspace;

beforeEach(() => {
  jest.useFakeTimers();
  workspace = createWorkspace();
});

async function confirmPrompt() {
  workspace.getPrompt().confirm();
  await flushPromises();
}

async function submitCode(code) {
  workspace.getPrompt().submit([code]);
  await flushPromises();
}

describe('host key', () => {
  it('is stored once the user confirms it', async () => {
    await workspace.openConnection({ ssh: {} });

    await confirmPrompt();

    const { connection, status } = workspace.getState();
    expect(status).toBe('connected');
    expect(connection.ssh.hostKey).toMatchObject(FAKE_HOST_KEY);
    expect(workspace.onTrustChange.mock.calls).toEqual([[connection]]);
  });

  it('is not asked about again on a reconnect', async () => {
    await workspace.openConnection({ ssh: {} });
    await confirmPrompt();

    workspace.tunnel.dropTunnels();
    await flushPromises();

    expect(workspace.getState().status).toBe('connected');
  });

  it('cancels the attempt if the user declines it', async () => {
    await workspace.openConnection({ ssh: {} });

    workspace.getPrompt().cancel();
    await flushPromises();

    expect(workspace.getState().status).toBe('idle');
    expect(workspace.onTrustChange).not.toHaveBeenCalled();
  });

  it('blocks without a prompt if it has changed', async () => {
    workspace.tunnel.hostKey = {
      ...FAKE_HOST_KEY,
      fingerprint: 'SHA256:other',
    };

    await workspace.openConnection({ ssh: TRUSTED_SSH });

    expect(workspace.getState().error.code).toBe('sshHostKeyChanged');
    expect(workspace.getPrompt()).toBeNull();
  });
});

describe('certificate', () => {
  it('is pinned once the user confirms its unknown issuer', async () => {
    workspace.dbDriver.selfSignedFingerprint = 'ab12';
    await workspace.openConnection({ useTls: true });

    await confirmPrompt();

    expect(workspace.getState().status).toBe('connected');
    expect(workspace.getState().connection.tlsTrust).toEqual({
      pinnedFingerprint: 'ab12',
    });
  });

  it('is recorded as verified after its chain verifies', async () => {
    await workspace.openConnection({ useTls: true });

    expect(workspace.getState().connection.tlsTrust).toEqual({
      hasVerified: true,
    });
  });

  it.each([
    [{ hasVerified: true }, 'tlsUnknownIssuer'],
    [{ ca: 'PEM' }, 'tlsUnknownIssuer'],
    [{ pinnedFingerprint: 'cd34' }, 'tlsCertificateChanged'],
  ])('cannot be pinned with tlsTrust=%j', async (tlsTrust, code) => {
    workspace.dbDriver.selfSignedFingerprint = 'ab12';

    await workspace.openConnection({ useTls: true, tlsTrust });

    expect(workspace.getState()).toMatchObject({
      status: 'failed',
      error: { code },
    });
  });

  it('must name the configured host, not the local end of the tunnel', async () => {
    await workspace.openConnection({ useTls: true, ssh: TRUSTED_SSH });

    expect(workspace.dbDriver.connectOptions[0]).toMatchObject({
      host: '127.0.0.1',
      tls: { hostName: 'db.harbor.example' },
    });
  });
});

describe('one-time code', () => {
  beforeEach(async () => {
    workspace.tunnel.challenge = CODE_CHALLENGE;
    await workspace.openConnection({ ssh: TRUSTED_SSH });
  });

  it('does not count towards the connect timeout', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    await submitCode('123456');

    expect(workspace.dbDriver.connectOptions[0].connectTimeoutMs).toBe(10_000);
  });

  it('is named as the cause if the server refuses the login', async () => {
    workspace.tunnel.connectError = new TunnelError(
      'sshAuthenticationFailed',
      'Refused',
    );
    await workspace.openConnection({ ssh: TRUSTED_SSH });

    await submitCode('000000');

    const { error, connection } = workspace.getState();
    expect(describeError(error, connection).message).toContain('new code');
  });

  it('is asked for again on a reconnect', async () => {
    await submitCode('123456');

    workspace.tunnel.dropTunnels();
    await flushPromises();

    expect(workspace.getPrompt().type).toBe('challenge');
    expect(workspace.tunnel.receivedAnswers).toEqual([['123456']]);
  });

  it('is not asked for again on a database switch', async () => {
    await submitCode('123456');

    await workspace.getState().selectDatabase('archive');

    expect(workspace.getState().session.database).toBe('archive');
    expect(workspace.tunnel.connectOptions).toHaveLength(1);
  });
});
