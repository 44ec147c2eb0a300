import { omit } from 'es-toolkit';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

/** Shows `content` under `id`, or removes that sheet if `content` is null. */
type SetSheet = (id: string, content: ReactNode) => void;

export const SheetHostContext = createContext<SetSheet>(() => {
  throw new Error('A sheet was rendered outside SheetHost');
});

const ENTERING = FadeIn.duration(150);
const EXITING = FadeOut.duration(150);

interface Props {
  children: ReactNode;
}

/**
 * Stacks sheets above the app and hides everything beneath the top one from screen readers.
 * React Native's Modal cannot do this: iOS does not present a second Modal beside the first.
 */
export function SheetHost({ children }: Props): ReactNode {
  const [sheets, setSheets] = useState<Record<string, ReactNode>>({});
  const setSheet = useCallback<SetSheet>(
    (id, content) =>
      setSheets(current =>
        content === null ? omit(current, [id]) : { ...current, [id]: content },
      ),
    [],
  );
  const entries = Object.entries(sheets);
  return (
    <SheetHostContext value={setSheet}>
      <View
        collapsable={false}
        aria-hidden={entries.length > 0}
        className="flex-1"
      >
        {children}
      </View>
      {entries.map(([id, content], index) => (
        <Animated.View
          key={id}
          aria-hidden={index < entries.length - 1}
          entering={ENTERING}
          exiting={EXITING}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </Animated.View>
      ))}
    </SheetHostContext>
  );
}
