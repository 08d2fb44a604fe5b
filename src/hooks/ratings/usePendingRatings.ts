import { useMemo } from 'react';

import type { RatingFields } from '@domain/ratings/rating';
import type { RatingCounters } from '@domain/ratings/ratingCounters';

import { usePendingItems } from '@/stores/syncQueue';

interface PendingRating {
  /** Null for a deletion. */
  fields: RatingFields | null;
  predictedCounters: RatingCounters;
  createdAt: number;
}

/** Returns the signed-in user's latest pending change for each place id. */
export function usePendingRatings(): ReadonlyMap<string, PendingRating> {
  const items = usePendingItems();
  return useMemo(() => {
    const pendingRatings = new Map<string, PendingRating>();
    for (const { action, createdAt } of items) {
      if (action.type === 'saveRating' || action.type === 'deleteRating') {
        const { placeId, predictedCounters } = action.payload;
        const fields = action.type === 'saveRating' ? action.payload.fields : null;
        pendingRatings.set(placeId, { fields, predictedCounters, createdAt });
      }
    }
    return pendingRatings;
  }, [items]);
}
