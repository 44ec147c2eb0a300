import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../connections/describe-error';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { title, message, detail } = describeError(error);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    >
      {detail ? (
        <View className="mt-2 w-full rounded-control bg-card p-3">
          <Text variant="code" selectable>
            {detail}
          </Text>
        </View>
      ) : null}
    </EmptyState>
  );
}
