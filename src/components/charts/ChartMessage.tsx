import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Text, type Tone } from '../Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The database's own text. */
  detail?: string;
  action?: ButtonProps;
}

/** Replaces a chart that cannot be drawn. */
export function ChartMessage({
  icon,
  tone = 'muted',
  title,
  message,
  detail,
  action,
}: Props): ReactNode {
  return (
    <View
      role={tone === 'muted' ? undefined : 'alert'}
      className="w-full max-w-[420px] grow items-center justify-center gap-1 self-center py-1"
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Text className="text-center font-semibold">{title}</Text>
      {message ? (
        <Text variant="footnote" tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {detail ? (
        <View className="mt-1 max-w-full rounded-control bg-code px-3 py-2">
          <Text variant="code" selectable>
            {detail}
          </Text>
        </View>
      ) : null}
      {action && (
        <Button variant="secondary" size="small" className="mt-2" {...action} />
      )}
    </View>
  );
}
