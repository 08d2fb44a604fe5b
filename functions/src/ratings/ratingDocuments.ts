import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import { getRatingId, type Rating, ratingSchema, type Stars } from '../../../domain/ratings/rating';
import { getCounterDelta } from '../../../domain/ratings/ratingCounters';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { firestore } from '../runtime/firebaseAdmin';

export function getRatingReference(placeId: string, userId: string): DocumentReference {
  return firestore.collection('ratings').doc(getRatingId(placeId, userId));
}

/** This marker outlives the rating, so that deleting and rating again does not undo moderation. */
export function getHiddenMarkerReference(placeId: string, userId: string): DocumentReference {
  return firestore.collection('hiddenRatings').doc(getRatingId(placeId, userId));
}

export function parseRating(snapshot: DocumentSnapshot | undefined): Rating | null {
  return snapshot?.exists ? ratingSchema.parse(toPlainRecord(snapshot)) : null;
}

/** Increments without reading the place, so that simultaneous ratings of one place do not conflict. */
export function updateCounters(transaction: Transaction, rating: Rating, nextStars: Stars | null): void {
  if (rating.countedStars === nextStars) {
    return;
  }
  const delta = getCounterDelta(rating.countedStars, nextStars);
  transaction.update(firestore.collection('places').doc(rating.placeId), {
    ratingSum: FieldValue.increment(delta.ratingSum),
    ratingCount: FieldValue.increment(delta.ratingCount),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
