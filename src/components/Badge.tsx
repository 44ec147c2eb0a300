import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tint } from './tints';

interface Props {
  label: string;
  tone?: Tint;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'muted', icon }: Props): ReactNode {
  return (
    <View
      className={`min-h-6 max-w-full flex-row items-center gap-1 rounded-full px-2.5 ${TINT_CLASSES[tone]}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
