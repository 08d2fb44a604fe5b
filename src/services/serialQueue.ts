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
