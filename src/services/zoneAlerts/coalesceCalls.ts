type Task = () => Promise<void>;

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
