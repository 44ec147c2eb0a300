import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import type { StepDescription } from '../../../connections/describe-test-steps';
import { t } from '../../../i18n';

const APPEARANCES = {
  pending: {
    tone: 'muted',
    indicator: <Icon icon={CircleDashed} tone="muted" size={20} />,
  },
  running: { tone: 'foreground', indicator: <Spinner tone="link" /> },
  passed: {
    tone: 'foreground',
    indicator: <Icon icon={CircleCheck} tone="success" size={20} />,
  },
  failed: {
    tone: 'danger',
    indicator: <Icon icon={CircleX} tone="danger" size={20} />,
  },
} as const;

interface Props {
  step: StepDescription;
}

export function TestStepRow({ step }: Props): ReactNode {
  const { status, title, message, detail, durationMs } = step;
  const { tone, indicator } = APPEARANCES[status];
  const hasFailed = status === 'failed';
  return (
    <View
      accessible
      role={hasFailed ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row items-start gap-3 px-4 py-3"
    >
      {indicator}
      <View className="flex-1">
        <Text tone={tone} className={hasFailed ? 'font-semibold' : ''}>
          {title}
        </Text>
        {message ? (
          <Text variant="footnote" tone="muted">
            {message}
          </Text>
        ) : null}
        {detail ? (
          <View className="mt-2 rounded-control bg-code p-2.5">
            <Text variant="code" selectable>
              {detail}
            </Text>
          </View>
        ) : null}
      </View>
      {durationMs !== undefined && (
        <Text variant="footnote" tone="muted">
          {t('connections.test.duration', { durationMs })}
        </Text>
      )}
    </View>
  );
}
