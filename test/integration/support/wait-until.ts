import { retry } from 'es-toolkit';

/** Repeats `assertion` until it passes, and rejects with its last failure after `timeoutMs`. */
export function waitUntil(assertion, timeoutMs = 30_000) {
  return retry(async () => assertion(), {
    delay: 25,
    signal: AbortSignal.timeout(timeoutMs),
  });
}
