import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

interface Props {
  /** The edges to keep clear of system bars. All four by default. */
  edges?: Edge[];
  children: ReactNode;
}

/** Keeps a screen's content clear of the system bars and the keyboard. */
export function Screen({ edges, children }: Props): ReactNode {
  return (
    <SafeAreaView edges={edges} style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
