const DEFAULT_TIMEOUT_MS = 20_000;

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not complete within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a `TimeoutError` after `timeoutMs`. The operation is not cancelled and may still succeed. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
