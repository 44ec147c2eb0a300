import { CONNECT_TIMEOUT_MS } from '../database/database-session';
import type {
  ChallengeHandler,
  Tunnel,
  TunnelEvent,
  TunnelOptions,
} from '../ssh/tunnel';
import { TunnelError } from '../ssh/tunnel-error';
import type { ConnectAttempt } from './connect-attempt';
import { ChallengeRejectedError, hasTunnelErrorCode } from './connect-errors';
import type { Connection } from './connection';

function buildTunnelOptions({ ssh }: Connection): TunnelOptions {
  return {
    host: ssh.host,
    port: ssh.port,
    username: ssh.username,
    ...(ssh.authType === 'key'
      ? { privateKey: ssh.privateKey, passphrase: ssh.passphrase }
      : { password: ssh.password }),
    hostKey: ssh.hostKey,
    connectTimeoutMs: CONNECT_TIMEOUT_MS,
  };
}

/** Asks the user to trust the host key of a first connection. Rethrows any other `error`. */
async function confirmUnknownHostKey(
  attempt: ConnectAttempt,
  error: unknown,
): Promise<void> {
  const { ssh } = attempt.connection;
  const hostKey =
    hasTunnelErrorCode(error, 'sshHostKeyUnknown') && error.details.hostKey;
  if (!hostKey) {
    throw error;
  }
  const trustedAt = new Date().toISOString();
  await attempt.confirmTrust(
    prompts => prompts.confirmHostKey(ssh.host, hostKey),
    { ssh: { ...ssh, hostKey: { ...hostKey, trustedAt } } },
  );
}

/** Logs in to the SSH server, prompting for an unknown host key and for one-time codes. */
export async function connectTunnel(
  tunnel: Tunnel,
  tunnelId: string,
  attempt: ConnectAttempt,
  onLost: (error: TunnelError) => void,
): Promise<void> {
  let wasChallenged = false;

  function handleEvent(event: TunnelEvent): void {
    switch (event.type) {
      case 'reached':
        return attempt.completeStep('sshReached', event.serverSoftware);
      case 'hostKeyVerified':
        return attempt.completeStep('sshIdentity');
      case 'authenticated':
        return attempt.completeStep('sshAuthentication');
      case 'lost':
        return onLost(
          new TunnelError('sshConnectionLost', 'SSH session ended'),
        );
    }
  }

  const answerChallenge: ChallengeHandler = challenge => {
    wasChallenged = true;
    return attempt
      .promptUser(prompts => prompts.answerChallenge(challenge))
      .catch(() => null);
  };

  async function dialServer(): Promise<void> {
    attempt.throwIfCancelled();
    const options = buildTunnelOptions(attempt.connection);
    await tunnel.connect(tunnelId, options, handleEvent, answerChallenge);
  }

  try {
    await dialServer().catch(error =>
      confirmUnknownHostKey(attempt, error).then(dialServer),
    );
  } catch (error) {
    throw wasChallenged && hasTunnelErrorCode(error, 'sshAuthenticationFailed')
      ? new ChallengeRejectedError()
      : error;
  }
}
