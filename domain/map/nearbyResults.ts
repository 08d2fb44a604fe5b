import { type Coordinates, getBounds, getBoundsCenter, getDistanceMeters } from '../geo/coordinates';
import type { Place } from '../places/place';
import type { RedZone } from '../zones/redZone';

export type NearbyResult<Zone> =
  | { type: 'place'; record: Place; distanceMeters: number }
  | { type: 'zone'; record: Zone; distanceMeters: number };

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
  return [...placeResults, ...zoneResults].sort((left, right) => left.distanceMeters - right.distanceMeters);
}
