import { useQuery } from '@tanstack/react-query';

import type { RatingFields } from '@domain/ratings/rating';

import { getOwnRatingsQuery } from '@/stores/ownRatings';
import { useUser } from '@/stores/session';

import { useServices } from '../app/useServices';
import { usePendingRatings } from './usePendingRatings';

export interface OwnRating extends RatingFields {
  publishedAt: number;
  isHidden: boolean;
}

interface OwnRatingState {
  rating: OwnRating | null;
  /** True with a null `rating` while a deletion is pending. */
  isPending: boolean;
}

/** Returns the signed-in user's rating of a place: the pending one, else the server's. */
export function useOwnRating(placeId: string): OwnRatingState {
  const { backend } = useServices();
  const userId = useUser()?.id;
  const { data: ratings } = useQuery(getOwnRatingsQuery(backend, userId));
  const pendingRating = usePendingRatings().get(placeId);
  // The device's copy is not keyed by user.
  const rating = ratings?.find((candidate) => candidate.placeId === placeId && candidate.userId === userId);
  const isHidden = rating?.status === 'hidden';

  if (pendingRating !== undefined) {
    const { fields, createdAt } = pendingRating;
    return { rating: fields && { ...fields, publishedAt: createdAt, isHidden }, isPending: true };
  }
  if (rating === undefined || rating.publishedAt === null) {
    return { rating: null, isPending: false };
  }
  // A write that arrived after its timeout can differ from what the server published.
  const { countedStars, stars, publishedComment, publishedAt } = rating;
  return {
    rating: { stars: countedStars ?? stars, comment: publishedComment, publishedAt, isHidden },
    isPending: false,
  };
}
