import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useMemo } from 'react';
import {
  reviewStatement,
  type StatementReview,
} from '../../../ask/review-statement';
import {
  verifyStatement,
  type Verification,
} from '../../../ask/verify-statement';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import {
  useDatabaseScope,
  useOpenConnection,
} from '../../workspace/use-open-workspace';

export function useSqlMode(): string | undefined {
  return useWorkspaceStore(state => state.session?.server.sqlMode);
}

export function useStatementReview(
  sql: string,
  modelSql: string | undefined,
): StatementReview {
  const { isReadOnly } = useOpenConnection();
  const sqlMode = useSqlMode();
  return useMemo(
    () => reviewStatement(sql, { modelSql, isReadOnly, sqlMode }),
    [sql, modelSql, isReadOnly, sqlMode],
  );
}

/**
 * Verifies a runnable statement once its text has been unchanged for `delayMs`.
 * The key holds the text and the schema's date, so a result never applies to a newer version of either.
 */
export function useVerification(
  review: StatementReview,
  delayMs = 0,
): UseQueryResult<Verification> {
  const scope = useDatabaseScope();
  const session = useWorkspaceStore(state => state.session);
  const fetchedAt = useWorkspaceStore(state => state.schema?.fetchedAt);
  return useQuery({
    queryKey: ['verification', scope, fetchedAt, review.sql],
    queryFn:
      session && review.isRunnable
        ? async ({ signal }) => {
            await delay(delayMs, { signal });
            return verifyStatement(session, review);
          }
        : skipToken,
  });
}
