import type { Client, ClientChannel } from 'ssh2';
import type { Duplex } from 'stream';
import {
  LOOPBACK_HOST,
  type LoopbackListener,
  type Transport,
} from './transport';
import type { Address } from './tunnel';
import { TunnelError } from './tunnel-error';

/** SSH_OPEN_CONNECT_FAILED in RFC 4254. The other reasons are refusals by the SSH server itself. */
const REASON_CONNECT_FAILED = 2;

interface ForwardOptions {
  client: Client;
  transport: Transport;
  /** Called when the SSH connection ends. */
  closeListeners: Set<(error: TunnelError) => void>;
  target: Address;
  /** Limits the time until the channel is open and the local port has accepted its connection. */
  timeoutMs: number;
}

function convertChannelError({
  reason,
}: Error & { reason?: number }): TunnelError {
  const message = `SSH channel did not open: reason=${reason}`;
  if (reason === undefined) {
    return new TunnelError('sshConnectionLost', message);
  }
  return new TunnelError(
    reason === REASON_CONNECT_FAILED
      ? 'sshTargetUnreachable'
      : 'sshForwardingDisabled',
    message,
  );
}

/**
 * Opens a channel to `target`, then a loopback port for it. Other apps can reach
 * that port, so it accepts one connection and stops listening.
 */
export function forwardLocalPort({
  client,
  transport,
  closeListeners,
  target,
  timeoutMs,
}: ForwardOptions): Promise<number> {
  return new Promise((resolve, reject) => {
    let channel: ClientChannel | undefined;
    let listener: LoopbackListener | undefined;
    let localSocket: Duplex | undefined;
    let isReleased = false;

    const timer = setTimeout(() => {
      const message = `Port forwarding exceeded timeoutMs=${timeoutMs}`;
      abortForwarding(new TunnelError('sshTargetUnreachable', message));
    }, timeoutMs);

    function stopListening(): void {
      clearTimeout(timer);
      listener?.close();
      listener = undefined;
    }

    function releaseResources(): void {
      isReleased = true;
      closeListeners.delete(abortForwarding);
      stopListening();
      localSocket?.destroy();
      // ssh2 frees a channel only after its buffered data has been read.
      channel?.unpipe().resume().close();
    }

    function abortForwarding(error: TunnelError): void {
      releaseResources();
      reject(error);
    }

    function acceptSocket(socket: Duplex): void {
      if (localSocket || isReleased || !channel) {
        socket.destroy();
        return;
      }
      localSocket = socket;
      stopListening();
      socket.on('error', releaseResources).on('close', releaseResources);
      socket.pipe(channel).pipe(socket);
      // The server sends only EOF when the database closes its side.
      channel.on('end', () => channel?.close());
    }

    async function openChannelAndPort(): Promise<void> {
      channel = await openChannel(client, target);
      channel.on('error', releaseResources);
      listener = await transport.listenOnLoopback(acceptSocket);
      resolve(listener.port);
      // The timeout or the end of the connection can precede either result.
      if (isReleased) {
        releaseResources();
      }
    }

    closeListeners.add(abortForwarding);
    openChannelAndPort().catch(error =>
      abortForwarding(convertChannelError(error)),
    );
  });
}

function openChannel(client: Client, target: Address): Promise<ClientChannel> {
  return new Promise((resolve, reject) => {
    client.forwardOut(
      LOOPBACK_HOST,
      0,
      target.host,
      target.port,
      (error, channel) => (error ? reject(error) : resolve(channel)),
    );
  });
}
