import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { documentIdSchema, instantSchema } from '../records/fields';

export const localeSchema = z.enum(['fr', 'en']);

export const displayNameSchema = z.string().trim().min(2).max(40);

export const userProfileSchema = z.object({
  id: documentIdSchema,
  displayName: displayNameSchema,
  locale: localeSchema,
  alertsEnabled: z.boolean(),
  approxLocation: coordinatesSchema.extend({ geohash: z.string() }).nullable(),
  createdAt: instantSchema,
});

export type Locale = z.infer<typeof localeSchema>;
export type UserProfile = z.infer<typeof userProfileSchema>;
