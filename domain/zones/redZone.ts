import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { contentMetadataSchema, webUrlSchema } from '../records/fields';

export const MAX_RING_POINT_COUNT = 200;
export const MAX_EXCLUSION_COUNT = 50;

/** An open ring: the first point is not repeated at the end. */
const ringSchema = z.array(coordinatesSchema).min(3).max(MAX_RING_POINT_COUNT);

const monthDaySchema = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$/);

export const redZoneFieldsSchema = z.object({
  name: z.string().trim().min(1).max(120),
  polygon: ringSchema,
  /** Areas where the ban does not apply. Each ring is wrapped because Firestore rejects nested arrays. */
  exclusions: z.array(z.object({ polygon: ringSchema })).max(MAX_EXCLUSION_COUNT),
  ruleText: z.string().trim().min(1).max(1000),
  /** An inclusive MM-DD range, which may cross the new year. Null means all year. */
  season: z.object({ start: monthDaySchema, end: monthDaySchema }).nullable(),
  sourceUrl: webUrlSchema.nullable(),
});

export const redZoneSchema = redZoneFieldsSchema.extend(contentMetadataSchema.shape);

export type RedZoneFields = z.infer<typeof redZoneFieldsSchema>;
export type RedZone = z.infer<typeof redZoneSchema>;
