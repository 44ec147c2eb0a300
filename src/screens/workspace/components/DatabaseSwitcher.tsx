import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppMark } from '../../../components/AppMark';
import { Icon } from '../../../components/Icon';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetTitleBar } from '../../../components/sheets/SheetTitleBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useOpenConnection } from '../use-open-workspace';
import { DatabaseList } from './DatabaseList';

const DatabaseSheet = defineSheet(({ onClose }: { onClose: () => void }) => {
  const title = t('workspace.databases.switch');
  return (
    <Sheet
      label={title}
      kind="menu"
      header={<SheetTitleBar title={title} onClose={onClose} />}
      onClose={onClose}
    >
      <DatabaseList onSelect={onClose} />
    </Sheet>
  );
});

interface Props {
  /** The line beneath the connection's name. */
  children: ReactNode;
  className?: string;
}

export function DatabaseSwitcher({
  children,
  className = '',
}: Props): ReactNode {
  const { name, color } = useOpenConnection();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={t('workspace.databases.switchOn', { name })}
      onPress={() => setIsOpen(true)}
      className={`min-h-11 flex-row items-center gap-2.5 active:opacity-60 ${className}`}
    >
      <AppMark size={36} color={color} />
      <View className="shrink grow">
        <Text variant="headline" numberOfLines={1}>
          {name}
        </Text>
        {children}
      </View>
      <Icon icon={ChevronsUpDown} tone="muted" size={16} />
      {isOpen && <DatabaseSheet onClose={() => setIsOpen(false)} />}
    </Pressable>
  );
}
