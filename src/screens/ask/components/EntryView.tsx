import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { isHandWritten, type AskEntry } from '../../../ask/ask-entry';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { FailedAnswer } from './FailedAnswer';
import { StatementCard } from './StatementCard';

interface Props {
  entry: AskEntry;
}

function Answer({ entry }: Props): ReactNode {
  switch (entry.status) {
    case 'pending':
      return (
        <View className="gap-4 p-4">
          <Text aria-live="polite" tone="muted">
            {t('ask.answer.pending')}
          </Text>
          <Skeleton lineCount={3} />
        </View>
      );
    case 'failed':
      return <FailedAnswer entry={entry} />;
    default:
      return <StatementCard entry={entry} />;
  }
}

/** A question's bubble and the card that answers it. */
export const EntryView = memo(({ entry }: Props) => (
  <View className="gap-3">
    {!isHandWritten(entry) && (
      <View className="max-w-[85%] self-end rounded-[18px] rounded-br bg-primary px-4 py-2.5">
        <Text tone="white" selectable>
          {entry.repair ? t('ask.answer.repair') : entry.question}
        </Text>
      </View>
    )}
    <View className="overflow-hidden rounded-[18px] rounded-bl bg-card">
      <Answer entry={entry} />
    </View>
  </View>
));
