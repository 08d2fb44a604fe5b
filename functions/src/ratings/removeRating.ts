import type { DocumentReference } from 'firebase-admin/firestore';

import { firestore } from '../runtime/firebaseAdmin';
import { parseRating, updateCounters } from './ratingDocuments';

/**
 * Deletes a rating, its share of the counters and the reports about it, in one transaction.
 * Does nothing when the rating is absent, or when `expectedReviewId` is given and differs.
 */
export function removeRating(reference: DocumentReference, expectedReviewId?: string | null): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const rating = parseRating(await transaction.get(reference));
    if (rating === null || (expectedReviewId !== undefined && expectedReviewId !== rating.reviewId)) {
      return;
    }
    const reports = await transaction.get(
      firestore
        .collection('reports')
        .where('subjectType', '==', 'review')
        .where('subjectId', '==', rating.reviewId),
    );
    reports.docs.forEach((report) => transaction.delete(report.ref));
    updateCounters(transaction, rating, null);
    transaction.delete(reference);
  });
}
