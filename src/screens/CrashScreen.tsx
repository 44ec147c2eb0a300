import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { t } from '../i18n';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.restart'),
          onPress: resetErrorBoundary,
        }}
      />
    </Screen>
  );
}
