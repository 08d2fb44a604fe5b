import { queryOptions, skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { type Rating, ratingSchema } from '@domain/ratings/rating';

import type { Backend } from '@/services/backend/backend';
import { fetchOwnRatings } from '@/services/backend/ratings';
import { refreshContent } from '@/services/content/contentQueries';
import { placeSource } from '@/services/content/placeSource';
import { defineStoredValue } from '@/services/storage/storedValue';

import { getUserQueryKey, useSessionStore } from './session';

/** Offline, this copy tells an edit from a first rating. It is removed when its user signs out. */
const storedRatings = defineStoredValue('ownRatings', 1, z.array(ratingSchema));

useSessionStore.subscribe(({ user }, previous) => {
  if (previous.user !== null && previous.user.id !== user?.id) {
    storedRatings.remove().catch(console.warn);
    // When the session ends with the account's deletion, its ratings have left the counters.
    void refreshContent(placeSource);
  }
});

async function readStoredRatings(userId: string | undefined): Promise<Rating[]> {
  return ((await storedRatings.read()) ?? []).filter((rating) => rating.userId === userId);
}

async function fetchAndStoreRatings(
  backend: Backend,
  userId: string,
  signal: AbortSignal,
): Promise<Rating[]> {
  const ratings = await fetchOwnRatings(backend, userId);
  if (!signal.aborted) {
    await storedRatings.write(ratings).catch(console.warn);
  }
  return ratings;
}

export function getStoredRatingsQuery(userId: string | undefined): UseQueryOptions<Rating[]> {
  return queryOptions<Rating[]>({
    queryKey: getUserQueryKey(userId, 'ratings', 'stored'),
    queryFn: () => readStoredRatings(userId),
  });
}

export function getOwnRatingsQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Rating[]> {
  return queryOptions<Rating[]>({
    queryKey: getUserQueryKey(userId, 'ratings', 'server'),
    queryFn: userId === undefined ? skipToken : ({ signal }) => fetchAndStoreRatings(backend, userId, signal),
  });
}
