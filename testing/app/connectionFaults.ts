import { FunctionsError } from 'firebase/functions';

import { withTimeout } from '@/services/withTimeout';

export const FAULT_TIMEOUT_MS = 1000;

export function dropConnection() {
  return Promise.reject(new FunctionsError('internal'));
}

export function hangUntilTimeout() {
  return withTimeout(new Promise(() => undefined), FAULT_TIMEOUT_MS);
}

/** Rows for `it.each`. Each request has failed once `FAULT_TIMEOUT_MS` has passed. */
export const CONNECTION_FAULTS = [
  ['drops', dropConnection],
  ['hangs', hangUntilTimeout],
];
