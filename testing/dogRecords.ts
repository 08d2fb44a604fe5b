import { toIsoDate } from '../domain/dogs/dogAge';

/** Returns the birth date of a dog that is `ageYears` and a half years old today. */
export function getBirthDateForAge(ageYears) {
  return toIsoDate(new Date(Date.now() - (ageYears + 0.5) * 365.25 * 24 * 60 * 60 * 1000));
}

export function buildDogFields(overrides = {}) {
  return {
    name: 'Nala',
    breed: 'Golden retriever',
    birthDate: getBirthDateForAge(3),
    sex: 'f',
    size: 'm',
    energy: 2,
    traits: ['playful', 'calm'],
    photoUrl: null,
    matchable: true,
    radiusKm: 5,
    ...overrides,
  };
}

export function buildDog(overrides = {}) {
  return { id: 'camille_0', ownerId: 'camille', isModerated: false, ...buildDogFields(overrides) };
}

/** Returns Léo's dog Oslo as a match of the dog of `buildDog`. */
export function buildMatch(overrides = {}) {
  return {
    ...buildDogFields({ name: 'Oslo', breed: 'Bouvier bernois', sex: 'm' }),
    dogId: 'leo_0',
    ownerId: 'leo',
    ownerName: 'Léo',
    ageYears: 3,
    score: 70,
    scoreParts: { traits: 20, energy: 30, size: 10, age: 10 },
    sharedTraits: ['playful'],
    distanceMeters: 2500,
    ...overrides,
  };
}
