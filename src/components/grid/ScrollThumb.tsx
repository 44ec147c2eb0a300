import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

const TRACK_INSET = 16;
const MIN_THUMB_WIDTH = 32;

interface Props {
  scrollX: SharedValue<number>;
  viewportWidth: number;
  contentWidth: number;
}

/** Shows that more columns exist. The system's indicator would lie below the last row and fade out. */
export function ScrollThumb({
  scrollX,
  viewportWidth,
  contentWidth,
}: Props): ReactNode {
  const trackWidth = viewportWidth - 2 * TRACK_INSET;
  const width = Math.max(
    MIN_THUMB_WIDTH,
    (trackWidth * viewportWidth) / contentWidth,
  );
  const travelRatio = (trackWidth - width) / (contentWidth - viewportWidth);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.value * travelRatio }],
  }));
  return (
    <View
      className="pointer-events-none absolute bottom-0.5"
      style={{ left: TRACK_INSET }}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[3px] rounded-full bg-muted/50" style={{ width }} />
      </Animated.View>
    </View>
  );
}
