import { z } from 'zod';

import { DOG_SIZES, type DogSize, dogSizeSchema } from '../dogs/dogSize';
import { coordinatesSchema } from '../geo/coordinates';
import { photoPathSchema } from '../photos/photoPath';
import { contentMetadataSchema, instantSchema, phoneSchema, webUrlSchema } from '../records/fields';

export const PLACE_CATEGORIES = ['park', 'offleash', 'beach', 'restaurant', 'bar'] as const;

export const MAX_PLACE_PHOTO_COUNT = 6;

export const dogPolicySchema = z.object({
  inside: z.boolean(),
  terraceOnly: z.boolean(),
  waterBowl: z.boolean(),
  maxSize: dogSizeSchema.nullable(),
});

/** The fields that an editor or an import sets. A null value means that the fact is unknown. */
export const placeFieldsSchema = z.object({
  category: z.enum(PLACE_CATEGORIES),
  name: z.string().trim().min(1).max(120),
  ...coordinatesSchema.shape,
  address: z.string().trim().max(200),
  description: z.string().trim().max(2000),
  openingNotes: z.string().trim().max(300),
  phone: phoneSchema.nullable(),
  photos: z.array(photoPathSchema).max(MAX_PLACE_PHOTO_COUNT),
  policy: dogPolicySchema.nullable(),
  isFenced: z.boolean().nullable(),
  hasWaterPoint: z.boolean().nullable(),
  sourceUrl: webUrlSchema.nullable(),
  verifiedAt: instantSchema.nullable(),
});

export const placeSchema = placeFieldsSchema.extend({
  ...contentMetadataSchema.shape,
  ratingSum: z.number().int().min(0),
  ratingCount: z.number().int().min(0),
});

export type DogPolicy = z.infer<typeof dogPolicySchema>;
export type PlaceFields = z.infer<typeof placeFieldsSchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceCategory = Place['category'];

/** The value of each optional field of a new place. */
export const PLACE_DEFAULTS: Omit<PlaceFields, 'category' | 'name' | 'lat' | 'lon'> = {
  address: '',
  description: '',
  openingNotes: '',
  phone: null,
  photos: [],
  policy: null,
  isFenced: null,
  hasWaterPoint: null,
  sourceUrl: null,
  verifiedAt: null,
};

/** A venue is a restaurant or a bar: it has a dog policy and can be rated. */
export function isVenue({ category }: Pick<Place, 'category'>): boolean {
  return category === 'restaurant' || category === 'bar';
}

export function isSizeAccepted({ maxSize }: DogPolicy, size: DogSize): boolean {
  return maxSize === null || DOG_SIZES.indexOf(size) <= DOG_SIZES.indexOf(maxSize);
}
