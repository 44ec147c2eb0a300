import { View } from 'react-native';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ResultGrid } from '../../../components/grid/ResultGrid';
import { QueryProgress } from '../../../components/QueryProgress';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetTitleBar } from '../../../components/sheets/SheetTitleBar';
import type { DatabaseSession } from '../../../database/database-session';
import { t } from '../../../i18n';
import { useCancellableRead } from '../hooks/use-cancellable-read';

interface Props {
  /** The SELECT that lists the rows. */
  sql: string;
  session: DatabaseSession;
  onClose: () => void;
}

export const MatchingRowsSheet = defineSheet(
  ({ sql, session, onClose }: Props) => {
    const { query, progress } = useCancellableRead(signal =>
      session.runUserRead(sql, signal),
    );
    const title = t('ask.write.matchingRows');
    return (
      <Sheet
        label={title}
        header={<SheetTitleBar title={title} onClose={onClose} />}
        onClose={onClose}
      >
        {query.isLoading && (
          <QueryProgress startedAt={progress.startedAt} onCancel={onClose} />
        )}
        {query.error && <ErrorBanner error={query.error} />}
        {query.data && (
          <View className="overflow-hidden rounded-card bg-card">
            <ResultGrid result={query.data} maxVisibleRowCount={10.5} />
          </View>
        )}
      </Sheet>
    );
  },
);
