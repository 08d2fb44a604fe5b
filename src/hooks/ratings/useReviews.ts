import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Place } from '@domain/places/place';
import { listReviewsContract, type Review, type ReviewCursor } from '@domain/ratings/ratingContracts';

import { callFunction } from '@/services/backend/callFunction';
import { getUserQueryKey, useUser } from '@/stores/session';

import { useServices } from '../app/useServices';
import { useOwnRating } from './useOwnRating';

export type ReviewsQuery = UseInfiniteQueryResult<Review[]>;

/** Returns other users' reviews, newest first. The user's own comes from `useOwnRating`. */
export function useReviews({ id: placeId, ratingCount }: Place): ReviewsQuery {
  const { backend } = useServices();
  const { rating } = useOwnRating(placeId);
  const ownRatingCount = rating === null || rating.isHidden ? 0 : 1;
  return useInfiniteQuery({
    queryKey: getUserQueryKey(useUser()?.id, 'reviews', placeId),
    queryFn: ({ pageParam }) => callFunction(backend, listReviewsContract, { placeId, cursor: pageParam }),
    initialPageParam: null as ReviewCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ reviews }) => reviews.filter(({ isOwn }) => !isOwn)),
    enabled: ratingCount > ownRatingCount,
  });
}
