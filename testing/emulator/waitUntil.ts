import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 45_000;

/** Polls until `isDone` resolves to true, for the effects of triggers, which no call awaits. */
export async function waitUntil(description, isDone) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
