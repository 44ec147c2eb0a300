import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import {
  formatCertificateFingerprint,
  formatKeyAlgorithm,
} from '../../connections/format-fingerprint';
import { t } from '../../i18n';
import { useConnectPromptStore } from '../../stores/connect-prompt-store';
import { CodeCard } from './components/CodeCard';
import { ChallengeSheet } from './sheets/ChallengeSheet';

/** Shows the question that a connection attempt is waiting on, above any screen. */
export function ConnectPromptSheet(): ReactNode {
  const prompt = useConnectPromptStore(state => state.pendingPrompt);
  switch (prompt?.type) {
    case 'hostKey':
      return (
        <ConfirmSheet
          icon={Fingerprint}
          title={t('connections.prompts.hostKeyTitle')}
          message={t('connections.prompts.hostKeyMessage', {
            host: prompt.host,
          })}
          action={{
            label: t('connections.prompts.trust'),
            onPress: prompt.confirm,
          }}
          onCancel={prompt.cancel}
        >
          <CodeCard
            label={t('connections.prompts.fingerprint', {
              algorithm: formatKeyAlgorithm(prompt.hostKey.algorithm),
            })}
            text={prompt.hostKey.fingerprint}
          />
        </ConfirmSheet>
      );
    case 'certificate':
      return (
        <ConfirmSheet
          icon={ShieldAlert}
          tone="warning"
          title={t('connections.prompts.certificateTitle')}
          message={t('connections.prompts.certificateMessage', {
            host: prompt.host,
          })}
          action={{
            label: t('connections.prompts.trust'),
            onPress: prompt.confirm,
          }}
          onCancel={prompt.cancel}
        >
          <CodeCard
            label={t('connections.prompts.fingerprint', {
              algorithm: 'SHA-256',
            })}
            text={formatCertificateFingerprint(prompt.fingerprint)}
          />
        </ConfirmSheet>
      );
    case 'challenge':
      return (
        <ChallengeSheet
          challenge={prompt.challenge}
          onSubmit={prompt.submit}
          onCancel={prompt.cancel}
        />
      );
    default:
      return null;
  }
}
