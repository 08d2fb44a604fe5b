import { createSerialQueue } from '../serialQueue';

const enqueueTask = createSerialQueue();

/** Starts `task` once the previous ones have settled, because each reads a state and then changes it. */
export function runInOrder(task: () => Promise<void>): void {
  enqueueTask(task).catch(console.warn);
}
