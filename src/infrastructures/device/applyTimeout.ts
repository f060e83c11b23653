/** Rejects after `timeoutMs`, for native calls that never settle on some failures. */
export const applyTimeout = <Result>(promise: Promise<Result>, timeoutMs: number, operation: string): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new Error(`${operation} timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
