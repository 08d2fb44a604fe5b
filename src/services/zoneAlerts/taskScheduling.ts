type Task = () => Promise<void>;

/** Returns a function that runs tasks one at a time, in order. A rejection does not affect later tasks. */
export function createSerialQueue(): (task: Task) => Promise<void> {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Calls made while `task` runs, or within `intervalMs` after it, share that run. */
export function coalesceCalls(task: Task, intervalMs: number): Task {
  let run: Promise<void> | undefined;
  let settledAt: number | undefined;
  return () => {
    const isExpired = settledAt !== undefined && Math.abs(Date.now() - settledAt) >= intervalMs;
    if (run === undefined || isExpired) {
      settledAt = undefined;
      run = task().finally(() => (settledAt = Date.now()));
    }
    return run;
  };
}
