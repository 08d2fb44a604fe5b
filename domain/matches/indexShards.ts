import { geohashForLocation } from 'geofire-common';

import {
  type Coordinates,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from '../geo/coordinates';

/** A geohash of 4 characters covers about 20 × 27 km at the city's latitude. */
const GEOHASH_LENGTH = 4;

/** A document holds 1 MiB, so 8 shards hold over 100,000 dogs per geohash. A change needs a new index. */
const SHARD_COUNT = 8;

/** Fractions of the radius. Two samples are closer than a geohash is wide, and the ends exceed the circle. */
const SAMPLE_OFFSETS = [-1.01, -0.5, 0, 0.5, 1.01];

export function getIndexGeohash({ lat, lon }: Coordinates): string {
  return geohashForLocation([lat, lon], GEOHASH_LENGTH);
}

export function getShardId(ownerId: string, position: Coordinates): string {
  const checksum = [...ownerId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return `${getIndexGeohash(position)}-${checksum % SHARD_COUNT}`;
}

/** Returns the geohashes that intersect the circle's bounding box: at most 12 at the city's latitude. */
export function getCoveringGeohashes(center: Coordinates, radiusKm: number): string[] {
  const latRadius = (radiusKm * 1000) / METERS_PER_LATITUDE_DEGREE;
  const lonRadius = (radiusKm * 1000) / getMetersPerLongitudeDegree(center.lat);
  const geohashes = SAMPLE_OFFSETS.flatMap((latOffset) =>
    SAMPLE_OFFSETS.map((lonOffset) =>
      getIndexGeohash({ lat: center.lat + latOffset * latRadius, lon: center.lon + lonOffset * lonRadius }),
    ),
  );
  return [...new Set(geohashes)];
}
