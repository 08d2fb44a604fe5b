import { z } from 'zod';

import type { PublicDog } from '../dogs/dog';
import { DOG_SIZES } from '../dogs/dogSize';

export const MAX_SCORE_PARTS = { traits: 40, energy: 30, size: 20, age: 10 } as const;

export const scorePartsSchema = z.object({
  traits: z.number(),
  energy: z.number(),
  size: z.number(),
  age: z.number(),
});

export type ScoreParts = z.infer<typeof scorePartsSchema>;
export type ScoredDog = Pick<PublicDog, 'traits' | 'energy' | 'size' | 'ageYears'>;

function getAgeBand(ageYears: number): 'young' | 'adult' | 'senior' {
  if (ageYears < 2) {
    return 'young';
  }
  return ageYears <= 8 ? 'adult' : 'senior';
}

export function getSharedTraits(dog: ScoredDog, otherDog: ScoredDog): ScoredDog['traits'] {
  return dog.traits.filter((trait) => otherDog.traits.includes(trait));
}

export function getScoreParts(dog: ScoredDog, otherDog: ScoredDog): ScoreParts {
  const traitCount = Math.max(dog.traits.length, otherDog.traits.length);
  const sharedCount = getSharedTraits(dog, otherDog).length;
  const sizeSteps = Math.abs(DOG_SIZES.indexOf(dog.size) - DOG_SIZES.indexOf(otherDog.size));
  return {
    traits: traitCount === 0 ? 0 : (MAX_SCORE_PARTS.traits * sharedCount) / traitCount,
    energy: MAX_SCORE_PARTS.energy * (1 - Math.abs(dog.energy - otherDog.energy) / 2),
    size: MAX_SCORE_PARTS.size * (1 - sizeSteps / 2),
    age: getAgeBand(dog.ageYears) === getAgeBand(otherDog.ageYears) ? MAX_SCORE_PARTS.age : 0,
  };
}

/** Returns the compatibility of two dogs, an integer from 0 to 100. */
export function getScore(dog: ScoredDog, otherDog: ScoredDog): number {
  const { traits, energy, size, age } = getScoreParts(dog, otherDog);
  return Math.round(traits + energy + size + age);
}
