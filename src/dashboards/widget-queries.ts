import type { QueryClient, QueryObserverOptions } from '@tanstack/react-query';
import { DatabaseError } from '../database/database-error';
import type { DatabaseSession } from '../database/database-session';
import type { QueryResult } from '../database/query';
import { checkStatement, type StatementCheck } from '../sql/check-statement';
import type { Widget } from './dashboard';

export class RefusedStatementError extends Error {
  override readonly name = 'RefusedStatementError';

  constructor(readonly check: StatementCheck) {
    super(`Widget statement has kind=${check.kind}, expected read`);
  }
}

/** Checks `sql` on every run, because stored text and the session's `sql_mode` can both change. */
export async function runWidgetSql(
  session: DatabaseSession | null,
  sql: string,
  signal?: AbortSignal,
): Promise<QueryResult> {
  if (!session) {
    throw new DatabaseError('notConnected', 'Widget ran with session=null');
  }
  const check = checkStatement(sql, { sqlMode: session.server.sqlMode });
  if (check.kind !== 'read') {
    throw new RefusedStatementError(check);
  }
  return session.runUserRead(check.sql, signal);
}

export function buildDashboardQueryKey(dashboardId: string): string[] {
  return ['widgetResult', dashboardId];
}

export function buildWidgetQueryKey(
  dashboardId: string,
  widget: Widget,
): string[] {
  return [...buildDashboardQueryKey(dashboardId), widget.id, widget.sql];
}

/** The query is disabled while `session` is null, and runs again when there is one. */
export function buildWidgetQuery(
  session: DatabaseSession | null,
  dashboardId: string,
  widget: Widget,
): Pick<QueryObserverOptions<QueryResult>, 'queryKey' | 'queryFn' | 'enabled'> {
  return {
    queryKey: buildWidgetQueryKey(dashboardId, widget),
    queryFn: ({ signal }) => runWidgetSql(session, widget.sql, signal),
    enabled: session !== null,
  };
}

/** Runs a dashboard's widgets concurrently; one that is already running continues. Never rejects. */
export function refreshDashboard(
  queryClient: QueryClient,
  dashboardId: string,
): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: buildDashboardQueryKey(dashboardId), type: 'active' },
    { cancelRefetch: false },
  );
}
