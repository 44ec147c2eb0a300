import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

interface Props {
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** Scrolls sections in a centred column of readable width. */
export function ScrollColumn({ refreshControl, children }: Props): ReactNode {
  return (
    <ScrollView refreshControl={refreshControl}>
      <View className="w-full max-w-[680px] gap-6 self-center px-4 pb-8 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
