import {
  useMemo,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const PAN_THRESHOLD = 8;

interface Props {
  /** The chart's summary, for screen readers. */
  label: string;
  /** Returns the index of the point or slice at a touch position. */
  findIndex: (x: number, y: number) => number;
  onSelect: Dispatch<SetStateAction<number | null>>;
  children: ReactNode;
}

/**
 * Fills its parent. A tap selects or deselects, and a horizontal drag moves the selection.
 * A vertical drag fails both gestures, so the enclosing view scrolls.
 */
export function ChartTouchArea({
  label,
  findIndex,
  onSelect,
  children,
}: Props): ReactNode {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onUpdate(({ x, y }) => onSelect(findIndex(x, y)));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(PAN_THRESHOLD)
      .onStart(({ x, y }) => {
        const index = findIndex(x, y);
        onSelect(current => (current === index ? null : index));
      });
    return Gesture.Race(pan, tap);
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
        {children}
      </View>
    </GestureDetector>
  );
}
