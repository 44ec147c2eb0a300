import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { StatementReview } from '../../../ask/review-statement';
import type { Verification } from '../../../ask/verify-statement';
import { Banner } from '../../../components/Banner';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { RefusalBanner } from '../../../components/sql/RefusalBanner';
import { hasErrorCode } from '../../../database/session-errors';
import { t } from '../../../i18n';
import { useSqlMode } from '../hooks/use-statement-review';

interface Props {
  review: StatementReview;
  verification: UseQueryResult<Verification>;
  onFix: (fixedSql: string) => void;
}

/** Says why a statement is refused or failed its verification. Renders nothing if it passed. */
export function StatementProblem({
  review,
  verification,
  onFix,
}: Props): ReactNode {
  const sqlMode = useSqlMode();
  const { error, refetch } = verification;
  if (review.kind === 'unsupported') {
    return (
      <RefusalBanner
        reason={review.reason}
        sql={review.sql}
        sqlMode={sqlMode}
        onFix={onFix}
      />
    );
  }
  if (review.restriction) {
    return (
      <Banner
        icon={Lock}
        tone="warning"
        title={t(`ask.restrictions.${review.restriction}.title`)}
        message={t(`ask.restrictions.${review.restriction}.message`)}
      />
    );
  }
  if (hasErrorCode(error, 'serverError')) {
    const retryAction = { label: t('ask.sql.recheck'), onPress: refetch };
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title={t('ask.sql.rejected')}
        detail={error.details.serverMessage}
        action={review.kind === 'read' ? undefined : retryAction}
      />
    );
  }
  return error && <ErrorBanner error={error} onRetry={refetch} />;
}
