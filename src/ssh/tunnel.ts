export interface HostKey {
  /** Key type on the wire, such as "ssh-ed25519". */
  algorithm: string;
  /** As `ssh-keygen -l` prints it: "SHA256:" and unpadded base64. */
  fingerprint: string;
}

export interface Address {
  host: string;
  port: number;
}

export interface TunnelOptions extends Address {
  username: string;
  password?: string;
  /** A key as `importPrivateKey` returned it. */
  privateKey?: string;
  passphrase?: string;
  /** The trusted key. Without it, `connect` fails with `sshHostKeyUnknown` before sending a credential. */
  hostKey?: HostKey;
  connectTimeoutMs: number;
}

/** A keyboard-interactive request, such as for a one-time code. */
export interface Challenge {
  instructions: string;
  prompts: { text: string; isSecret: boolean }[];
}

/** Resolves to one answer per prompt, or to null if the user cancels. */
export type ChallengeHandler = (
  challenge: Challenge,
) => Promise<string[] | null>;

export type TunnelEvent =
  | { type: 'reached'; serverSoftware: string }
  | { type: 'hostKeyVerified' }
  | { type: 'authenticated' }
  /** An established tunnel ended without a call to `close`. */
  | { type: 'lost' };

/** SSH sessions, addressed by a caller-chosen `tunnelId`. Methods reject with `TunnelError`. */
export interface Tunnel {
  /** Time spent in `answerChallenge` does not count towards `connectTimeoutMs`. */
  connect(
    tunnelId: string,
    options: TunnelOptions,
    onEvent: (event: TunnelEvent) => void,
    answerChallenge: ChallengeHandler,
  ): Promise<void>;
  /** Returns a port on 127.0.0.1 that accepts one connection. The SSH server resolves `target`. */
  openLocalPort(tunnelId: string, target: Address): Promise<number>;
  /** Closes every socket and listener of the tunnel and aborts a pending `connect`. Idempotent. */
  close(tunnelId: string): Promise<void>;
}
