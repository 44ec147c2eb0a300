import type { HostKey } from './tunnel';

export type TunnelErrorCode =
  | 'sshHostNotFound'
  | 'sshUnreachable'
  | 'sshTimeout'
  | 'sshHandshakeFailed'
  | 'sshHostKeyUnknown'
  | 'sshHostKeyChanged'
  | 'sshAuthenticationFailed'
  | 'sshForwardingDisabled'
  | 'sshTargetUnreachable'
  | 'sshConnectionLost'
  | 'sshCancelled';

export interface TunnelErrorDetails {
  /** The key that the server presented, for `sshHostKeyUnknown` and `sshHostKeyChanged`. */
  hostKey?: HostKey;
}

export class TunnelError extends Error {
  override readonly name = 'TunnelError';

  constructor(
    readonly code: TunnelErrorCode,
    message: string,
    readonly details: TunnelErrorDetails = {},
  ) {
    super(message);
  }
}
