import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  isDisabled = false,
}: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  const trackClass = value ? 'bg-primary' : 'bg-muted/30';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={7}
      onPress={() => onChange(!value)}
      className={`w-[51px] rounded-full p-0.5 active:opacity-60 ${trackClass} ${opacityClass}`}
    >
      <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
        <View className="h-[27px] w-[27px] rounded-full bg-white" />
      </Animated.View>
    </Pressable>
  );
}
