import { listReviewsContract } from '@domain/ratings/ratingContracts';

import { callFunction } from '@/services/backend/callFunction';
import { saveRating } from '@/services/backend/ratings';

import { readRecord } from './admin';

/** Rates a place as the app does, and returns the stored rating. */
export async function ratePlace(client, placeId, stars, comment = '') {
  await saveRating(client, client.userId, placeId, { stars, comment });
  return readRecord(`ratings/${placeId}_${client.userId}`);
}

export async function readCounters(placeId) {
  const { ratingSum, ratingCount } = await readRecord(`places/${placeId}`);
  return { ratingSum, ratingCount };
}

export function fetchReviews(client, placeId, cursor = null) {
  return callFunction(client, listReviewsContract, { placeId, cursor });
}
