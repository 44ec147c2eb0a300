/** Resolves when `promise` settles or `timeoutMs` passes, and leaves no timer behind. */
export function waitUntilSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    function stopWaiting(): void {
      clearTimeout(timer);
      resolve();
    }
    promise.then(stopWaiting, stopWaiting);
  });
}
