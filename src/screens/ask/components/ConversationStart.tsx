import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactNode } from 'react';
import {
  suggestQuestions,
  type QuestionSuggestion,
} from '../../../ask/suggest-questions';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Skeleton } from '../../../components/Skeleton';
import type { DatabaseSchema } from '../../../database/schema';
import { t } from '../../../i18n';
import { useAccountStore } from '../../../stores/account-store';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useDatabaseScope } from '../../workspace/use-open-workspace';
import { useAskStore } from '../hooks/use-ask-store';
import { useHasCredits } from '../hooks/use-can-ask';

function formatSuggestion(suggestion: QuestionSuggestion): string {
  switch (suggestion.kind) {
    case 'topParents':
      return t('ask.suggestions.topParents', suggestion);
    case 'groupByColumn':
      return t('ask.suggestions.groupByColumn', suggestion);
    default:
      return t(`ask.suggestions.${suggestion.kind}`, suggestion);
  }
}

function Suggestions({ schema }: { schema: DatabaseSchema }): ReactNode {
  const askQuestion = useAskStore(state => state.askQuestion);
  const questions = useMemo(
    () => suggestQuestions(schema.tables).map(formatSuggestion),
    [schema],
  );
  return (
    <ListSection className="mt-3 w-full">
      {questions.map(question => (
        <ListRow
          key={question}
          title={question}
          accessory={<Icon icon={ArrowUpRight} tone="link" />}
          onPress={() => askQuestion(question, schema)}
        />
      ))}
    </ListSection>
  );
}

interface Props {
  onWriteSql: () => void;
}

/** An empty conversation: suggested questions, or the sign-in prompt. */
export function ConversationStart({ onWriteSql }: Props): ReactNode {
  const navigation = useNavigation();
  const { database } = useDatabaseScope();
  const schema = useWorkspaceStore(state => state.schema);
  const isSchemaLoading = useWorkspaceStore(state => state.isSchemaLoading);
  const isSignedIn = useAccountStore(state => state.account !== null);
  const hasCredits = useHasCredits();
  const message =
    schema?.tables.length === 0
      ? t('ask.start.noTables')
      : t('ask.start.message');
  return (
    <EmptyState
      icon={Sparkles}
      title={t('ask.start.title', { database })}
      message={isSignedIn ? message : t('ask.start.signedOut')}
    >
      {!isSignedIn && (
        <Button
          label={t('ask.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          className="mt-3 min-w-56"
        />
      )}
      {hasCredits && schema && <Suggestions schema={schema} />}
      {hasCredits && !schema && isSchemaLoading && (
        <Skeleton
          lineCount={3}
          className="mt-3 w-full rounded-card bg-card px-4 py-6"
        />
      )}
      <Button
        variant="text"
        label={t('ask.start.writeSql')}
        onPress={onWriteSql}
      />
    </EmptyState>
  );
}
