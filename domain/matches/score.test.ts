import fc from 'fast-check';

import { DOG_TRAITS } from '../dogs/dog';
import { getScore, getScoreParts } from './score';

const DOG = { traits: ['playful', 'calm'], energy: 2, size: 'm', ageYears: 3 };

const dogArbitrary = fc.record({
  traits: fc.shuffledSubarray([...DOG_TRAITS], { maxLength: 5 }),
  energy: fc.constantFrom(1, 2, 3),
  size: fc.constantFrom('s', 'm', 'l'),
  ageYears: fc.nat(20),
});

it('scores 100 for dogs with the same traits, energy, size and age', () => {
  expect(getScore(DOG, DOG)).toBe(100);
});

it.each([
  [
    'divides shared traits by the longer list',
    { traits: ['calm'] },
    { traits: ['calm', 'shy', 'curious', 'cuddly'] },
    { traits: 10 },
  ],
  ['gives no trait points when neither dog has a trait', { traits: [] }, { traits: [] }, { traits: 0 }],
  ['halves the energy points one level apart', { energy: 1 }, { energy: 2 }, { energy: 15 }],
  ['gives no energy points two levels apart', { energy: 1 }, { energy: 3 }, { energy: 0 }],
  ['halves the size points one size apart', { size: 'l' }, { size: 'm' }, { size: 10 }],
  ['gives no size points two sizes apart', { size: 's' }, { size: 'l' }, { size: 0 }],
  ['puts 2 and 8 years in one band', { ageYears: 2 }, { ageYears: 8 }, { age: 10 }],
  ['separates 1 year from 2 years', { ageYears: 1 }, { ageYears: 2 }, { age: 0 }],
  ['separates 8 years from 9 years', { ageYears: 8 }, { ageYears: 9 }, { age: 0 }],
])('%s', (_title, first, second, expectedParts) => {
  expect(getScoreParts({ ...DOG, ...first }, { ...DOG, ...second })).toMatchObject(expectedParts);
});

it('rounds the score to the nearest integer', () => {
  expect(getScore(DOG, { ...DOG, traits: ['playful', 'calm', 'shy'] })).toBe(87);
});

it('is symmetric', () => {
  fc.assert(
    fc.property(dogArbitrary, dogArbitrary, (first, second) => {
      expect(getScore(first, second)).toBe(getScore(second, first));
    }),
  );
});

it('stays within 0 and 100', () => {
  fc.assert(
    fc.property(dogArbitrary, dogArbitrary, (first, second) => {
      expect(getScore(first, second)).toBeGreaterThanOrEqual(0);
      expect(getScore(first, second)).toBeLessThanOrEqual(100);
    }),
  );
});
