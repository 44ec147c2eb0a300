import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tint } from './tints';

interface Props {
  icon: LucideIcon;
  tone: Tint;
  title: string;
  message?: string;
  /** The database's own text. */
  detail?: string;
  action?: ButtonProps;
  className?: string;
}

/** A notice or error inside content that stays usable. */
export function Banner({
  icon,
  tone,
  title,
  message,
  detail,
  action,
  className = '',
}: Props): ReactNode {
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`min-h-11 flex-row items-center gap-3 rounded-control px-3 ${TINT_CLASSES[tone]} ${className}`}
    >
      <Icon icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5 py-2.5">
        <Text variant="footnote" className="font-semibold">
          {title}
        </Text>
        {message ? (
          <Text variant="footnote" tone="muted">
            {message}
          </Text>
        ) : null}
        {detail ? (
          <Text variant="code" selectable className="pt-1">
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button variant="text" size="small" className="-mr-2" {...action} />
      )}
    </View>
  );
}
