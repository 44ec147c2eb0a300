import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

interface Props {
  header: ReactNode;
  width: number;
  children: ReactNode;
}

export function CenteredFrame({ header, width, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View
        className="shrink overflow-hidden rounded-sheet border border-border bg-background px-1 pt-1"
        style={{ width, marginVertical: insets.top + 16 }}
      >
        {header}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          className="grow-0"
        >
          <View className={`gap-3 px-4 pb-5 ${header ? 'pt-1' : 'pt-4'}`}>
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
