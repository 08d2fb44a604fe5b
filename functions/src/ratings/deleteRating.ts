import { deleteRatingContract } from '../../../domain/ratings/ratingContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { getRatingReference } from './ratingDocuments';
import { removeRating } from './removeRating';

export const deleteRating = defineCallable({
  contract: deleteRatingContract,
  authorize: requireUserId,
  handle: async ({ placeId, expectedReviewId }, userId) => {
    await removeRating(getRatingReference(placeId, userId), expectedReviewId);
    return {};
  },
});
