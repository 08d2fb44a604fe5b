import { type Coordinates, getBounds, getBoundsCenter, getDistanceMeters } from '../geo/coordinates';
import type { Place } from '../places/place';
import type { RedZone } from '../zones/redZone';

export type NearbyResult<Zone> =
  | { type: 'place'; record: Place; distanceMeters: number }
  | { type: 'zone'; record: Zone; distanceMeters: number };

const MAX_ZONE_COUNT_AMONG_PLACES = 3;

function compareDistances(left: { distanceMeters: number }, right: { distanceMeters: number }): number {
  return left.distanceMeters - right.distanceMeters;
}

/** Among places only the nearest zones are listed, since schools and playgrounds would outnumber the places. */
export function sortByDistance<Zone extends RedZone>(
  places: readonly Place[],
  zones: readonly Zone[],
  origin: Coordinates,
): NearbyResult<Zone>[] {
  const placeResults = places.map((record): NearbyResult<Zone> => ({
    type: 'place',
    record,
    distanceMeters: getDistanceMeters(origin, record),
  }));
  const zoneResults = zones.map((record): NearbyResult<Zone> => {
    const center = getBoundsCenter(getBounds(record.polygon));
    return { type: 'zone', record, distanceMeters: getDistanceMeters(origin, center) };
  });
  const zoneCount = places.length > 0 ? MAX_ZONE_COUNT_AMONG_PLACES : zones.length;
  return [...placeResults, ...zoneResults.sort(compareDistances).slice(0, zoneCount)].sort(compareDistances);
}
