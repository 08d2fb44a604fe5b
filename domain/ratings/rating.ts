import { z } from 'zod';

import { documentIdSchema, instantSchema } from '../records/fields';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export const MAX_COMMENT_LENGTH = 500;

export const starsSchema = z.literal(STAR_VALUES);

/** The fields that the author chooses. */
export const ratingFieldsSchema = z.object({
  stars: starsSchema,
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
});

/** A `ratings` document. The fields with a default are the server's, and are absent until `submitRating`. */
export const ratingSchema = ratingFieldsSchema.extend({
  placeId: documentIdSchema,
  userId: documentIdSchema,
  createdAt: instantSchema,
  status: z.enum(['unpublished', 'published', 'hidden']).default('unpublished'),
  /** The stars that the place's counters include. Null unless `status` is "published". */
  countedStars: starsSchema.nullable().default(null),
  /** The public id. It is random because the document id contains the user id. */
  reviewId: documentIdSchema.nullable().default(null),
  publishedComment: z.string().default(''),
  publishedAt: instantSchema.nullable().default(null),
});

export type Stars = z.infer<typeof starsSchema>;
export type RatingFields = z.infer<typeof ratingFieldsSchema>;
export type Rating = z.infer<typeof ratingSchema>;

export function getRatingId(placeId: string, userId: string): string {
  return `${placeId}_${userId}`;
}
