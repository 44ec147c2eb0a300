import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import type { Tint } from '../tints';
import { defineSheet } from './define-sheet';
import { Sheet } from './Sheet';

interface Props {
  icon: LucideIcon;
  tone?: Tint;
  title: string;
  message: string;
  /** The confirming button. Omit it for a sheet that only informs. */
  action?: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** The layout of `ConfirmSheet`, for a sheet that calls `defineSheet` itself because it has inputs. */
export function ConfirmSheetLayout({
  icon,
  tone,
  title,
  message,
  action,
  cancelLabel = t('common.cancel'),
  onCancel,
  children,
}: Props): ReactNode {
  return (
    <Sheet label={title} onClose={onCancel}>
      <IconTile icon={icon} tone={tone} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
      {children}
      <View className="-mb-2 gap-1 pt-1">
        {action && <Button {...action} />}
        <Button variant="text" label={cancelLabel} onPress={onCancel} />
      </View>
    </Sheet>
  );
}

export const ConfirmSheet = defineSheet(ConfirmSheetLayout);
