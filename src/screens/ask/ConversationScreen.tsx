import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Code from 'lucide-react-native/icons/code';
import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { listConversations } from '../../ask/list-conversations';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { useLayout } from '../../theme/use-layout';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { Composer } from './components/Composer';
import { ConversationStart } from './components/ConversationStart';
import { EntryList } from './components/EntryList';
import { useAskStore, useConversation } from './hooks/use-ask-store';
import type { AskRoutes } from './routes';
import { ConsentSheet } from './sheets/ConsentSheet';
import { DeleteConversationsSheet } from './sheets/DeleteConversationsSheet';
import { SqlEditorSheet } from './sheets/SqlEditorSheet';

type Props = NativeStackScreenProps<AskRoutes, 'Conversation'>;

export function ConversationScreen({ navigation }: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const entries = useConversation();
  const conversationId = useAskStore(state => state.conversationId);
  const awaitingConsent = useAskStore(state => state.awaitingConsent);
  const answerConsent = useAskStore(state => state.answerConsent);
  const openConversation = useAskStore(state => state.openConversation);
  const addStatement = useAskStore(state => state.addStatement);
  const [isWritingSql, setIsWritingSql] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [summary] = listConversations(entries, '');

  const actionProps = {
    variant: 'text',
    size: 'small',
    isIconOnly: !isWide,
  } as const;
  const actions = (
    <>
      <Button
        {...actionProps}
        icon={SquarePen}
        label={t('ask.newQuestion')}
        isDisabled={entries.length === 0}
        onPress={openConversation}
      />
      <Button
        {...actionProps}
        icon={Code}
        label={t('ask.writeSql')}
        onPress={() => setIsWritingSql(true)}
      />
      {isTablet && summary && (
        <Button
          {...actionProps}
          icon={Trash}
          isIconOnly
          label={t('ask.history.deleteConversation', { title: summary.title })}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {!isTablet && (
        <Button
          {...actionProps}
          icon={History}
          label={t('ask.history.title')}
          onPress={() => navigation.navigate('History')}
        />
      )}
    </>
  );
  return (
    <WorkspaceScreen title={t('workspace.tabs.Ask')} actions={actions}>
      {entries.length === 0 ? (
        <ConversationStart onWriteSql={() => setIsWritingSql(true)} />
      ) : (
        <EntryList key={conversationId} entries={entries} />
      )}
      <Composer />
      {isWritingSql && (
        <SqlEditorSheet
          initialSql=""
          onSave={addStatement}
          onClose={() => setIsWritingSql(false)}
        />
      )}
      {isDeleting && summary && (
        <DeleteConversationsSheet
          conversations={[summary]}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {awaitingConsent && (
        <ConsentSheet body={awaitingConsent.body} onAnswer={answerConsent} />
      )}
    </WorkspaceScreen>
  );
}
