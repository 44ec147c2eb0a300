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

/** The sidebar is too narrow for a Delete button, so a tablet has one in the conversation's title bar. */
export function HistoryRow({
  conversation: { id, title },
  onOpen,
  onDelete,
}: Props): ReactNode {
  const { isTablet } = useLayout();
  const isSelected = useAskStore(state => state.conversationId === id);
  const item = (
    <SidebarItem
      label={title}
      isSelected={isSelected}
      onPress={onOpen}
      onLongPress={onDelete}
    />
  );
  if (isTablet) {
    return item;
  }
  return (
    <View className="mb-2 flex-row items-center rounded-control bg-card">
      <View className="flex-1">{item}</View>
      <Button
        variant="mutedText"
        icon={Trash}
        isIconOnly
        label={t('ask.history.deleteConversation', { title })}
        onPress={onDelete}
      />
    </View>
  );
}
