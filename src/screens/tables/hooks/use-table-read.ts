import {
  hashKey,
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';
import type { DatabaseSession } from '../../../database/database-session';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useSessionGetter } from './use-session-getter';

/** A read that depends on typed text waits this long for the next keystroke. */
export const TYPING_PAUSE_MS = 350;
const ROOT_KEY = 'tableRead';

interface Options {
  /** Turning this off cancels a running read. Turning it on reads again. */
  isEnabled?: boolean;
  /** Keeps the previous key's data until the new key's arrives. */
  keepsPreviousData?: boolean;
}

export interface TableRead<Data> {
  /** Changes with the key. */
  id: string;
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  isPreviousData: boolean;
  cancel: () => void;
  reload: () => void;
}

/** Runs `load` whenever `key` changes. A new key or unmounting cancels the running read, whose result never appears. */
export function useTableRead<Data>(
  key: unknown[],
  load: (session: DatabaseSession, signal: AbortSignal) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: Options = {},
): TableRead<Data> {
  const queryClient = useQueryClient();
  const getSession = useSessionGetter();
  const isConnected = useWorkspaceStore(state => state.session !== null);
  const controllerRef = useRef<AbortController>(null);
  // Rows belong to one mounted component, so they cannot appear under another database.
  const ownerId = useId();
  const queryKey = [ROOT_KEY, ownerId, ...key];

  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      signal.addEventListener('abort', () => controller.abort());
      return load(getSession(), controller.signal);
    },
    enabled: isEnabled && isConnected,
    placeholderData:
      keepsPreviousData && isConnected ? keepPreviousData : undefined,
  });

  useEffect(() => {
    if (!isEnabled) {
      void queryClient.cancelQueries({ queryKey: [ROOT_KEY, ownerId] });
    }
  }, [isEnabled, ownerId, queryClient]);

  return {
    id: hashKey(queryKey),
    data: query.data,
    // The workspace's banner already reports a lost connection.
    error: isConnected && !query.isFetching ? query.error : null,
    isFetching: query.isFetching,
    isPreviousData: query.isPlaceholderData,
    cancel: () => controllerRef.current?.abort(),
    reload: () => query.refetch(),
  };
}

/** Returns a function that repeats every enabled read. */
export function useReloadTableReads(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}
