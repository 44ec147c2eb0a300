import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface Props {
  text: string;
  className?: string;
}

export function Note({ text, className = '' }: Props): ReactNode {
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Icon icon={Info} tone="muted" size={15} />
      <Text variant="footnote" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
