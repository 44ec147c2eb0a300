import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { groupBy } from 'es-toolkit';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import {
  listConversations,
  type ConversationSummary,
} from '../../../ask/list-conversations';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Icon } from '../../../components/Icon';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { SectionLabel } from '../../../components/SectionLabel';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAskStore } from '../hooks/use-ask-store';
import { DeleteConversationsSheet } from '../sheets/DeleteConversationsSheet';
import { HistoryRow } from './HistoryRow';

function formatDay({ updatedAt }: ConversationSummary): string {
  if (isToday(updatedAt)) {
    return t('ask.history.today');
  }
  return isYesterday(updatedAt)
    ? t('ask.history.yesterday')
    : format(updatedAt, 'd MMM yyyy');
}

function EmptyHistory(): ReactNode {
  return (
    <View className="items-center gap-1 px-4 py-8">
      <Icon icon={History} tone="muted" size={28} />
      <Text className="pt-1 font-semibold">{t('ask.history.emptyTitle')}</Text>
      <Text variant="footnote" tone="muted" className="text-center">
        {t('ask.history.emptyMessage')}
      </Text>
    </View>
  );
}

interface Props {
  /** Called after a conversation is opened. */
  onOpen?: () => void;
}

export function HistoryList({ onOpen }: Props): ReactNode {
  const entries = useAskStore(state => state.entries);
  const isLoaded = useAskStore(state => state.isHistoryLoaded);
  const error = useAskStore(state => state.historyError);
  const loadHistory = useAskStore(state => state.loadHistory);
  const openConversation = useAskStore(state => state.openConversation);
  const [query, setQuery] = useState('');
  const [conversationsToDelete, setConversationsToDelete] = useState<
    ConversationSummary[] | null
  >(null);
  const conversations = useMemo(
    () => listConversations(entries, query),
    [entries, query],
  );
  const sections = Object.entries(groupBy(conversations, formatDay)).map(
    ([key, data]) => ({ key, data }),
  );
  const isSearching = query.trim() !== '';

  if (!isLoaded) {
    return <Skeleton lineCount={4} className="p-3" />;
  }
  return (
    <View className="flex-1 gap-1">
      {(entries.length > 0 || isSearching) && (
        <SearchField
          label={t('ask.history.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {error !== null && <ErrorBanner error={error} onRetry={loadHistory} />}
      <SectionList
        sections={sections}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionLabel label={section.key} className="pt-4" />
        )}
        renderItem={({ item }) => (
          <HistoryRow
            conversation={item}
            onOpen={() => {
              openConversation(item.id);
              onOpen?.();
            }}
            onDelete={() => setConversationsToDelete([item])}
          />
        )}
        ListEmptyComponent={
          isSearching ? (
            <NoMatches query={query} onClear={() => setQuery('')} />
          ) : error === null ? (
            <EmptyHistory />
          ) : null
        }
        ListFooterComponent={
          conversations.length > 1 && !isSearching ? (
            <Button
              variant="mutedText"
              size="small"
              label={t('ask.history.clear')}
              onPress={() => setConversationsToDelete(conversations)}
              className="my-3 self-start"
            />
          ) : null
        }
      />
      {conversationsToDelete && (
        <DeleteConversationsSheet
          conversations={conversationsToDelete}
          onClose={() => setConversationsToDelete(null)}
        />
      )}
    </View>
  );
}
