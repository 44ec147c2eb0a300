import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
}

export function FloatingBar({ children }: Props): ReactNode {
  return (
    <View
      role="toolbar"
      className="max-w-full flex-row flex-wrap items-center justify-end rounded-card border border-muted/30 bg-card"
      style={{ boxShadow: '0 4px 16px #0000001F' }}
    >
      {children}
    </View>
  );
}
