import { omit } from 'es-toolkit';
import type { DatabaseSession } from '../database/database-session';
import type { QueryResult } from '../database/query';
import type { StatementCheck } from '../sql/check-statement';
import { defineStore } from './define-store';
import { getUsageStore } from './usage-store';
import { getWorkspaceStore } from './workspace-store';

/** A second tap within this time belongs to the first. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

type RunOutcome =
  | { status: 'succeeded'; result: QueryResult }
  | { status: 'failed'; error: unknown };

export type StatementRun = { check: StatementCheck; startedAt: number } & (
  | { status: 'running'; controller: AbortController }
  | RunOutcome
);

interface AskRunState {
  /** The latest run of each entry. A write is kept here so that its outcome survives leaving its conversation. */
  runs: Record<string, StatementRun>;
  /**
   * Runs a read, or a write or DDL statement that the user has confirmed. Never rejects.
   * Resolves to undefined for a repeated tap, or if the run was discarded.
   */
  runStatement(
    entryId: string,
    check: StatementCheck,
    session: DatabaseSession,
  ): Promise<RunOutcome | undefined>;
  cancelRun(entryId: string): void;
  /** Cancels a running read, and leaves any other statement running. */
  cancelRead(entryId: string): void;
  /** Cancels a running read or releases its rows. */
  discardRead(entryId: string): void;
}

export const [useAskRunStore] = defineStore<AskRunState>(
  services => (set, get) => {
    function setRun(entryId: string, run: StatementRun): void {
      set({ runs: { ...get().runs, [entryId]: run } });
    }

    function isRead(entryId: string): boolean {
      return get().runs[entryId]?.check.kind === 'read';
    }

    return {
      runs: {},

      async runStatement(entryId, check, session) {
        const startedAt = Date.now();
        if (isRepeatedTap(get().runs[entryId], check, startedAt)) {
          return undefined;
        }
        const controller = new AbortController();
        const run: StatementRun = {
          check,
          status: 'running',
          startedAt,
          controller,
        };
        setRun(entryId, run);
        getUsageStore(services).getState().trackEvent('query_run');
        const outcome = await executeStatement(
          session,
          check,
          controller.signal,
        );
        if (check.kind === 'ddl') {
          // DDL that fails can still have taken partial effect.
          void getWorkspaceStore(services).getState().refreshSchema();
        }
        if (get().runs[entryId] !== run) {
          return undefined;
        }
        setRun(entryId, { check, startedAt, ...outcome });
        return outcome;
      },

      cancelRun(entryId) {
        const run = get().runs[entryId];
        if (run?.status === 'running') {
          run.controller.abort();
        }
      },

      cancelRead(entryId) {
        if (isRead(entryId)) {
          get().cancelRun(entryId);
        }
      },

      discardRead(entryId) {
        if (isRead(entryId)) {
          get().cancelRun(entryId);
          set({ runs: omit(get().runs, [entryId]) });
        }
      },
    };
  },
);

function isRepeatedTap(
  lastRun: StatementRun | undefined,
  check: StatementCheck,
  currentTime: number,
): boolean {
  return (
    lastRun?.status === 'running' ||
    (lastRun?.check.sql === check.sql &&
      Math.abs(currentTime - lastRun.startedAt) < DOUBLE_TAP_INTERVAL_MS)
  );
}

async function executeStatement(
  session: DatabaseSession,
  { kind, sql }: StatementCheck,
  signal: AbortSignal,
): Promise<RunOutcome> {
  try {
    const result = await (kind === 'read'
      ? session.runUserRead(sql, signal)
      : session.runWrite({ sql }, signal));
    return { status: 'succeeded', result };
  } catch (error) {
    return { status: 'failed', error };
  }
}
