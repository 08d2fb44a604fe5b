import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { getServerTimeContract } from '@domain/time/serverTimeContract';

import type { Backend } from './backend/backend';
import { callFunction } from './backend/callFunction';
import { queryClient } from './queryClient';
import { defineStoredValue } from './storage/storedValue';
import { TimeoutError } from './withTimeout';

const QUERY_KEY = ['clockOffset'];
const MAX_ROUND_TRIP_MS = 15_000;

const storedOffset = defineStoredValue('clockOffset', 1, z.number());

/** Rounds to the minute, so that the latency of the request never shifts a correct clock. */
async function measureClockOffset(backend: Backend): Promise<number> {
  const sentAt = Date.now();
  const { now } = await callFunction(backend, getServerTimeContract, null, MAX_ROUND_TRIP_MS);
  const receivedAt = Date.now();
  // The request's timer does not run while the system suspends the app.
  if (receivedAt - sentAt > MAX_ROUND_TRIP_MS) {
    throw new TimeoutError(MAX_ROUND_TRIP_MS);
  }
  const offsetMs = Math.round((now - receivedAt) / millisecondsInMinute) * millisecondsInMinute;
  await storedOffset.write(offsetMs).catch(console.warn);
  return offsetMs;
}

/**
 * The server's time minus the phone's, in milliseconds. It is measured at launch, on foreground and on
 * reconnection. Until a measurement succeeds, the previous one applies.
 */
export function getClockOffsetQuery(backend: Backend): UseQueryOptions<number> {
  return queryOptions<number>({
    queryKey: QUERY_KEY,
    queryFn: () => measureClockOffset(backend),
    // Staleness is computed on the phone's clock, so it cannot decide when to measure that clock.
    staleTime: Infinity,
    gcTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

/** Applies the offset of the previous launch. Call it before the first screen renders. */
export async function restoreClockOffset(): Promise<void> {
  queryClient.setQueryData(QUERY_KEY, (await storedOffset.read()) ?? 0);
  // With an infinite `staleTime`, only an invalidated query is fetched on mount.
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY, refetchType: 'none' });
}

/** Returns the current instant on the server's clock. */
export function getServerNow(): number {
  return Date.now() + (queryClient.getQueryData<number>(QUERY_KEY) ?? 0);
}
