import { isEqual } from 'es-toolkit';
import { createConnectCancelledError } from '../database/session-errors';
import type {
  Challenge,
  ChallengeHandler,
  Tunnel,
  TunnelEvent,
  TunnelOptions,
} from '../ssh/tunnel';
import { TunnelError } from '../ssh/tunnel-error';
import type { ConnectAttempt } from './connect-attempt';
import { ChallengeRejectedError, hasTunnelErrorCode } from './connect-errors';

/** A challenge whose answers have not been sent to the server. */
interface OpenChallenge {
  challenge: Challenge;
  answers: Promise<string[] | null>;
}

function buildTunnelOptions(attempt: ConnectAttempt): TunnelOptions {
  const { ssh } = attempt.connection;
  return {
    host: ssh.host,
    port: ssh.port,
    username: ssh.username,
    ...(ssh.authType === 'key'
      ? { privateKey: ssh.privateKey, passphrase: ssh.passphrase }
      : { password: ssh.password }),
    hostKey: ssh.hostKey,
    connectTimeoutMs: attempt.remainingTimeMs,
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
  if (!hostKey || ssh.hostKey) {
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

  /** `carriedOver` holds answers that the user submitted after the previous handshake had ended. */
  async function dialServer(carriedOver?: OpenChallenge): Promise<void> {
    let shown: OpenChallenge | undefined;
    let wasChallenged = false;

    const answerChallenge: ChallengeHandler = async challenge => {
      wasChallenged = true;
      if (
        carriedOver &&
        isEqual(carriedOver.challenge.prompts, challenge.prompts)
      ) {
        const { answers } = carriedOver;
        carriedOver = undefined;
        return answers;
      }
      const answers = attempt
        .promptUser(prompts => prompts.answerChallenge(challenge))
        .catch(() => null);
      shown = { challenge, answers };
      await answers;
      shown = undefined;
      return answers;
    };

    attempt.throwIfCancelled();
    try {
      const options = buildTunnelOptions(attempt);
      await tunnel.connect(tunnelId, options, handleEvent, answerChallenge);
    } catch (error) {
      // Switching to an authenticator app can end the handshake while its prompt is shown.
      const interrupted = shown;
      if (!interrupted) {
        if (
          wasChallenged &&
          hasTunnelErrorCode(error, 'sshAuthenticationFailed')
        ) {
          throw new ChallengeRejectedError();
        }
        await confirmUnknownHostKey(attempt, error);
      } else if (!(await interrupted.answers)) {
        throw createConnectCancelledError();
      }
      await tunnel.close(tunnelId);
      await dialServer(interrupted);
    }
  }

  await dialServer();
}
