import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { describeChange } from '../../../ask/describe-result';
import { describeError } from '../../../connections/describe-error';
import type { StatementCheck } from '../../../sql/check-statement';
import {
  useAskRunStore,
  type StatementRun,
} from '../../../stores/ask-run-store';
import { useToastStore } from '../../../stores/toast-store';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useAskStore } from './use-ask-store';

interface StatementRunControls {
  /** The latest run of this statement's current text. */
  run: StatementRun | undefined;
  startRun: () => Promise<void>;
  cancelRun: () => void;
}

/** Runs an entry's statement. Leaving the screen cancels a read; a write continues and reports in a toast. */
export function useStatementRun(
  entryId: string,
  check: StatementCheck,
): StatementRunControls {
  const session = useWorkspaceStore(state => state.session);
  const markAsRun = useAskStore(state => state.markAsRun);
  const showToast = useToastStore(state => state.showToast);
  const run = useAskRunStore(state => state.runs[entryId]);
  const runStatement = useAskRunStore(state => state.runStatement);
  const cancelRun = useAskRunStore(state => state.cancelRun);
  const cancelRead = useAskRunStore(state => state.cancelRead);
  const discardRead = useAskRunStore(state => state.discardRead);
  const isVisibleRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isVisibleRef.current = true;
      return () => {
        isVisibleRef.current = false;
        cancelRead(entryId);
      };
    }, [cancelRead, entryId]),
  );
  useEffect(
    () => () => discardRead(entryId),
    [discardRead, entryId, check.sql],
  );

  async function startRun(): Promise<void> {
    const outcome = session && (await runStatement(entryId, check, session));
    if (outcome?.status === 'succeeded') {
      markAsRun(entryId);
    }
    if (!outcome || check.kind === 'read' || isVisibleRef.current) {
      return;
    }
    if (outcome.status === 'succeeded') {
      showToast(describeChange(check, outcome.result));
    } else {
      showToast(describeError(outcome.error).title, 'danger');
    }
  }

  return {
    run: run?.check.sql === check.sql ? run : undefined,
    startRun,
    cancelRun: () => cancelRun(entryId),
  };
}
