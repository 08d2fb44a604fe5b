import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Rating, RatingFields } from '../../../domain/ratings/rating';
import { submitRatingContract } from '../../../domain/ratings/ratingContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { getHiddenMarkerReference, getRatingReference, parseRating, updateCounters } from './ratingDocuments';

function hasFields(rating: Rating | null, { stars, comment }: RatingFields): boolean {
  return rating?.stars === stars && rating.comment === comment;
}

function isAlreadyPublished(rating: Rating): boolean {
  return rating.countedStars === rating.stars && rating.publishedComment === rating.comment;
}

/** Counts and publishes the rating that the caller has stored. A replay changes nothing. */
export const submitRating = defineCallable({
  contract: submitRatingContract,
  authorize: requireUserId,
  handle: async ({ placeId, expectedFields }, userId) => {
    const reference = getRatingReference(placeId, userId);
    await firestore.runTransaction(async (transaction) => {
      const [snapshot, marker] = await transaction.getAll(
        reference,
        getHiddenMarkerReference(placeId, userId),
      );
      const rating = parseRating(snapshot);
      // "aborted" is not a refusal: the app stores the rating again and retries.
      if (expectedFields !== undefined && !hasFields(rating, expectedFields)) {
        throw new HttpsError('aborted', `Rating ${reference.id} differs from expectedFields`);
      }
      if (rating === null) {
        throw createRefusal('ratingNotFound', `Rating ${reference.id} does not exist`);
      }
      if (isAlreadyPublished(rating)) {
        return;
      }
      const countedStars = marker?.exists ? null : rating.stars;
      updateCounters(transaction, rating, countedStars);
      transaction.update(reference, {
        status: countedStars === null ? 'hidden' : 'published',
        countedStars,
        reviewId: rating.reviewId ?? firestore.collection('ratings').doc().id,
        publishedComment: rating.comment,
        // A server timestamp has microseconds, which the millisecond cursor of listReviews would lose.
        publishedAt: Timestamp.now(),
      });
    });
    return {};
  },
});
