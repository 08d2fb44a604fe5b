import { queryOptions, skipToken, type UseQueryOptions } from '@tanstack/react-query';

import type { Rating } from '@domain/ratings/rating';

import type { Backend } from '@/services/backend/backend';
import { fetchOwnRatings } from '@/services/backend/ratings';
import { getStoredRatings } from '@/services/storage/userData';

import { getUserQueryKey } from './session';

async function readStoredRatings(userId: string | undefined): Promise<Rating[]> {
  return ((await getStoredRatings().read()) ?? []).filter((rating) => rating.userId === userId);
}

async function fetchAndStoreRatings(
  backend: Backend,
  userId: string,
  signal: AbortSignal,
): Promise<Rating[]> {
  const ratings = await fetchOwnRatings(backend, userId);
  if (!signal.aborted) {
    await getStoredRatings().write(ratings).catch(console.warn);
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
