import type {
  Challenge,
  HostKey,
  Tunnel,
  TunnelOptions,
} from '../../src/ssh/tunnel';
import { TunnelError } from '../../src/ssh/tunnel-error';

export const FAKE_HOST_KEY: HostKey = {
  algorithm: 'ssh-ed25519',
  fingerprint: 'SHA256:mK3v9Qe1xT7pLwZ0c4Hn8yRb2sUdJf6aGiE5oVtN1kM',
};

export class FakeTunnel implements Tunnel {
  hostKey = FAKE_HOST_KEY;
  /** If set, the server asks this before it accepts a login. */
  challenge: Challenge | null = null;
  connectError: Error | null = null;
  forwardError: Error | null = null;

  connectOptions: TunnelOptions[] = [];
  /** The answers that reached the server. */
  receivedAnswers: string[][] = [];
  /** The open and pending tunnels, by identifier. */
  tunnels = new Map();

  /** Ends every tunnel and pending handshake, as a lost link does. */
  dropTunnels() {
    const tunnels = [...this.tunnels.values()];
    this.tunnels.clear();
    for (const { interrupt, onEvent, isAuthenticated } of tunnels) {
      interrupt(new TunnelError('sshConnectionLost', 'Link was dropped'));
      if (isAuthenticated) {
        onEvent({ type: 'lost' });
      }
    }
  }

  connect(tunnelId, options, onEvent, answerChallenge) {
    this.connectOptions.push(options);
    return new Promise<void>((resolve, interrupt) => {
      this.tunnels.set(tunnelId, { onEvent, interrupt });
      this.runHandshake(tunnelId, options, answerChallenge).then(
        resolve,
        interrupt,
      );
    });
  }

  async openLocalPort(tunnelId) {
    if (!this.tunnels.has(tunnelId)) {
      throw new TunnelError(
        'sshConnectionLost',
        `No tunnel has tunnelId=${tunnelId}`,
      );
    }
    if (this.forwardError) {
      throw this.forwardError;
    }
    return 49152;
  }

  async close(tunnelId) {
    this.tunnels
      .get(tunnelId)
      ?.interrupt(new TunnelError('sshCancelled', 'Tunnel was closed'));
    this.tunnels.delete(tunnelId);
  }

  private async runHandshake(tunnelId, options, answerChallenge) {
    const tunnel = this.tunnels.get(tunnelId);
    const { hostKey, connectError } = this;
    if (connectError && connectError.code !== 'sshAuthenticationFailed') {
      throw connectError;
    }
    tunnel.onEvent({ type: 'reached', serverSoftware: 'OpenSSH 9.2' });
    if (options.hostKey?.fingerprint !== hostKey.fingerprint) {
      const code = options.hostKey ? 'sshHostKeyChanged' : 'sshHostKeyUnknown';
      throw new TunnelError(code, 'Host key is not trusted', { hostKey });
    }
    tunnel.onEvent({ type: 'hostKeyVerified' });
    if (this.challenge) {
      const answers = await answerChallenge(this.challenge);
      if (!answers || this.tunnels.get(tunnelId) !== tunnel) {
        throw new TunnelError('sshCancelled', 'Challenge was not answered');
      }
      this.receivedAnswers.push(answers);
    }
    if (connectError) {
      throw connectError;
    }
    tunnel.isAuthenticated = true;
    tunnel.onEvent({ type: 'authenticated' });
  }
}
