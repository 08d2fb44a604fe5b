import { queryOptions, skipToken, type UseQueryOptions } from '@tanstack/react-query';

import type { Rating } from '@domain/ratings/rating';

import type { Backend } from '@/services/backend/backend';
import { fetchOwnRatings } from '@/services/backend/ratings';
import { fetchWithStoredCopy } from '@/services/storage/fetchWithStoredCopy';
import { getStoredRatings } from '@/services/storage/userData';

import { getUserQueryKey } from './session';

export function getOwnRatingsQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Rating[]> {
  return queryOptions<Rating[]>({
    queryKey: getUserQueryKey(userId, 'ratings'),
    queryFn:
      userId === undefined
        ? skipToken
        : (context) =>
            fetchWithStoredCopy(context, getStoredRatings(), () => fetchOwnRatings(backend, userId)),
  });
}
