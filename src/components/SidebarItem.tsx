import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: LucideIcon;
  /** Non-interactive content at the trailing edge, such as a count. */
  accessory?: ReactNode;
  /** Use "middle" for names that often share a prefix. */
  ellipsizeMode?: 'middle' | 'tail';
  isSelected: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function SidebarItem({
  label,
  icon,
  accessory,
  ellipsizeMode = 'tail',
  isSelected,
  onPress,
  onLongPress,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-control px-3 active:opacity-60 ${
        isSelected ? 'bg-card' : 'bg-card/0'
      }`}
    >
      {icon && <Icon icon={icon} tone="muted" size={16} />}
      <Text
        numberOfLines={1}
        ellipsizeMode={ellipsizeMode}
        className={`flex-1 ${isSelected ? 'font-semibold' : ''}`}
      >
        {label}
      </Text>
      {accessory}
    </Pressable>
  );
}
