import { subDays } from 'date-fns/subDays';

import { cityConfig } from '../../domain/cityConfig';
import { DOG_SEXES, DOG_TRAITS, type DogFields, type DogTrait, ENERGY_LEVELS } from '../../domain/dogs/dog';
import { toIsoDate } from '../../domain/dogs/dogAge';
import type { Coordinates } from '../../domain/geo/coordinates';
import { movePosition } from './geometry';
import type { Random } from './random';

const NAMES = {
  m: 'Atlas Balto Basile Cachou Django Elliot Filou Gribouille Hermès Igloo Jazz Kiwi Looping Milo Nougat Orion Praslin Quartz Rocky Sirius Tango Ulysse Voltaire Wasabi Yuki Zéphyr'.split(
    ' ',
  ),
  f: 'Alba Brioche Cannelle Dune Écume Fanette Gaïa Happy Iris Java Kenza Luna Meringue Noisette Olive Pépite Réglisse Salsa Tara Umi Vanille Willow Xéna Yuzu Zelda'.split(
    ' ',
  ),
};

const BREEDS_BY_SIZE = {
  s: [
    'Bichon maltais',
    'Bouledogue français',
    'Cavalier King Charles',
    'Chihuahua',
    'Jack Russell',
    'Teckel',
  ],
  m: ['Beagle', 'Berger australien', 'Border collie', 'Caniche', 'Cocker anglais', 'Croisé', 'Shiba inu'],
  l: ['Berger allemand', 'Bouvier bernois', 'Dalmatien', 'Golden retriever', 'Husky sibérien', 'Labrador'],
};

export function getBirthDate(now: number, ageYears: number): string {
  return toIsoDate(subDays(now, Math.round(ageYears * 365.25)));
}

function pickTraits(random: Random): DogTrait[] {
  const drawCount = Math.floor(random.getNumber(2, 6));
  return [...new Set(Array.from({ length: drawCount }, () => random.pickItem(DOG_TRAITS)))];
}

/** Returns a fictional dog that is visible for matching. */
export function generateDog(random: Random, now: number): DogFields {
  const sex = random.pickItem(DOG_SEXES);
  const size = random.pickItem(['s', 'm', 'l'] as const);
  return {
    name: random.pickItem(NAMES[sex]),
    breed: random.pickItem(BREEDS_BY_SIZE[size]),
    birthDate: getBirthDate(now, random.getNumber(0.4, 12)),
    sex,
    size,
    energy: random.pickItem(ENERGY_LEVELS),
    traits: pickTraits(random),
    photoUrl: null,
    matchable: true,
    radiusKm: random.pickItem([3, 5, 5, 8, 10, 15, 20]),
  };
}

/** Returns a position within `maxDistanceMeters` of the city centre. Positions are denser near the centre. */
export function generateHomePosition(random: Random, maxDistanceMeters: number): Coordinates {
  return movePosition(
    cityConfig.center,
    random.getNumber(0, maxDistanceMeters),
    random.getNumber(0, 2 * Math.PI),
  );
}
