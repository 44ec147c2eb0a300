import {
  useMemo,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const PAN_THRESHOLD = 8;
const LONG_PRESS_MS = 400;

interface Props {
  /** The chart's summary, for screen readers. */
  label: string;
  /** Returns the index of the point or slice at a touch position. */
  findIndex: (x: number, y: number) => number;
  onSelect: Dispatch<SetStateAction<number | null>>;
  children: ReactNode;
}

/**
 * Fills its parent. A tap selects or deselects, and a horizontal drag or long press moves the selection.
 * A vertical drag fails every gesture, so the enclosing view scrolls.
 */
export function ChartTouchArea({
  label,
  findIndex,
  onSelect,
  children,
}: Props): ReactNode {
  const gesture = useMemo(() => {
    const selectTouched = ({ x, y }: { x: number; y: number }): void =>
      onSelect(findIndex(x, y));
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onUpdate(selectTouched);
    const longPress = Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(selectTouched)
      .onUpdate(selectTouched);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(PAN_THRESHOLD)
      .onStart(({ x, y }) => {
        const index = findIndex(x, y);
        onSelect(current => (current === index ? null : index));
      });
    return Gesture.Race(pan, longPress, tap);
  }, [findIndex, onSelect]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View aria-hidden className="pointer-events-none">
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
