import type { ChallengeHandler, HostKey } from '../ssh/tunnel';
import type { Connection } from './connection';

export type ConnectStep =
  | 'sshReached'
  | 'sshIdentity'
  | 'sshAuthentication'
  | 'sshForwarding'
  | 'databaseReached'
  | 'tls'
  | 'databaseLogin';

export interface CompletedStep {
  step: ConnectStep;
  durationMs: number;
  /** The SSH software for `sshReached`; the engine and version for `databaseLogin`. */
  detail?: string;
}

/** Questions for the user during a connection attempt. */
export interface ConnectPrompts {
  confirmHostKey(host: string, hostKey: HostKey): Promise<boolean>;
  confirmCertificate(host: string, fingerprint: string): Promise<boolean>;
  answerChallenge: ChallengeHandler;
}

export interface ConnectHandlers extends ConnectPrompts {
  /** Receives the connection with a newly trusted host key, certificate pin or verified chain. */
  onTrustChange(connection: Connection): void;
  onStep?(step: CompletedStep): void;
}

const SSH_STEPS: ConnectStep[] = [
  'sshReached',
  'sshIdentity',
  'sshAuthentication',
  'sshForwarding',
];

/** Lists the steps that `onStep` reports for `connection`: each once, in this order. */
export function listConnectSteps(connection: Connection): ConnectStep[] {
  const steps: ConnectStep[] = connection.ssh.enabled
    ? [...SSH_STEPS]
    : ['databaseReached'];
  if (connection.useTls) {
    steps.push('tls');
  }
  return [...steps, 'databaseLogin'];
}

/** Returns the step that is running or, once the attempt has failed, the step that its error belongs to. */
export function findCurrentStep(
  connection: Connection,
  completedSteps: CompletedStep[],
): ConnectStep | undefined {
  return listConnectSteps(connection).find(
    step => !completedSteps.some(completed => completed.step === step),
  );
}
