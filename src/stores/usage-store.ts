import { requestApi } from '../api/request-api';
import type { ApiSchemas } from '../api/types';
import { defineStore } from './define-store';
import { getSettingsStore } from './settings-store';

const BATCH_DELAY_MS = 30_000;
const MAX_BATCH_SIZE = 100;

type EventName = ApiSchemas['EventName'];

interface UsageState {
  /** Does nothing unless the user shares usage data. */
  trackEvent(name: EventName): void;
  /** Sends the queued names without a token. Never rejects: a failed batch is dropped. */
  flushEvents(): Promise<void>;
}

export const [useUsageStore, getUsageStore] = defineStore<UsageState>(
  services => () => {
    const queuedNames: EventName[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    function isUsageShared(): boolean {
      return getSettingsStore(services).getState().settings.isUsageShared;
    }

    async function flushEvents(): Promise<void> {
      clearTimeout(timer);
      const names = queuedNames.splice(0);
      if (names.length > 0 && isUsageShared()) {
        await requestApi(services, client =>
          client.POST('/events', { body: { names } }),
        ).catch(() => {});
      }
    }

    function trackEvent(name: EventName): void {
      if (!isUsageShared()) {
        return;
      }
      queuedNames.push(name);
      if (queuedNames.length === 1) {
        timer = setTimeout(flushEvents, BATCH_DELAY_MS);
      } else if (queuedNames.length === MAX_BATCH_SIZE) {
        void flushEvents();
      }
    }

    return { trackEvent, flushEvents };
  },
);

/** Returns a stable function that counts one use of a feature. */
export function useTrackEvent(): UsageState['trackEvent'] {
  return useUsageStore(state => state.trackEvent);
}
