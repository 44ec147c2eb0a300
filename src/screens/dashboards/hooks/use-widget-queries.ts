import { useIsFocused } from '@react-navigation/native';
import {
  useQueries,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { min } from 'd3-array';
import { useEffect } from 'react';
import type { Dashboard, Widget } from '../../../dashboards/dashboard';
import {
  buildDashboardQueryKey,
  buildWidgetQuery,
  buildWidgetQueryKey,
  refreshDashboard,
} from '../../../dashboards/widget-queries';
import type { QueryResult } from '../../../database/query';
import { useWorkspaceStore } from '../../../stores/workspace-store';

export type WidgetQuery = UseQueryResult<QueryResult>;

interface WidgetQueries {
  /** When the oldest visible result arrived. */
  updatedAt: number | undefined;
  getQuery(widget: Widget): WidgetQuery | undefined;
  cancelQuery(widget: Widget): void;
  refreshWidgets(): Promise<void>;
}

/** Runs a dashboard's widgets when its screen gains focus and after a reconnect. Leaving cancels them. */
export function useWidgetQueries({ id, widgets }: Dashboard): WidgetQueries {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const session = useWorkspaceStore(state =>
    isFocused ? state.session : null,
  );
  const queries = useQueries({
    queries: widgets.map(widget => buildWidgetQuery(session, id, widget)),
  });

  useEffect(() => {
    void refreshDashboard(queryClient, id);
    return () => {
      void queryClient.cancelQueries({ queryKey: buildDashboardQueryKey(id) });
    };
  }, [queryClient, id, session]);

  const getQuery = (widget: Widget): WidgetQuery | undefined =>
    queries[widgets.findIndex(item => item.id === widget.id)];

  return {
    updatedAt: min(
      queries.filter(query => query.isSuccess),
      query => query.dataUpdatedAt,
    ),
    getQuery,
    // Reverting keeps an earlier result. Without one, the widget shows that it was cancelled.
    cancelQuery: widget =>
      queryClient.cancelQueries(
        { queryKey: buildWidgetQueryKey(id, widget) },
        { revert: getQuery(widget)?.isSuccess },
      ),
    refreshWidgets: () => refreshDashboard(queryClient, id),
  };
}
