import { type Query, Timestamp } from 'firebase-admin/firestore';

import { ratingSchema, starsSchema } from '../../../domain/ratings/rating';
import { listReviewsContract, type ReviewCursor } from '../../../domain/ratings/ratingContracts';
import { documentIdSchema, instantSchema } from '../../../domain/records/fields';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { readDisplayNames } from '../accounts/readDisplayNames';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';

const PAGE_SIZE = 10;

const publishedRatingSchema = ratingSchema.extend({
  countedStars: starsSchema,
  reviewId: documentIdSchema,
  publishedAt: instantSchema,
});

function getPageQuery(placeId: string, cursor: ReviewCursor | null | undefined): Query {
  const query = firestore
    .collection('ratings')
    .where('placeId', '==', placeId)
    .where('status', '==', 'published')
    .orderBy('publishedAt', 'desc')
    .orderBy('reviewId', 'desc')
    // The extra document tells whether a next page exists.
    .limit(PAGE_SIZE + 1);
  return cursor ? query.startAfter(Timestamp.fromMillis(cursor.publishedAt), cursor.reviewId) : query;
}

export const listReviews = defineCallable({
  contract: listReviewsContract,
  // Anyone may call. The id only marks the caller's own review.
  authorize: (request) => Promise.resolve(request.auth?.uid),
  handle: async ({ placeId, cursor }, callerId) => {
    const { docs } = await getPageQuery(placeId, cursor).get();
    const ratings = parseDocuments(publishedRatingSchema, docs.slice(0, PAGE_SIZE));
    const displayNames = await readDisplayNames(ratings.map(({ userId }) => userId));
    const reviews = ratings.map((rating) => ({
      reviewId: rating.reviewId,
      authorName: displayNames.get(rating.userId) ?? null,
      stars: rating.countedStars,
      comment: rating.publishedComment,
      publishedAt: rating.publishedAt,
      isOwn: rating.userId === callerId,
    }));
    return { reviews, nextCursor: docs.length > PAGE_SIZE ? (reviews.at(-1) ?? null) : null };
  },
});
