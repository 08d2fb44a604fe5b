import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns the length of a degree of longitude at `lat`, as a fraction of a degree of latitude. */
export function getLatitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * getLatitudeScale(lat);
}

/** Uses the equirectangular approximation, whose error is below 0.1 % at the scale of a region. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const northMeters = (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE;
  const eastMeters = (to.lon - from.lon) * getMetersPerLongitudeDegree((from.lat + to.lat) / 2);
  return Math.hypot(northMeters, eastMeters);
}

export function getBounds(points: readonly Coordinates[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function isWithinBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
