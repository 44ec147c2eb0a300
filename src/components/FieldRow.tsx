import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  error?: string;
  /** The control, such as `<TextField className="min-h-11 flex-1" />` or `<Select />`. */
  children: ReactNode;
}

/** A labelled form row for a `ListSection`, with its error beneath it. */
export function FieldRow({ label, error, children }: Props): ReactNode {
  return (
    <View className="px-4">
      <View className="min-h-11 flex-row items-center gap-3">
        <Text
          tone={error ? 'danger' : 'muted'}
          className="min-w-[96px] max-w-[50%]"
        >
          {label}
        </Text>
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="footnote" tone="danger" className="pb-2.5">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
