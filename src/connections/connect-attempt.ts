import { CONNECT_TIMEOUT_MS } from '../database/database-session';
import { rejectOnAbort } from '../database/interrupt-promise';
import { createConnectCancelledError } from '../database/session-errors';
import {
  listConnectSteps,
  type ConnectHandlers,
  type ConnectPrompts,
  type ConnectStep,
} from './connect-progress';
import type { Connection } from './connection';

/** Tracks one attempt to connect: its deadline, completed steps, prompts and newly trusted identities. */
export class ConnectAttempt {
  private readonly remainingSteps: Set<ConnectStep>;
  private deadline = Date.now() + CONNECT_TIMEOUT_MS;
  private stepStartTime = Date.now();

  constructor(
    public connection: Connection,
    private readonly handlers: ConnectHandlers,
    private readonly signal: AbortSignal,
  ) {
    this.remainingSteps = new Set(listConnectSteps(connection));
  }

  /** SSH and the database share one timeout. */
  get remainingTimeMs(): number {
    return Math.max(1, this.deadline - Date.now());
  }

  /** Reports `step` once, although dialling again after a prompt repeats it. */
  completeStep(step: ConnectStep, detail?: string): void {
    const durationMs = Date.now() - this.stepStartTime;
    this.stepStartTime = Date.now();
    if (this.remainingSteps.delete(step) && !this.signal.aborted) {
      this.handlers.onStep?.({ step, durationMs, detail });
    }
  }

  throwIfCancelled(): void {
    if (this.signal.aborted) {
      throw createConnectCancelledError();
    }
  }

  /** Waits for the user's answer, then restarts the timeout. */
  async promptUser<Answer>(
    showPrompt: (prompts: ConnectPrompts) => Promise<Answer>,
  ): Promise<Answer> {
    this.throwIfCancelled();
    const answer = await rejectOnAbort(
      showPrompt(this.handlers),
      this.signal,
      createConnectCancelledError,
    );
    this.deadline = Date.now() + CONNECT_TIMEOUT_MS;
    this.stepStartTime = Date.now();
    return answer;
  }

  /** Applies `changes` if the user confirms, and rejects with `connectCancelled` otherwise. */
  async confirmTrust(
    showPrompt: (prompts: ConnectPrompts) => Promise<boolean>,
    changes: Partial<Connection>,
  ): Promise<void> {
    if (!(await this.promptUser(showPrompt))) {
      throw createConnectCancelledError();
    }
    this.updateTrust(changes);
  }

  updateTrust(changes: Partial<Connection>): void {
    this.connection = { ...this.connection, ...changes };
    if (!this.signal.aborted) {
      this.handlers.onTrustChange(this.connection);
    }
  }
}
