import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { DatabaseSession } from '../../../database/database-session';
import type { QueryResult } from '../../../database/query';
import { t } from '../../../i18n';
import { useToastStore } from '../../../stores/toast-store';
import { describeTableError } from '../../../tables/table-error';
import { useSessionGetter } from '../hooks/use-session-getter';
import { useReloadTableReads } from '../hooks/use-table-read';

type Write = (
  session: DatabaseSession,
  signal: AbortSignal,
) => Promise<QueryResult>;

interface RowWrite {
  isPending: boolean;
  error: Error | null;
  /** Does nothing while another write is running. */
  start: (write: Write) => void;
  cancel: () => void;
  clearError: () => void;
}

/** Runs the editor's writes and reports each outcome, in a toast if the editor has closed meanwhile. */
export function useRowWrite(onSuccess: () => void): RowWrite {
  const getSession = useSessionGetter();
  const reloadReads = useReloadTableReads();
  const showToast = useToastStore(state => state.showToast);
  const runningWriteRef = useRef<AbortController>(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const mutation = useMutation({
    mutationFn: async (runWrite: () => Promise<QueryResult>) => runWrite(),
    onSuccess({ affectedRowCount, warningCount }) {
      const affected = t('tables.editor.affected', { count: affectedRowCount });
      if (warningCount > 0) {
        showToast(t('tables.editor.warning', { affected }), 'danger');
      } else {
        showToast(affected);
      }
    },
    onError(error) {
      if (!isMountedRef.current) {
        showToast(describeTableError(error).title, 'danger');
      }
    },
    onSettled() {
      runningWriteRef.current = null;
      // A failure too can mean that the rows differ from those shown.
      void reloadReads();
    },
  });

  return {
    isPending: mutation.isPending,
    error: mutation.error,
    start(write) {
      if (!runningWriteRef.current) {
        const controller = new AbortController();
        runningWriteRef.current = controller;
        mutation.mutate(() => write(getSession(), controller.signal), {
          onSuccess,
        });
      }
    },
    cancel: () => runningWriteRef.current?.abort(),
    clearError() {
      if (mutation.isError) {
        mutation.reset();
      }
    },
  };
}
