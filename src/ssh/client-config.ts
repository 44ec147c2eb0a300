import type { Algorithms, ConnectConfig, ServerHostKeyAlgorithm } from 'ssh2';
import { createMethodSelector } from './authentication';
import { KEEPALIVE_INTERVAL_MS } from './socket-monitors';
import type { HostKey, TunnelOptions } from './tunnel';

/**
 * Offers the trusted key's type first, so a server that gains another type still presents the trusted key.
 * The other types stay on offer, so a server that lost it presents a key to compare.
 */
function preferHostKey({ algorithm }: HostKey): Algorithms {
  const preferred = (
    algorithm === 'ssh-rsa'
      ? ['rsa-sha2-512', 'rsa-sha2-256', 'ssh-rsa']
      : [algorithm]
  ) as ServerHostKeyAlgorithm[];
  return {
    serverHostKey: { remove: preferred, prepend: preferred, append: [] },
  };
}

export function buildClientConfig(options: TunnelOptions): ConnectConfig {
  return {
    username: options.username,
    password: options.password,
    privateKey: options.privateKey,
    passphrase: options.passphrase,
    tryKeyboard: true,
    authHandler: createMethodSelector(options),
    algorithms: options.hostKey && preferHostKey(options.hostKey),
    // ssh2's timeout cannot pause for a prompt.
    readyTimeout: 0,
    keepaliveInterval: KEEPALIVE_INTERVAL_MS,
    // `monitorInactivity` decides when the link is dead.
    keepaliveCountMax: Infinity,
  };
}
