import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';

interface Props {
  error: Error | null;
  onRetry: () => void;
}

/** Fills a screen whose content is loading, has failed, or is waiting for a connection. */
export function PendingContent({ error, onRetry }: Props): ReactNode {
  const isConnected = useWorkspaceStore(state => state.session !== null);
  if (!isConnected) {
    return (
      <EmptyState
        icon={Unplug}
        tone="muted"
        title={t('tables.view.offlineTitle')}
        message={t('tables.view.offlineMessage')}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <Skeleton lineCount={10} className="p-5" />
  );
}
