import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coins from 'lucide-react-native/icons/coins';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AskEntry, AskFailure } from '../../../ask/ask-entry';
import { Button } from '../../../components/Button';
import { useCurrentTime } from '../../../components/use-current-time';
import { t } from '../../../i18n';
import { useAccountStore } from '../../../stores/account-store';
import { selectIsPending } from '../../../stores/ask-state';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useAskStore } from '../hooks/use-ask-store';
import { useHasCredits } from '../hooks/use-can-ask';
import { Explanation } from './Explanation';
import { Note } from './Note';
import { StatusSummary } from './StatusSummary';

const ICONS: Partial<Record<AskFailure, LucideIcon>> = {
  offline: WifiOff,
  unreachable: WifiOff,
  timeout: Timer,
  rateLimited: Timer,
  signedOut: LogOut,
  noCredits: Coins,
  unanswerable: MessageCircleQuestionMark,
};

interface Props {
  entry: AskEntry;
}

function RetryButton({ entry }: Props): ReactNode {
  const schema = useWorkspaceStore(state => state.schema);
  const isSignedIn = useAccountStore(state => state.account !== null);
  const isPending = useAskStore(selectIsPending);
  const retryEntry = useAskStore(state => state.retryEntry);
  const hasCredits = useHasCredits();
  // Any other request may have been charged, and is then repeated even at a balance of 0.
  const needsCredit =
    entry.error === 'noCredits' || entry.error === 'retryExpired';
  return (
    <Button
      variant="secondary"
      size="small"
      icon={RotateCw}
      label={
        entry.error === 'retryExpired'
          ? t('ask.answer.askAgain')
          : t('common.retry')
      }
      isDisabled={
        !schema || !isSignedIn || isPending || (needsCredit && !hasCredits)
      }
      onPress={() => schema && retryEntry(entry, schema)}
    />
  );
}

function EditQuestionButton({ entry }: Props): ReactNode {
  const hasDraft = useAskStore(state => state.draft.trim() !== '');
  const setDraft = useAskStore(state => state.setDraft);
  const hasCredits = useHasCredits();
  return (
    <Button
      variant="secondary"
      size="small"
      icon={Pencil}
      label={t('ask.answer.editQuestion')}
      isDisabled={hasDraft || !hasCredits}
      onPress={() => setDraft(entry.question)}
    />
  );
}

function RetryDelay({ retryAt }: { retryAt: string }): ReactNode {
  const currentTime = useCurrentTime(1000);
  if (currentTime >= Date.parse(retryAt)) {
    return null;
  }
  const delay = formatDistanceStrict(currentTime, retryAt, {
    roundingMethod: 'ceil',
  });
  return (
    <Note text={t('ask.answer.retryDelay', { delay })} className="shrink" />
  );
}

export function FailedAnswer({ entry }: Props): ReactNode {
  const { error = 'unavailable', explanation, retryAt } = entry;
  const isUnanswerable = error === 'unanswerable';
  return (
    <View className="gap-3 p-4">
      <StatusSummary
        icon={ICONS[error] ?? CircleAlert}
        tone={isUnanswerable ? 'muted' : 'warning'}
        title={t(`ask.failures.${error}.title`)}
        message={t(`ask.failures.${error}.message`)}
      >
        {!isUnanswerable && (
          <View className="shrink flex-row items-center gap-3">
            {retryAt !== undefined && <RetryDelay retryAt={retryAt} />}
            <RetryButton entry={entry} />
          </View>
        )}
      </StatusSummary>
      {isUnanswerable && (
        <>
          <Explanation markdown={explanation} />
          {entry.partialSchema && (
            <Note text={t('ask.answer.partialSchema', entry.partialSchema)} />
          )}
          <View className="items-end">
            <EditQuestionButton entry={entry} />
          </View>
        </>
      )}
    </View>
  );
}
