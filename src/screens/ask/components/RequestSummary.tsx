import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  MAX_TABLE_COUNT,
  type AskRequest,
} from '../../../ask/build-ask-request';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useLayout } from '../../../theme/use-layout';
import { useAskStore, useConversation } from '../hooks/use-ask-store';
import { RequestSheet } from '../sheets/RequestSheet';
import { Note } from './Note';

function describeCost(tableCount: number, isWide: boolean): string {
  if (tableCount > MAX_TABLE_COUNT) {
    return t('ask.composer.costWithSomeTables', {
      maxTableCount: MAX_TABLE_COUNT,
      tableCount,
    });
  }
  return isWide
    ? t('ask.composer.costWithTables', { count: tableCount })
    : t('ask.composer.cost');
}

function MissingSchema(): ReactNode {
  const isLoading = useWorkspaceStore(state => state.isSchemaLoading);
  const error = useWorkspaceStore(state => state.schemaError);
  const refreshSchema = useWorkspaceStore(state => state.refreshSchema);
  return (
    <>
      <Note
        text={
          isLoading
            ? t('ask.composer.loadingSchema')
            : t('ask.composer.noSchema')
        }
        className="justify-center"
      />
      {error && <ErrorBanner error={error} onRetry={refreshSchema} />}
    </>
  );
}

/** The line under the question input: its cost, what it sends, and a link to the request body. */
export function RequestSummary(): ReactNode {
  const { isWide } = useLayout();
  const schema = useWorkspaceStore(state => state.schema);
  const entries = useConversation();
  const draft = useAskStore(state => state.draft);
  const sentBodies = useAskStore(state => state.sentBodies);
  const previewQuestion = useAskStore(state => state.previewQuestion);
  const [nextBody, setNextBody] = useState<AskRequest | null>(null);

  if (!schema) {
    return <MissingSchema />;
  }
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={ShieldCheck} tone="muted" size={14} />
      <Text variant="footnote" tone="muted" className="shrink">
        {describeCost(schema.tables.length, isWide)}
      </Text>
      <Pressable
        role="button"
        hitSlop={13}
        onPress={() => setNextBody(previewQuestion(draft, schema).body)}
        className="active:opacity-60"
      >
        <Text variant="footnote" tone="link">
          {t('ask.request.open')}
        </Text>
      </Pressable>
      {nextBody && (
        <RequestSheet
          nextBody={nextBody}
          lastBody={entries
            .flatMap(entry => sentBodies[entry.requestId] ?? [])
            .at(-1)}
          onClose={() => setNextBody(null)}
        />
      )}
    </View>
  );
}
