import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { documentIdSchema } from '../records/fields';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

const searchResultSchema = z.object({
  kind: z.enum(['place', 'street', 'district', 'commune']),
  label: z.string(),
  /** The address of a place, or the locality of a street. May be empty. */
  detail: z.string(),
  ...coordinatesSchema.shape,
  placeId: documentIdSchema.nullable(),
});

export const searchAddressContract = {
  name: 'searchAddress',
  input: z.object({ query: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH) }),
  output: z.object({ results: z.array(searchResultSchema) }),
};

export type SearchResult = z.infer<typeof searchResultSchema>;
