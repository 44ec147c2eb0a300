import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { AskEntry } from '../../../ask/ask-entry';
import { EntryView } from './EntryView';

interface Props {
  entries: AskEntry[];
}

/** A conversation. It scrolls to its end when the last entry grows, and stays put when an earlier one does. */
export function EntryList({ entries }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const heightsRef = useRef<Record<string, number>>({});

  function handleEntryLayout(entry: AskEntry, event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    const hasGrown = height > (heightsRef.current[entry.id] ?? 0) + 1;
    heightsRef.current[entry.id] = height;
    if (hasGrown && entry === entries.at(-1)) {
      requestAnimationFrame(() =>
        scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
      );
    }
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View className="w-full max-w-[804px] gap-5 self-center p-3">
        {entries.map(entry => (
          <View
            key={entry.id}
            onLayout={event => handleEntryLayout(entry, event)}
          >
            <EntryView entry={entry} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
