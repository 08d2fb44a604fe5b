import { z } from 'zod';

import {
  type Coordinates,
  coordinatesSchema,
  getBounds,
  getBoundsCenter,
  getDistanceMeters,
} from '../geo/coordinates';
import type { Position } from '../geo/position';
import type { RedZone } from '../zones/redZone';
import type { ZoneIndex } from '../zones/zoneIndex';
import { findNearestZones } from './zoneDistance';

/** The limit of iOS. */
export const MAX_ZONE_GEOFENCE_COUNT = 20;
export const MAX_REFRESH_DISTANCE_METERS = 2000;

const MIN_REFRESH_DISTANCE_METERS = 100;
/** Geofence events come minutes late, so a circle starts well before its polygon. */
const PADDING_METERS = 200;
/** The position read after an exit from the travel region can be slightly inside that region. */
const TRAVEL_REGION_REFRESH_RATIO = 0.75;

export interface Geofence extends Coordinates {
  id: string;
  radiusMeters: number;
}

/** The area in which the registered geofences remain the right ones. */
export const coverageSchema = coordinatesSchema.extend({ radiusMeters: z.number() });

export type Coverage = z.infer<typeof coverageSchema>;

export function getEnclosingCircle({ id, polygon }: RedZone): Geofence {
  const center = getBoundsCenter(getBounds(polygon));
  return {
    id,
    ...center,
    radiusMeters: Math.max(...polygon.map((point) => getDistanceMeters(center, point))),
  };
}

function clampRefreshDistance(distanceMeters: number): number {
  return Math.min(MAX_REFRESH_DISTANCE_METERS, Math.max(MIN_REFRESH_DISTANCE_METERS, distanceMeters));
}

/** `hasTravelRegion` adds a 21st geofence around the user, whose exit event reports travel. */
export function planGeofences(
  { lat, lon }: Coordinates,
  index: ZoneIndex,
  hasTravelRegion: boolean,
): { geofences: Geofence[]; coverage: Coverage } {
  const nearestZones = findNearestZones(index, { lat, lon }, MAX_ZONE_GEOFENCE_COUNT + 1);
  const geofences = nearestZones
    .slice(0, MAX_ZONE_GEOFENCE_COUNT)
    .map(({ zone }) => getEnclosingCircle(zone))
    .map((circle) => ({ ...circle, radiusMeters: circle.radiusMeters + PADDING_METERS }));
  const unregisteredDistanceMeters = nearestZones[MAX_ZONE_GEOFENCE_COUNT]?.distanceMeters ?? Infinity;
  let radiusMeters = clampRefreshDistance(unregisteredDistanceMeters - PADDING_METERS);

  if (hasTravelRegion) {
    const travelRadiusMeters = clampRefreshDistance(nearestZones[0]?.distanceMeters ?? Infinity);
    geofences.push({ id: 'travel:region', lat, lon, radiusMeters: travelRadiusMeters });
    radiusMeters = Math.min(radiusMeters, TRAVEL_REGION_REFRESH_RATIO * travelRadiusMeters);
  }
  return { geofences, coverage: { lat, lon, radiusMeters } };
}

/** A displacement that the position's accuracy explains is not travel. */
export function isOutsideCoverage(position: Position, coverage: Coverage): boolean {
  return getDistanceMeters(coverage, position) >= Math.max(coverage.radiusMeters, position.accuracyMeters);
}
