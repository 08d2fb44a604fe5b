import { useMemo } from 'react';

import type { Place } from '@domain/places/place';

import { placeSource } from '@/services/content/placeSource';

import { type ContentState, useContent } from '../content/useContent';
import { usePendingRatings } from '../ratings/usePendingRatings';

/** Returns the published places, with counters that include the user's pending ratings. */
export function usePlaces(): ContentState<Place> {
  const content = useContent(placeSource);
  const pendingRatings = usePendingRatings();
  const records = useMemo(() => {
    if (pendingRatings.size === 0) {
      return content.records;
    }
    return content.records.map((place) => {
      const pendingRating = pendingRatings.get(place.id);
      return pendingRating ? { ...place, ...pendingRating.predictedCounters } : place;
    });
  }, [content.records, pendingRatings]);
  return { ...content, records };
}
