import { geohashForLocation } from 'geofire-common';

import type { UserProfile } from '../accounts/userProfile';
import { type Coordinates, isWithinBounds } from '../geo/coordinates';
import { snapToGrid } from './grid';

const GEOHASH_LENGTH = 6;

/** Distances and index lookups handle neither the polar regions nor the antimeridian. */
const SUPPORTED_BOUNDS = { west: -179, south: -70, east: 179, north: 70 };

/** Returns the only form in which a position is stored, or null where matching is unsupported. */
export function toApproxLocation(position: Coordinates): UserProfile['approxLocation'] {
  const center = snapToGrid(position);
  return isWithinBounds(center, SUPPORTED_BOUNDS)
    ? { ...center, geohash: geohashForLocation([center.lat, center.lon], GEOHASH_LENGTH) }
    : null;
}
