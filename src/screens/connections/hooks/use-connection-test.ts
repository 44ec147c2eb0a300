import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isConnectCancelled } from '../../../connections/connect-errors';
import type { ConnectHandlers } from '../../../connections/connect-progress';
import {
  toConnection,
  toTrustValues,
} from '../../../connections/connection-form';
import type { TestRun } from '../../../connections/describe-test-steps';
import { testConnection } from '../../../connections/test-connection';
import { getConnectPromptStore } from '../../../stores/connect-prompt-store';
import { useServices } from '../../../stores/services-context';
import type { ConnectionForm } from './use-connection-form';

interface ConnectionTest {
  /** Null before the first test and after a cancelled one. */
  run: TestRun | null;
  startTest(): Promise<void>;
  cancelTest(): void;
}

/** Tests the form's values. Accepted trust and the detected engine go into the form, not the keystore. */
export function useConnectionTest(form: ConnectionForm): ConnectionTest {
  const services = useServices();
  const promptStore = getConnectPromptStore(services);
  const [run, setRun] = useState<TestRun | null>(null);
  const controller = useRef<AbortController | null>(null);

  function cancelTest(): void {
    controller.current?.abort();
    promptStore.getState().pendingPrompt?.cancel();
    setRun(null);
  }

  async function startTest(): Promise<void> {
    cancelTest();
    controller.current = new AbortController();
    const { signal } = controller.current;
    let current: TestRun = {
      connection: toConnection(form.getValues()),
      status: 'running',
      completedSteps: [],
    };
    setRun(current);

    function updateRun(changes: Partial<TestRun>): void {
      current = { ...current, ...changes };
      if (!signal.aborted) {
        setRun(current);
      }
    }

    const handlers: ConnectHandlers = {
      ...promptStore.getState().prompts,
      onStep: step =>
        updateRun({ completedSteps: [...current.completedSteps, step] }),
      onTrustChange(connection) {
        updateRun({ connection });
        form.setValues(toTrustValues(connection));
      },
    };
    try {
      const { engine } = await testConnection(
        services,
        current.connection,
        handlers,
        signal,
      );
      form.setValue('engine', engine);
      updateRun({ status: 'passed' });
    } catch (error) {
      if (!isConnectCancelled(error)) {
        updateRun({ status: 'failed', error });
      } else if (!signal.aborted) {
        setRun(null);
      }
    }
  }

  const handleUnmount = useEffectEvent(cancelTest);
  useEffect(() => () => handleUnmount(), []);

  return { run, startTest, cancelTest };
}
