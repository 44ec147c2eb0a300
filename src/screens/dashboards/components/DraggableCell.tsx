import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { GridCell } from '../../../dashboards/lay-out-grid';
import type { WidgetDrag } from '../hooks/use-widget-drag';

const LONG_PRESS_MS = 250;
const DROP_DURATION_MS = 180;
const LAYOUT_TRANSITION = LinearTransition.duration(DROP_DURATION_MS);

interface Props {
  cell: GridCell;
  index: number;
  drag: WidgetDrag;
  /** Receives the gesture to attach to the widget's drag handle. */
  children: (dragGesture: PanGesture) => ReactNode;
}

/** A drag starts after a long press, so a swipe still scrolls. The widget follows the finger on the UI thread. */
export function DraggableCell({
  cell,
  index,
  drag,
  children,
}: Props): ReactNode {
  const { widget, width } = cell;
  const { move, scrollDistance, startDrag, updateDrag, endDrag } = drag;
  const translation = useSharedValue({ x: 0, y: 0 });
  /** 1 during a drag. It falls to 0 as the widget settles. */
  const lift = useSharedValue(0);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      translation.value = { x: 0, y: 0 };
      scrollDistance.value = 0;
      lift.value = 1;
      scheduleOnRN(startDrag, index, { x, y });
    })
    .onUpdate(({ translationX, translationY }) => {
      translation.value = { x: translationX, y: translationY };
      scheduleOnRN(updateDrag, translation.value);
    })
    .onEnd((_, isDropped) => {
      lift.value = withTiming(0, { duration: DROP_DURATION_MS });
      scheduleOnRN(endDrag, widget, isDropped);
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: lift.value * translation.value.x },
      { translateY: lift.value * (translation.value.y + scrollDistance.value) },
    ],
  }));

  const isDragged = move?.fromIndex === index;
  const isTarget = move?.toIndex === index && !isDragged;
  return (
    <Animated.View
      layout={LAYOUT_TRANSITION}
      onLayout={({ nativeEvent }) =>
        drag.setCellHeight(widget, nativeEvent.layout.height)
      }
      style={{ width, zIndex: isDragged ? 1 : 0 }}
    >
      <Animated.View style={[{ flexGrow: 1 }, dragStyle]}>
        {children(gesture)}
        {(isDragged || isTarget) && (
          <View
            testID="drag-outline"
            className={`pointer-events-none absolute inset-0 rounded-card border-2 border-link ${
              isTarget ? 'border-dashed bg-link/10' : ''
            }`}
          />
        )}
      </Animated.View>
    </Animated.View>
  );
}
