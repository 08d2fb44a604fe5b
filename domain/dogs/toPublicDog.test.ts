import { buildDog } from '../../testing/dogRecords';
import { toPublicDog } from './toPublicDog';

it('gives other users an age and none of the private fields', () => {
  expect(toPublicDog(buildDog({ birthDate: '2023-03-14' }), Date.parse('2027-01-10T12:00:00Z'))).toEqual({
    id: 'camille_0',
    name: 'Nala',
    breed: 'Golden retriever',
    sex: 'f',
    size: 'm',
    energy: 2,
    traits: ['playful', 'calm'],
    photoUrl: null,
    ageYears: 3,
  });
});

it.each([
  ['2023-03-14', '2025-03-13T22:59:00Z', 1],
  ['2023-03-14', '2025-03-13T23:00:00Z', 2],
  ['2024-02-29', '2026-02-28T12:00:00Z', 1],
  ['2024-02-29', '2026-03-01T12:00:00Z', 2],
  ['2027-01-11', '2027-01-10T12:00:00Z', 0],
])('counts completed years in the city: born %s, at %s, is %i', (birthDate, now, expectedAge) => {
  expect(toPublicDog(buildDog({ birthDate }), Date.parse(now)).ageYears).toBe(expectedAge);
});
