import { type Dog, DOG_TRAITS, getDogOwnerId, isVisibleForMatching } from '../dogs/dog';
import { getAgeYears } from '../dogs/dogAge';
import type { Coordinates } from '../geo/coordinates';
import { getGridCell, getGridCellCenter } from './grid';
import type { Candidate } from './ranking';

/** A dog in the match index: about 70 bytes of JSON. */
export type IndexEntry = [
  dogId: string,
  row: number,
  column: number,
  radiusKm: number,
  size: Dog['size'],
  energy: Dog['energy'],
  traitMask: number,
  birthDate: string,
];

export function toIndexEntries(dogs: readonly Dog[], position: Coordinates): IndexEntry[] {
  const { row, column } = getGridCell(position);
  return dogs.filter(isVisibleForMatching).map(({ id, radiusKm, size, energy, traits, birthDate }) => {
    const traitMask = traits.reduce((mask, trait) => mask | (1 << DOG_TRAITS.indexOf(trait)), 0);
    return [id, row, column, radiusKm, size, energy, traitMask, birthDate];
  });
}

export function fromIndexEntry(entry: IndexEntry, today: string): Candidate {
  const [id, row, column, radiusKm, size, energy, traitMask, birthDate] = entry;
  return {
    id,
    ownerId: getDogOwnerId(id),
    position: getGridCellCenter({ row, column }),
    radiusKm,
    size,
    energy,
    traits: DOG_TRAITS.filter((_trait, index) => (traitMask & (1 << index)) !== 0),
    ageYears: getAgeYears(birthDate, today),
  };
}
