import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';

const BOX_CLASS = 'w-32 rounded-xl border border-border bg-card p-4';

interface Props {
  label: string;
}

export function DiagramSkeleton({ label }: Props): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-6 overflow-hidden p-4">
      <View aria-hidden className="flex-row items-center">
        <Skeleton lineCount={3} className={BOX_CLASS} />
        <View className="h-0.5 w-12 bg-border" />
        <Skeleton lineCount={4} className={BOX_CLASS} />
      </View>
      <View className="flex-row items-center gap-2">
        <Spinner />
        <Text tone="muted" className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
