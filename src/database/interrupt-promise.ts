/** Rejects with `createError()` unless `promise` settles within `timeoutMs`. Leaves no timer behind. */
export function rejectOnTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Rejects with `createError()` if `signal` is aborted before `promise` settles. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal | undefined,
  createError: () => Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createError());
    if (signal?.aborted) {
      handleAbort();
    }
    signal?.addEventListener('abort', handleAbort);
    promise
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
