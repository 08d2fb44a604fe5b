import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';

/** An entry of functions/data/streets.json. */
export const streetEntrySchema = z.object({
  kind: z.enum(['street', 'district', 'commune']),
  label: z.string().trim().min(1).max(120),
  detail: z.string().max(120),
  ...coordinatesSchema.shape,
});

export type StreetEntry = z.infer<typeof streetEntrySchema>;
