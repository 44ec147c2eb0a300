import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { describeError } from '../connections/describe-error';
import { t } from '../i18n';
import { Banner } from './Banner';

interface Props {
  error: unknown;
  onRetry?: () => void;
  className?: string;
}

export function ErrorBanner({ error, onRetry, className }: Props): ReactNode {
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      className={className}
      {...describeError(error)}
    />
  );
}
