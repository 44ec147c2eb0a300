import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { Tint } from '../../../components/tints';

interface Props {
  icon: LucideIcon;
  tone: Tint;
  title: string;
  subtitle?: string;
  fingerprint?: string;
  /** `text` is shown; `label` also tells a screen reader what it applies to. */
  action: { text: string; label: string; onPress: () => void };
}

/** A key or certificate that is stored with the connection. */
export function CredentialRow({
  icon,
  tone,
  title,
  subtitle,
  fingerprint,
  action,
}: Props): ReactNode {
  return (
    <View className="flex-row items-center py-2.5 pl-4">
      <IconTile icon={icon} tone={tone} size={40} />
      <View className="flex-1 gap-0.5 pl-3">
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="footnote" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {fingerprint ? (
          <Text variant="caption" tone="muted" selectable className="font-mono">
            {fingerprint}
          </Text>
        ) : null}
      </View>
      <Pressable
        role="button"
        aria-label={action.label}
        onPress={() => action.onPress()}
        className="min-h-11 justify-center pl-3 pr-4 active:opacity-60"
      >
        <Text tone="link">{action.text}</Text>
      </Pressable>
    </View>
  );
}
