import { cityConfig } from '../../domain/cityConfig';
import { type Coordinates, getDistanceMeters } from '../../domain/geo/coordinates';
import { createZoneIndex } from '../../domain/zones/zoneIndex';
import { type BasemapFeature, getFeatures } from './basemap';
import { isInPark, isInUrbanArea, isInWater, movePosition, samplePath } from './geometry';
import { NAMED_ZONES } from './namedZones';
import type { Random } from './random';

const HOUSE_SPACING_METERS = 16;
const SETBACK_METERS = 15;
const MAX_HOUSE_NUMBER = 320;
/** The density of venues is divided by e with each such distance from the city center. */
const DENSITY_DECAY_METERS = 900;
const SUBURBAN_DENSITY = 0.012;

export interface StreetAddress extends Coordinates {
  address: string;
}

const zoneIndex = createZoneIndex(NAMED_ZONES);

function isBuildable(position: Coordinates): boolean {
  return (
    isInUrbanArea(position) &&
    !isInPark(position) &&
    zoneIndex.findZonesAt(position).length === 0 &&
    !isInWater(position)
  );
}

/** Numbers increase along the street, odd on the left and even on the right. */
function listAddresses({ name, paths }: BasemapFeature): StreetAddress[] {
  return samplePath(paths.flat(), HOUSE_SPACING_METERS).flatMap(({ position, angle }, index) => [
    { address: `${name} ${2 * index + 1}`, ...movePosition(position, SETBACK_METERS, angle + Math.PI / 2) },
    { address: `${name} ${2 * index + 2}`, ...movePosition(position, SETBACK_METERS, angle - Math.PI / 2) },
  ]);
}

const addresses = getFeatures('secondaryRoad', 'majorRoad')
  .filter(({ name }) => !name.startsWith('Pont '))
  .flatMap((street) => listAddresses(street).slice(0, MAX_HOUSE_NUMBER))
  .filter(isBuildable);

export function getStreetAddress(address: string): StreetAddress {
  const streetAddress = addresses.find((candidate) => candidate.address === address);
  if (!streetAddress) {
    throw new Error(`address must be a buildable address of the basemap, received "${address}"`);
  }
  return streetAddress;
}

/** Returns every address in a weighted random order, in which central ones tend to come first. */
export function shuffleAddresses(random: Random): StreetAddress[] {
  return addresses
    .map((address) => {
      const density =
        SUBURBAN_DENSITY + Math.exp(-getDistanceMeters(cityConfig.center, address) / DENSITY_DECAY_METERS);
      return { address, sortKey: -Math.log(1 - random.getNumber(0, 1)) / density };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ address }) => address);
}
