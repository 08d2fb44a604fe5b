import {
  collection,
  doc,
  type DocumentReference,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import { getRatingId, type Rating, type RatingFields, ratingSchema } from '@domain/ratings/rating';
import { deleteRatingContract, submitRatingContract } from '@domain/ratings/ratingContracts';

import { requireAuthUser } from '../sync/sessionChecks';
import { withTimeout } from '../withTimeout';
import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { fetchRecord, fetchRecords } from './fetchRecords';

function getRatingReference(backend: Backend, userId: string, placeId: string): DocumentReference {
  return doc(backend.firestore, 'ratings', getRatingId(placeId, userId));
}

export function fetchOwnRatings(backend: Backend, userId: string): Promise<Rating[]> {
  return fetchRecords(
    query(collection(backend.firestore, 'ratings'), where('userId', '==', userId)),
    ratingSchema,
  );
}

/** Stores the rating, then has the server count and publish it. Both steps are idempotent. */
export async function saveRating(
  backend: Backend,
  userId: string,
  placeId: string,
  fields: RatingFields,
): Promise<void> {
  const rating = { ...fields, placeId, userId, createdAt: serverTimestamp() };
  await withTimeout(setDoc(getRatingReference(backend, userId, placeId), rating, { merge: true }));
  requireAuthUser(backend, userId);
  await callFunction(backend, submitRatingContract, { placeId, expectedFields: fields });
}

export async function deleteRating(backend: Backend, userId: string, placeId: string): Promise<void> {
  const rating = await fetchRecord(getRatingReference(backend, userId, placeId), ratingSchema);
  if (rating !== null) {
    requireAuthUser(backend, userId);
    await callFunction(backend, deleteRatingContract, { placeId, expectedReviewId: rating.reviewId });
  }
}
