import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QUERY_TIMEOUT_MS } from '../database/database-session';
import { t } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useCurrentTime } from './use-current-time';

interface Props {
  /** `Date.now()` when the query started. */
  startedAt: number;
  onCancel: () => void;
  /** Offered beside Cancel after the timeout. */
  timeoutAction?: ButtonProps;
}

/** A running query: elapsed time and Cancel after 1 s, "Query timed out" after `QUERY_TIMEOUT_MS`. */
export function QueryProgress({
  startedAt,
  onCancel,
  timeoutAction,
}: Props): ReactNode {
  const elapsedMs = useCurrentTime(500) - startedAt;
  const seconds = Math.floor(elapsedMs / 1000);
  const cancelAction = { label: t('common.query.cancel'), onPress: onCancel };

  if (elapsedMs < QUERY_TIMEOUT_MS) {
    return (
      <View className="min-h-9 flex-row items-center gap-2">
        <Spinner />
        <Text variant="footnote" tone="muted" className="flex-1 tabular-nums">
          {seconds < 1
            ? t('common.query.running')
            : t('common.query.elapsed', { seconds })}
        </Text>
        {seconds >= 1 && (
          <Button variant="secondary" size="small" {...cancelAction} />
        )}
      </View>
    );
  }
  return (
    <View role="alert" aria-live="polite" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Timer} tone="warning" />
        <View className="flex-1">
          <Text className="font-semibold">{t('common.query.timedOut')}</Text>
          <Text variant="footnote" tone="muted">
            {t('common.query.noAnswer', { seconds: QUERY_TIMEOUT_MS / 1000 })}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button variant="secondary" className="flex-1" {...cancelAction} />
        {timeoutAction && (
          <Button variant="secondary" className="flex-1" {...timeoutAction} />
        )}
      </View>
    </View>
  );
}
