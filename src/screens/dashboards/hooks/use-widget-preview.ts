import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { runWidgetSql } from '../../../dashboards/widget-queries';
import type { QueryResult } from '../../../database/query';
import { useWorkspaceStore } from '../../../stores/workspace-store';

export interface WidgetPreview {
  /** Undefined unless it belongs to the current SQL. */
  result: QueryResult | undefined;
  error: Error | null;
  /** Null unless the query is running. */
  startedAt: number | null;
  runQuery(): void;
  cancelQuery(): void;
}

interface Options {
  sql: string;
  /** The result that the editor opened with, if `sql` is unchanged. */
  initialResult: QueryResult | undefined;
  onResult: (result: QueryResult) => void;
}

/** Runs the editor's SQL on request. Closing the editor cancels it. */
export function useWidgetPreview({
  sql,
  initialResult,
  onResult,
}: Options): WidgetPreview {
  const session = useWorkspaceStore(state => state.session);
  const controller = useRef<AbortController>(null);
  const run = useMutation({
    mutationFn(statement: string) {
      controller.current?.abort();
      controller.current = new AbortController();
      return runWidgetSql(session, statement, controller.current.signal);
    },
    onSuccess(result, statement) {
      if (statement === sql) {
        onResult(result);
      }
    },
  });
  useEffect(() => () => controller.current?.abort(), []);

  const isCurrent = run.variables === sql;
  return {
    result: isCurrent ? run.data : initialResult,
    error: isCurrent ? run.error : null,
    startedAt: run.isPending ? run.submittedAt : null,
    runQuery: () => run.mutate(sql),
    cancelQuery: () => controller.current?.abort(),
  };
}
