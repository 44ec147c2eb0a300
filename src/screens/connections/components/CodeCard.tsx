import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

interface Props {
  label?: string;
  text: string;
}

/** A fingerprint or the database's own text, which the user can select and compare. */
export function CodeCard({ label, text }: Props): ReactNode {
  return (
    <View className="gap-1 rounded-card bg-card px-4 py-3">
      {label ? (
        <Text variant="footnote" tone="muted">
          {label}
        </Text>
      ) : null}
      <Text variant="code" selectable>
        {text}
      </Text>
    </View>
  );
}
