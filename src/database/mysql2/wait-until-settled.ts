/** Resolves to true when `promise` settles, or to false after `timeoutMs`. Leaves no timer behind. */
export function waitUntilSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    function stopWaiting(): void {
      clearTimeout(timer);
      resolve(true);
    }
    promise.then(stopWaiting, stopWaiting);
  });
}
