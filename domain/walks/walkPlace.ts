import { type Coordinates, getDistanceMeters } from '../geo/coordinates';
import { isVenue, type Place } from '../places/place';
import { normalizeText } from '../search/normalizeText';
import type { RedZone } from '../zones/redZone';
import { getCityMonthDay, isZoneInSeason } from '../zones/season';
import type { ZoneIndex } from '../zones/zoneIndex';

export function isWalkPlace(place: Place): boolean {
  return place.active && !isVenue(place);
}

/** Returns the red zone that bans dogs from `place` on the date of `startsAt`. `zoneIndex` holds all seasons. */
export function findBanningZone(zoneIndex: ZoneIndex, place: Place, startsAt: number): RedZone | undefined {
  return zoneIndex.findZonesAt(place).find((zone) => isZoneInSeason(zone, getCityMonthDay(startsAt)));
}

/** Returns the walk places outside `inForceIndex` whose name has every word of `query`, nearest first. */
export function findWalkPlaces(
  places: readonly Place[],
  inForceIndex: ZoneIndex,
  query: string,
  origin: Coordinates,
): { place: Place; distanceMeters: number }[] {
  const words = normalizeText(query).split(' ');
  return places
    .filter((place) => isWalkPlace(place) && words.every((word) => normalizeText(place.name).includes(word)))
    .filter((place) => inForceIndex.findZonesAt(place).length === 0)
    .map((place) => ({ place, distanceMeters: getDistanceMeters(origin, place) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}
