import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import { isVenue, type Place } from '../places/place';
import type { ZoneIndex } from '../zones/zoneIndex';

export interface AlternativePlace {
  place: Place;
  distanceMeters: number;
}

/** Returns the nearest verified outdoor place outside the zones: an unverified one may be forbidden too. */
export function findAlternativePlace(
  origin: Coordinates,
  places: readonly Place[],
  index: ZoneIndex,
): AlternativePlace | undefined {
  return places
    .filter((place) => !isVenue(place) && place.verifiedAt !== null)
    .map((place) => ({ place, distanceMeters: getDistanceMeters(origin, place) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .find(({ place }) => index.findZonesAt(place).length === 0);
}
