import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { Tint } from '../../../components/tints';

interface Props {
  icon: LucideIcon;
  tone: Tint;
  title: string;
  message: string;
  /** Content at the trailing edge. It moves to its own line where space is short. */
  children?: ReactNode;
}

export function StatusSummary({
  icon,
  tone,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3">
      <View
        role="alert"
        aria-live="polite"
        className="shrink grow basis-64 flex-row items-center gap-3"
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text className="font-semibold">{title}</Text>
          <Text variant="footnote" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
