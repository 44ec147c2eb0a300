import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';

const ROW_CLASS = 'min-h-11 flex-row items-center gap-3 px-4 py-2';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  accessory,
  hasChevron = false,
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'link'} size={20} />}
      <View className="flex-1">
        <Text tone={tone}>{title}</Text>
        {subtitle ? (
          <Text variant="footnote" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-fill`}
    >
      {content}
    </Pressable>
  );
}
