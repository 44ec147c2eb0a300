import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Option } from './Select';
import { Text } from './Text';

interface Props<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className = '',
}: Props<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control bg-fill p-0.5 ${className}`}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            className={`min-h-8 shrink grow items-center justify-center rounded-lg px-3.5 active:opacity-60 ${
              isSelected ? 'bg-segment' : 'bg-segment/0'
            }`}
          >
            <Text
              variant="footnote"
              tone={isSelected ? 'foreground' : 'muted'}
              numberOfLines={1}
              className="font-semibold"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
