import type { z } from 'zod';

import { placeSchema } from '../places/place';
import type { Stars } from './rating';

export const ratingCountersSchema = placeSchema.pick({ ratingSum: true, ratingCount: true });

export type RatingCounters = z.infer<typeof ratingCountersSchema>;

/** Returns the change to a place's counters when one user's counted stars change. Null means not counted. */
export function getCounterDelta(previousStars: Stars | null, nextStars: Stars | null): RatingCounters {
  return {
    ratingSum: (nextStars ?? 0) - (previousStars ?? 0),
    ratingCount: Number(nextStars !== null) - Number(previousStars !== null),
  };
}

/** The average stays between 1 and 5 even when `counters` are older than `previousStars`. */
export function predictCounters(
  counters: RatingCounters,
  previousStars: Stars | null,
  nextStars: Stars | null,
): RatingCounters {
  const delta = getCounterDelta(previousStars, nextStars);
  const ratingCount = Math.max(counters.ratingCount + delta.ratingCount, nextStars === null ? 0 : 1);
  const ratingSum = Math.min(Math.max(counters.ratingSum + delta.ratingSum, ratingCount), 5 * ratingCount);
  return { ratingSum, ratingCount };
}
