import {
  type Coordinates,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from '../geo/coordinates';
import type { RedZone } from '../zones/redZone';
import { isPointInZone, type ZoneIndex } from '../zones/zoneIndex';

const INITIAL_SEARCH_RADIUS_METERS = 100;
const EARTH_CIRCUMFERENCE_METERS = 40_000_000;

export interface ZoneDistance {
  zone: RedZone;
  /** The distance to the zone's boundary, negative inside the zone. */
  distanceMeters: number;
}

/** Projects the ring onto a plane whose origin is `point`, and returns the distance to its nearest edge. */
function getRingDistanceMeters(point: Coordinates, ring: readonly Coordinates[]): number {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(point.lat);
  let start = ring[ring.length - 1] ?? point;
  let minimumSquaredDistance = Infinity;
  for (const end of ring) {
    const startX = (start.lon - point.lon) * metersPerLongitudeDegree;
    const startY = (start.lat - point.lat) * METERS_PER_LATITUDE_DEGREE;
    const edgeX = (end.lon - start.lon) * metersPerLongitudeDegree;
    const edgeY = (end.lat - start.lat) * METERS_PER_LATITUDE_DEGREE;
    const projection = -(startX * edgeX + startY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    const squaredDistance = (startX + fraction * edgeX) ** 2 + (startY + fraction * edgeY) ** 2;
    minimumSquaredDistance = Math.min(minimumSquaredDistance, squaredDistance);
    start = end;
  }
  return Math.sqrt(minimumSquaredDistance);
}

/** Returns the distance to the boundary of `zone`, exclusions included. It is negative inside the zone. */
export function getSignedDistanceMeters(point: Coordinates, zone: RedZone): number {
  const ringDistances = [zone, ...zone.exclusions].map(({ polygon }) =>
    getRingDistanceMeters(point, polygon),
  );
  return Math.min(...ringDistances) * (isPointInZone(point, zone) ? -1 : 1);
}

/** Returns the zones that contain `point` or are within `radiusMeters` of it, by increasing distance. */
export function findZonesWithin(index: ZoneIndex, point: Coordinates, radiusMeters: number): ZoneDistance[] {
  const latitudeSpan = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeSpan = radiusMeters / getMetersPerLongitudeDegree(point.lat);
  return index
    .findZonesInBounds({
      west: point.lon - longitudeSpan,
      south: point.lat - latitudeSpan,
      east: point.lon + longitudeSpan,
      north: point.lat + latitudeSpan,
    })
    .map((zone) => ({ zone, distanceMeters: getSignedDistanceMeters(point, zone) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns up to `count` zones, by increasing distance to their boundary. */
export function findNearestZones(index: ZoneIndex, point: Coordinates, count: number): ZoneDistance[] {
  let radiusMeters = INITIAL_SEARCH_RADIUS_METERS;
  let nearestZones = findZonesWithin(index, point, radiusMeters);
  while (nearestZones.length < count && radiusMeters < EARTH_CIRCUMFERENCE_METERS) {
    radiusMeters *= 2;
    nearestZones = findZonesWithin(index, point, radiusMeters);
  }
  return nearestZones.slice(0, count);
}
