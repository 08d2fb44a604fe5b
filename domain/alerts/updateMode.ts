import { z } from 'zod';

import { coordinatesSchema, getDistanceMeters } from '../geo/coordinates';
import type { Position } from '../geo/position';
import type { ZoneIndex } from '../zones/zoneIndex';
import { findZonesWithin } from './zoneDistance';

const NEAR_ZONE_DISTANCE_METERS = 100;
const MAX_ACCURACY_MARGIN_METERS = 100;
const MAX_WALKING_SPEED_METERS_PER_SECOND = 5;
const STATIONARY_RADIUS_METERS = 50;
const STATIONARY_TIMEOUT_MS = 5 * 60 * 1000;

/** Coarse updates detect travel without GPS. Accurate updates detect an entry into a polygon. */
export const updateModeSchema = z.enum(['coarse', 'accurate']);

/** Where and when the user last moved. */
export const lastMovementSchema = coordinatesSchema.extend({ movedAt: z.number() });

export type UpdateMode = z.infer<typeof updateModeSchema>;
export type LastMovement = z.infer<typeof lastMovementSchema>;

export function trackMovement(position: Position, previous: LastMovement | null, now: number): LastMovement {
  const thresholdMeters = Math.max(STATIONARY_RADIUS_METERS, 2 * position.accuracyMeters);
  if (previous === null || getDistanceMeters(previous, position) > thresholdMeters) {
    return { lat: position.lat, lon: position.lon, movedAt: now };
  }
  // The clock can move backwards.
  return { ...previous, movedAt: Math.min(previous.movedAt, now) };
}

/** GPS runs only while the user walks near a polygon. */
export function chooseUpdateMode(
  position: Position,
  index: ZoneIndex,
  { movedAt }: LastMovement,
  now: number,
): UpdateMode {
  const isWalking =
    now - movedAt < STATIONARY_TIMEOUT_MS &&
    (position.speedMetersPerSecond ?? 0) <= MAX_WALKING_SPEED_METERS_PER_SECOND;
  const radiusMeters =
    NEAR_ZONE_DISTANCE_METERS + Math.min(position.accuracyMeters, MAX_ACCURACY_MARGIN_METERS);
  return isWalking && findZonesWithin(index, position, radiusMeters).length > 0 ? 'accurate' : 'coarse';
}
