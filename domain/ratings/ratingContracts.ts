import { z } from 'zod';

import { documentIdSchema, instantSchema } from '../records/fields';
import { ratingFieldsSchema, starsSchema } from './rating';

const reviewSchema = z.object({
  reviewId: documentIdSchema,
  /** Null when the author has no profile. */
  authorName: z.string().nullable(),
  stars: starsSchema,
  comment: z.string(),
  publishedAt: instantSchema,
  /** True when the caller is the author. */
  isOwn: z.boolean(),
});

const reviewCursorSchema = reviewSchema.pick({ publishedAt: true, reviewId: true });

export type Review = z.infer<typeof reviewSchema>;
export type ReviewCursor = z.infer<typeof reviewCursorSchema>;

// A request that timed out can still arrive after a later one. The `expected…` inputs make it harmless.

export const submitRatingContract = {
  name: 'submitRating',
  input: z.object({ placeId: documentIdSchema, expectedFields: ratingFieldsSchema.optional() }),
  output: z.object({}),
};

export const deleteRatingContract = {
  name: 'deleteRating',
  input: z.object({ placeId: documentIdSchema, expectedReviewId: documentIdSchema.nullable().optional() }),
  output: z.object({}),
};

export const listReviewsContract = {
  name: 'listReviews',
  input: z.object({ placeId: documentIdSchema, cursor: reviewCursorSchema.nullish() }),
  output: z.object({ reviews: z.array(reviewSchema), nextCursor: reviewCursorSchema.nullable() }),
};
