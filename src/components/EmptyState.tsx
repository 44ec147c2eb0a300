import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint } from './tints';

interface Props {
  icon: LucideIcon;
  tone?: Tint;
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills its parent, and scrolls if large text or the keyboard leaves too little room. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: Props): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-4"
    >
      <View className="w-full max-w-[420px] items-center gap-2">
        <IconTile icon={icon} tone={tone} size={64} />
        <Text role="heading" variant="title" className="pt-2 text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
        {children}
        {action && <Button className="mt-3 min-w-40" {...action} />}
      </View>
    </ScrollView>
  );
}
