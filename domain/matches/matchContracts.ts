import { z } from 'zod';

import { dogTraitSchema, publicDogSchema } from '../dogs/dog';
import { documentIdSchema } from '../records/fields';
import { scorePartsSchema } from './score';

export const MATCH_PAGE_SIZE = 20;

/** The rank of a page's last match, as "score:distanceMeters:dogId". */
const cursorSchema = z.string().regex(/^\d{1,3}:\d{1,5}:[\w-]{1,256}$/);

const matchSchema = publicDogSchema.omit({ id: true }).extend({
  dogId: documentIdSchema,
  ownerId: documentIdSchema,
  ownerName: z.string(),
  score: z.number().int().min(0).max(100),
  scoreParts: scorePartsSchema,
  sharedTraits: z.array(dogTraitSchema),
  /** Between the centres of two grid cells, rounded to 500 m. */
  distanceMeters: z.number().int().min(0),
});

export const computeMatchesContract = {
  name: 'computeMatches',
  input: z.object({ dogId: documentIdSchema, cursor: cursorSchema.nullish() }),
  output: z.object({ matches: z.array(matchSchema), nextCursor: cursorSchema.nullable() }),
};

export type Match = z.infer<typeof matchSchema>;
export type MatchPage = z.infer<typeof computeMatchesContract.output>;
export type MatchRefusalReason = 'dogNotFound' | 'dogHidden' | 'noPosition';
