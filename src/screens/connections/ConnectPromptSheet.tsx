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
  if (!prompt) {
    return null;
  }
  if (prompt.type === 'challenge') {
    return (
      <ChallengeSheet
        challenge={prompt.challenge}
        onSubmit={prompt.submit}
        onCancel={prompt.cancel}
      />
    );
  }
  const isHostKey = prompt.type === 'hostKey';
  const algorithm = isHostKey
    ? formatKeyAlgorithm(prompt.hostKey.algorithm)
    : 'SHA-256';
  const fingerprint = isHostKey
    ? prompt.hostKey.fingerprint
    : formatCertificateFingerprint(prompt.fingerprint);
  return (
    <ConfirmSheet
      key={prompt.type}
      icon={isHostKey ? Fingerprint : ShieldAlert}
      tone={isHostKey ? 'link' : 'warning'}
      title={t(`connections.prompts.${prompt.type}Title`)}
      message={t(`connections.prompts.${prompt.type}Message`, {
        host: prompt.host,
      })}
      action={{
        label: t('connections.prompts.trust'),
        onPress: prompt.confirm,
      }}
      onCancel={prompt.cancel}
    >
      <CodeCard
        label={t('connections.prompts.fingerprint', { algorithm })}
        text={fingerprint}
      />
    </ConfirmSheet>
  );
}
