import type { ConnectPrompts } from '../connections/connect-progress';
import type { Challenge, HostKey } from '../ssh/tunnel';
import { defineStore } from './define-store';

export type ConnectPrompt = { cancel(): void } & (
  | { type: 'hostKey'; host: string; hostKey: HostKey; confirm(): void }
  | { type: 'certificate'; host: string; fingerprint: string; confirm(): void }
  | { type: 'challenge'; challenge: Challenge; submit(answers: string[]): void }
);

interface ConnectPromptState {
  /** The question that a connection attempt is waiting on. */
  pendingPrompt: ConnectPrompt | null;
  prompts: ConnectPrompts;
}

export const [useConnectPromptStore, getConnectPromptStore] =
  defineStore<ConnectPromptState>(() => (set, get) => {
    function showPrompt<Answer>(
      buildPrompt: (answer: (value: Answer) => void) => ConnectPrompt,
    ): Promise<Answer> {
      get().pendingPrompt?.cancel();
      return new Promise(resolve => {
        const pendingPrompt = buildPrompt(value => {
          if (get().pendingPrompt === pendingPrompt) {
            set({ pendingPrompt: null });
          }
          resolve(value);
        });
        set({ pendingPrompt });
      });
    }

    return {
      pendingPrompt: null,
      prompts: {
        confirmHostKey: (host, hostKey) =>
          showPrompt(answer => ({
            type: 'hostKey',
            host,
            hostKey,
            confirm: () => answer(true),
            cancel: () => answer(false),
          })),
        confirmCertificate: (host, fingerprint) =>
          showPrompt(answer => ({
            type: 'certificate',
            host,
            fingerprint,
            confirm: () => answer(true),
            cancel: () => answer(false),
          })),
        answerChallenge: challenge =>
          showPrompt(answer => ({
            type: 'challenge',
            challenge,
            submit: answer,
            cancel: () => answer(null),
          })),
      },
    };
  });
