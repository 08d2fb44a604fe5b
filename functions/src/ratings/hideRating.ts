import { firestore } from '../runtime/firebaseAdmin';
import { getHiddenMarkerReference, getRatingReference, parseRating, updateCounters } from './ratingDocuments';

/**
 * Removes a review from the list and the counters, with every later rating of that place by its author.
 * Does nothing when the author has already deleted it. The caller checks the editor's role.
 */
export function hideRating(reviewId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(firestore.collection('ratings').where('reviewId', '==', reviewId));
    const rating = parseRating(docs[0]);
    if (rating === null) {
      return;
    }
    const { placeId, userId } = rating;
    updateCounters(transaction, rating, null);
    transaction.update(getRatingReference(placeId, userId), { status: 'hidden', countedStars: null });
    transaction.set(getHiddenMarkerReference(placeId, userId), { placeId, userId });
  });
}
