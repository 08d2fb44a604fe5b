import type { DogTrait, PublicDog } from '@domain/dogs/dog';

import { translate } from '@/locales/translate';

const ENERGY_KEYS = { 1: 'low', 2: 'medium', 3: 'high' } as const;

export function formatDogAge(ageYears: number): string {
  return ageYears === 0 ? translate('dogs.puppyAge') : translate('dogs.age', { count: ageYears });
}

/** "Bouvier bernois · 3 ans" */
export function formatBreedAndAge({ breed, ageYears }: Pick<PublicDog, 'breed' | 'ageYears'>): string {
  return `${breed} · ${formatDogAge(ageYears)}`;
}

export function formatEnergy(energy: PublicDog['energy']): string {
  return translate(`dogs.energies.${ENERGY_KEYS[energy]}`);
}

export function formatTrait(trait: DogTrait, sex: PublicDog['sex']): string {
  return translate(`dogs.traits.${trait}.${sex}`);
}

export function formatRadius(radiusKm: number): string {
  return translate('dogs.radius', { count: radiusKm });
}

/** French elides "de" before a vowel: "Profil d’Oslo". */
export function formatProfileTitle(name: string): string {
  return translate(/^[aeiouàâéèêîô]/i.test(name) ? 'dogs.profileTitleElided' : 'dogs.profileTitle', { name });
}
