import type { QueryFunctionContext } from '@tanstack/react-query';

import type { StoredValue } from './storedValue';

/** For a query function: gives a query without data the device's copy, then fetches and stores the server's value. */
export async function fetchWithStoredCopy<Value>(
  { client, queryKey, signal }: QueryFunctionContext,
  storedValue: StoredValue<Value>,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  const hasData = (): boolean => client.getQueryData(queryKey) !== undefined;
  const storedCopy = hasData() ? null : await storedValue.read();
  // A newer request, a sign-out or the last observer's unmount aborts `signal`.
  if (storedCopy !== null && !signal.aborted && !hasData()) {
    // With `updatedAt: 0` the copy counts as stale, so a failed request is retried on mount or reconnection.
    client.setQueryData(queryKey, storedCopy, { updatedAt: 0 });
  }

  const value = await fetchValue();
  if (!signal.aborted) {
    await storedValue.write(value).catch(console.warn);
  }
  return value;
}
