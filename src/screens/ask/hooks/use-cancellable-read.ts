import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useState } from 'react';

interface CancellableRead<Data> {
  query: UseQueryResult<Data>;
  /** The props of `QueryProgress`. After a cancel, `query` has neither data nor an error. */
  progress: { startedAt: number; onCancel: () => void };
}

/** Calls `loadData` once, on mount, and cancels it on unmount. */
export function useCancellableRead<Data>(
  loadData: ((signal: AbortSignal) => Promise<Data>) | undefined,
): CancellableRead<Data> {
  const queryClient = useQueryClient();
  const queryKey = ['cancellableRead', useId()];
  const [startedAt] = useState(Date.now);
  const query = useQuery({
    queryKey,
    queryFn: loadData ? ({ signal }) => loadData(signal) : skipToken,
  });
  return {
    query,
    progress: {
      startedAt,
      onCancel: () => queryClient.cancelQueries({ queryKey }),
    },
  };
}
