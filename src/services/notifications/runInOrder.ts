let lastTask = Promise.resolve();

/** Starts `task` once the previous ones have settled, because each reads a state and then changes it. */
export function runInOrder(task: () => Promise<void>): void {
  lastTask = lastTask.then(task).catch(console.warn);
}
