import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', tone: 'white' },
  secondary: { backgroundClass: 'bg-fill', tone: 'foreground' },
  destructive: { backgroundClass: 'bg-destructive', tone: 'white' },
  text: { backgroundClass: '', tone: 'link' },
  mutedText: { backgroundClass: '', tone: 'muted' },
  dangerText: { backgroundClass: '', tone: 'danger' },
} as const;

/** Each size reaches a 44-point target with its `hitSlop`. */
const SIZES = {
  regular: {
    labelledClass: 'min-h-11 px-4',
    iconOnlyClass: 'h-11 w-11',
    hitSlop: 0,
  },
  small: {
    labelledClass: 'min-h-9 px-3',
    iconOnlyClass: 'h-9 w-9',
    hitSlop: 4,
  },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Shows `icon` alone; screen readers still announce `label`. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Layout classes only, such as `flex-1` or a margin. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconOnly = false,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const { backgroundClass, tone } = VARIANTS[variant];
  const { labelledClass, iconOnlyClass, hitSlop } = SIZES[size];
  const sizeClass = isIconOnly ? iconOnlyClass : labelledClass;
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-1.5 rounded-control active:opacity-60 ${backgroundClass} ${sizeClass} ${opacityClass} ${className}`}
    >
      {isBusy && <Spinner tone={tone} />}
      {!isBusy && icon && (
        <Icon icon={icon} tone={tone} size={isIconOnly ? 19 : 17} />
      )}
      {!isIconOnly && (
        <Text tone={tone} className="shrink py-1 text-center font-semibold">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
