import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';

import { type Bounds, type Coordinates, getBounds } from '../geo/coordinates';
import type { RedZone } from './redZone';

type ZoneShape = Pick<RedZone, 'polygon' | 'exclusions'>;

export interface ZoneIndex<Zone extends ZoneShape = RedZone> {
  /** Returns the zones whose bounding box intersects `bounds`. */
  findZonesInBounds(bounds: Bounds): Zone[];
  /** Returns the zones that contain `point` outside their exclusions. */
  findZonesAt(point: Coordinates): Zone[];
}

function toClosedRing(points: readonly Coordinates[]): number[][] {
  return [...points, ...points.slice(0, 1)].map(({ lat, lon }) => [lon, lat]);
}

export function isPointInZone(point: Coordinates, zone: ZoneShape): boolean {
  const rings = [zone, ...zone.exclusions].map(({ polygon }) => toClosedRing(polygon));
  return booleanPointInPolygon([point.lon, point.lat], { type: 'Polygon', coordinates: rings });
}

export function createZoneIndex<Zone extends ZoneShape>(zones: readonly Zone[]): ZoneIndex<Zone> {
  // Flatbush rejects an item count of zero.
  if (zones.length === 0) {
    return { findZonesInBounds: () => [], findZonesAt: () => [] };
  }

  const tree = new Flatbush(zones.length);
  for (const zone of zones) {
    const { west, south, east, north } = getBounds(zone.polygon);
    tree.add(west, south, east, north);
  }
  tree.finish();

  function findZonesInBounds({ west, south, east, north }: Bounds): Zone[] {
    return tree.search(west, south, east, north).flatMap((index) => zones[index] ?? []);
  }

  function findZonesAt(point: Coordinates): Zone[] {
    const bounds = { west: point.lon, south: point.lat, east: point.lon, north: point.lat };
    return findZonesInBounds(bounds).filter((zone) => isPointInZone(point, zone));
  }

  return { findZonesInBounds, findZonesAt };
}
