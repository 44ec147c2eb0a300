import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Skeleton } from '../../../components/Skeleton';
import { t } from '../../../i18n';
import type { TableRead } from '../hooks/use-table-read';
import { SlowQueryCard } from './SlowQueryCard';
import { TableErrorBanner } from './TableErrorBanner';

interface Props {
  read: TableRead<unknown>;
}

/** The loading, failed and offline states of a read inside a sheet. */
export function ReadStatus({ read }: Props): ReactNode {
  const isEmpty = read.data === undefined;
  if (read.error) {
    return <TableErrorBanner error={read.error} onRetry={read.reload} />;
  }
  if (read.isFetching) {
    return (
      <>
        {isEmpty && <Skeleton lineCount={4} className="p-2" />}
        <SlowQueryCard key={read.id} onCancel={read.cancel} />
      </>
    );
  }
  return (
    isEmpty && (
      <Banner
        icon={Unplug}
        tone="muted"
        title={t('tables.view.offlineTitle')}
        message={t('tables.view.offlineMessage')}
      />
    )
  );
}
