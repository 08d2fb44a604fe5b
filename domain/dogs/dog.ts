import { z } from 'zod';

import { photoPathSchema } from '../photos/photoPath';
import { documentIdSchema } from '../records/fields';
import { dogSizeSchema } from './dogSize';

export const MAX_DOG_COUNT = 5;
export const MAX_TRAIT_COUNT = 5;
export const MAX_NAME_LENGTH = 30;
export const MAX_BREED_LENGTH = 60;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 20;

export const DOG_SEXES = ['m', 'f'] as const;
export const ENERGY_LEVELS = [1, 2, 3] as const;

/** firestore.rules repeats this list. The match index stores a trait by index: append only. */
export const DOG_TRAITS = [
  'playful',
  'calm',
  'sociable',
  'cuddly',
  'curious',
  'shy',
  'sporty',
  'swimmer',
  'independent',
  'protective',
] as const;

export const dogTraitSchema = z.enum(DOG_TRAITS);

/** The fields that the owner edits. */
export const dogFieldsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  breed: z.string().trim().min(1).max(MAX_BREED_LENGTH),
  birthDate: z.iso.date(),
  sex: z.enum(DOG_SEXES),
  size: dogSizeSchema,
  energy: z.literal(ENERGY_LEVELS),
  traits: z.array(dogTraitSchema).max(MAX_TRAIT_COUNT),
  photoUrl: photoPathSchema.nullable(),
  matchable: z.boolean(),
  radiusKm: z.number().int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
});

export const dogSchema = dogFieldsSchema.extend({
  id: documentIdSchema,
  ownerId: documentIdSchema,
  /** Set by the server when an editor hides the dog from all other users. */
  isModerated: z.boolean().default(false),
});

/** What other users may see of a dog. */
export const publicDogSchema = dogSchema
  .pick({
    id: true,
    name: true,
    breed: true,
    sex: true,
    size: true,
    energy: true,
    traits: true,
    photoUrl: true,
  })
  .extend({ ageYears: z.number().int().min(0) });

export type DogTrait = z.infer<typeof dogTraitSchema>;
export type DogFields = z.infer<typeof dogFieldsSchema>;
export type Dog = z.infer<typeof dogSchema>;
export type PublicDog = z.infer<typeof publicDogSchema>;

/** Returns those of `fields` whose value differs in at least one of `versions`. */
export function getChangedFields(
  fields: DogFields,
  versions: readonly Record<string, unknown>[],
): Partial<DogFields> {
  const entries = Object.entries(fields).filter(([key, value]) =>
    versions.some((version) => String(version[key]) !== String(value)),
  );
  return Object.fromEntries(entries);
}

/** Whether users who are not friends of the owner may see the dog. */
export function isVisibleForMatching({ matchable, isModerated }: Dog): boolean {
  return matchable && !isModerated;
}

/** Returns the only ids that firestore.rules accepts for the dogs of `ownerId`. */
export function getDogIds(ownerId: string): string[] {
  return Array.from({ length: MAX_DOG_COUNT }, (_item, index) => `${ownerId}_${index}`);
}

export function getDogOwnerId(dogId: string): string {
  return dogId.slice(0, dogId.lastIndexOf('_'));
}
