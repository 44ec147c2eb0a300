import { SshSession } from './ssh-session';
import type { Transport } from './transport';
import type { Tunnel } from './tunnel';
import { TunnelError } from './tunnel-error';

/** The production `Tunnel`, on ssh2. */
export function createSshTunnel(transport: Transport): Tunnel {
  const sessions = new Map<string, SshSession>();

  return {
    async connect(tunnelId, options, onEvent, answerChallenge) {
      sessions.get(tunnelId)?.close();
      const session = new SshSession(transport, options, onEvent);
      sessions.set(tunnelId, session);
      try {
        await session.connect(answerChallenge);
      } catch (error) {
        if (sessions.get(tunnelId) === session) {
          sessions.delete(tunnelId);
        }
        throw error;
      }
    },

    async openLocalPort(tunnelId, target) {
      const session = sessions.get(tunnelId);
      if (!session) {
        throw new TunnelError(
          'sshConnectionLost',
          `No SSH session for tunnelId=${tunnelId}`,
        );
      }
      return session.openLocalPort(target);
    },

    async close(tunnelId) {
      sessions.get(tunnelId)?.close();
      sessions.delete(tunnelId);
    },
  };
}
