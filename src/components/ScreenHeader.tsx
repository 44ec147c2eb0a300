import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from './Bar';
import { Text } from './Text';

interface Props {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Horizontal padding and border classes. */
  className?: string;
}

/** A centred title between the actions of a screen or sheet. */
export function ScreenHeader({
  title,
  leading,
  trailing,
  className = 'px-1',
}: Props): ReactNode {
  return (
    <Bar className={`min-h-14 gap-2 ${className}`}>
      <View className="flex-1 flex-row items-center">{leading}</View>
      {title ? (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          className="max-w-[45%]"
        >
          {title}
        </Text>
      ) : null}
      <View className="flex-1 flex-row items-center justify-end gap-2">
        {trailing}
      </View>
    </Bar>
  );
}
