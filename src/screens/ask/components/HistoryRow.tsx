import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ConversationSummary } from '../../../ask/list-conversations';
import { Button } from '../../../components/Button';
import { SidebarItem } from '../../../components/SidebarItem';
import { t } from '../../../i18n';
import { useLayout } from '../../../theme/use-layout';
import { useAskStore } from '../hooks/use-ask-store';

interface Props {
  conversation: ConversationSummary;
  onOpen: () => void;
  onDelete: () => void;
}

/** In the narrow sidebar, only the open conversation shows its Delete button. */
export function HistoryRow({
  conversation: { id, title },
  onOpen,
  onDelete,
}: Props): ReactNode {
  const { isTablet } = useLayout();
  const isSelected = useAskStore(state => state.conversationId === id);
  const hasDeleteButton = isSelected || !isTablet;
  return (
    <View
      className={`flex-row items-center rounded-control ${
        hasDeleteButton ? 'bg-card' : 'bg-card/0'
      } ${isTablet ? '' : 'mb-2'}`}
    >
      <View className="flex-1">
        <SidebarItem
          label={title}
          isSelected={isSelected}
          onPress={onOpen}
          onLongPress={onDelete}
        />
      </View>
      {hasDeleteButton && (
        <Button
          variant="mutedText"
          size="small"
          icon={Trash}
          isIconOnly
          label={t('ask.history.deleteConversation', { title })}
          onPress={onDelete}
          className="-ml-2 mr-1"
        />
      )}
    </View>
  );
}
