import { getPortraitName, isBannedBreed, searchBreeds } from './breeds';

it('lists the mixed breed first', () => {
  expect(searchBreeds('')[0]).toBe('Croisé');
});

it('finds breeds by the start of their words, ignoring accents and case', () => {
  expect(searchBreeds('EPAG bre')).toEqual(['Épagneul breton']);
});

it.each([
  ['Berger australien', 'collie'],
  ['Berger allemand', 'shepherd'],
  ['Bouvier bernois', 'bernese'],
  ['croisé labrador', 'labrador'],
  ['Croisé', 'mixed'],
  ['Chien de ferme', 'mixed'],
])('draws "%s" with the %s portrait', (breed, expectedPortrait) => {
  expect(getPortraitName(breed)).toBe(expectedPortrait);
});

it('bans exactly the 15 breeds of the cantonal list', () => {
  expect(searchBreeds('').filter(isBannedBreed)).toEqual([
    'American Staffordshire terrier',
    'Boerbull',
    'Bullmastiff',
    'Cane corso',
    'Dogue argentin',
    'Dogue de Bordeaux',
    'Fila brasileiro',
    'Mastiff',
    'Mâtin espagnol',
    'Mâtin napolitain',
    'Pitbull',
    'Presa canario',
    'Rottweiler',
    'Thaï ridgeback',
    'Tosa',
  ]);
});

it.each(['Am’staff', 'croisé rottweiler', 'Pit-bull'])('recognises the free text "%s" as banned', (breed) => {
  expect(isBannedBreed(breed)).toBe(true);
});
