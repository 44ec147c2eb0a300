import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { ConversationSummary } from '../../../ask/list-conversations';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { t } from '../../../i18n';
import { useDatabaseScope } from '../../workspace/use-open-workspace';
import { useAskStore } from '../hooks/use-ask-store';

interface Props {
  /** One conversation, or all of them. */
  conversations: ConversationSummary[];
  onClose: () => void;
}

export function DeleteConversationsSheet({
  conversations,
  onClose,
}: Props): ReactNode {
  const { database } = useDatabaseScope();
  const deleteConversations = useAskStore(state => state.deleteConversations);
  const isWholeHistory = conversations.length > 1;
  const title = conversations[0]?.title ?? '';
  return (
    <ConfirmSheet
      icon={Trash}
      tone="danger"
      title={
        isWholeHistory
          ? t('ask.history.clearTitle')
          : t('ask.history.deleteTitle')
      }
      message={
        isWholeHistory
          ? t('ask.history.clearMessage', { database })
          : t('ask.history.deleteMessage', { title })
      }
      action={{
        label: t('common.delete'),
        variant: 'destructive',
        onPress() {
          onClose();
          void deleteConversations(conversations.map(({ id }) => id));
        },
      }}
      onCancel={onClose}
    />
  );
}
