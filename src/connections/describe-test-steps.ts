import { t } from '../i18n';
import {
  findCurrentStep,
  listConnectSteps,
  type CompletedStep,
  type ConnectStep,
} from './connect-progress';
import type { Connection } from './connection';
import { formatAddress } from './connection-address';
import { describeError } from './describe-error';
import { formatDate } from './format-last-used';

export interface TestRun {
  /** The settings under test, with any trust accepted on the way. */
  connection: Connection;
  status: 'idle' | 'running' | 'passed' | 'failed';
  completedSteps: CompletedStep[];
  error?: unknown;
}

export interface StepDescription {
  status: 'pending' | 'running' | 'passed' | 'failed';
  title: string;
  message?: string;
  /** The database's own text, or both fingerprints of a changed identity. */
  detail?: string;
  durationMs?: number;
}

function getPassedMessage(
  { step, detail }: CompletedStep,
  connection: Connection,
): string | undefined {
  const { ssh, tlsTrust } = connection;
  switch (step) {
    case 'sshIdentity':
      return (
        ssh.hostKey &&
        t('connections.test.trustedOn', {
          date: formatDate(ssh.hostKey.trustedAt),
        })
      );
    case 'sshAuthentication':
      return t(`connections.test.signedInWith.${ssh.authType}`, {
        user: ssh.username,
      });
    case 'sshForwarding':
    case 'databaseReached':
      return formatAddress(connection);
    case 'tls':
      return tlsTrust.pinnedFingerprint
        ? t('connections.tls.pinned')
        : t('connections.tls.verified');
    default:
      return detail;
  }
}

/** Sums up, in one row, the steps that a failure at `failedStep` prevented. */
function describeSkippedSteps(failedStep?: ConnectStep): StepDescription[] {
  if (!failedStep || failedStep === 'databaseLogin') {
    return [];
  }
  const description = failedStep.startsWith('ssh')
    ? {
        title: t('connections.test.database'),
        message: t('connections.test.notContacted'),
      }
    : {
        title: t('connections.test.pending.databaseLogin'),
        message: t('connections.test.notAttempted'),
      };
  return [{ status: 'pending', ...description }];
}

export function describeTestSteps({
  connection,
  status,
  completedSteps,
  error,
}: TestRun): StepDescription[] {
  const currentStep = findCurrentStep(connection, completedSteps);
  const passedSteps = completedSteps.map<StepDescription>(completed => ({
    status: 'passed',
    title: t(`connections.test.passed.${completed.step}`),
    message: getPassedMessage(completed, connection),
    durationMs: completed.durationMs,
  }));
  if (status === 'failed') {
    return [
      ...passedSteps,
      { status: 'failed', ...describeError(error, connection) },
      ...describeSkippedSteps(currentStep),
    ];
  }
  const remainingSteps = listConnectSteps(connection)
    .slice(completedSteps.length)
    .map<StepDescription>(step => ({
      status:
        status === 'running' && step === currentStep ? 'running' : 'pending',
      title: t(`connections.test.pending.${step}`),
    }));
  return [...passedSteps, ...remainingSteps];
}
