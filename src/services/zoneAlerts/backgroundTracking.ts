import { z } from 'zod';

import { coverageSchema, isOutsideCoverage, planGeofences } from '@domain/alerts/geofencePlan';
import {
  chooseUpdateMode,
  lastMovementSchema,
  trackMovement,
  type UpdateMode,
  updateModeSchema,
} from '@domain/alerts/updateMode';
import type { Position } from '@domain/geo/position';

import type { BackgroundLocation } from '../device/locationGateway';
import type { ZonesInForce } from './zonesInForce';

/** What the system was last asked for. It is stored because each repeated request raises new events. */
export const trackingStateSchema = z.object({
  registration: z.object({ coverage: coverageSchema, monthDay: z.string() }).nullable(),
  updateMode: updateModeSchema.nullable(),
  lastMovement: lastMovementSchema.nullable(),
});

export type TrackingState = z.infer<typeof trackingStateSchema>;

export const INITIAL_TRACKING_STATE: TrackingState = {
  registration: null,
  updateMode: null,
  lastMovement: null,
};

interface TrackingInput {
  position: Position;
  zones: ZonesInForce;
  canUseGps: boolean;
  now: number;
}

async function refreshGeofences(
  background: BackgroundLocation,
  registration: TrackingState['registration'],
  { position, zones: { index, monthDay } }: TrackingInput,
): Promise<TrackingState['registration']> {
  if (registration?.monthDay === monthDay && !isOutsideCoverage(position, registration.coverage)) {
    return registration;
  }
  const { geofences, coverage } = planGeofences(position, index, background.needsTravelRegion);
  try {
    await (geofences.length > 0 ? background.startGeofencing(geofences) : background.stopGeofencing());
    return { coverage, monthDay };
  } catch (error) {
    console.warn(`Failed to register ${geofences.length} geofences; the next position retries`, error);
    return null;
  }
}

export async function applyUpdateMode(
  background: BackgroundLocation,
  state: TrackingState,
  updateMode: UpdateMode,
): Promise<TrackingState> {
  if (state.updateMode === updateMode) {
    return state;
  }
  try {
    await background.startUpdates(updateMode);
    return { ...state, updateMode };
  } catch (error) {
    console.warn(`Failed to start ${updateMode} location updates; the next position retries`, error);
    return state;
  }
}

/** Adapts the geofences and the accuracy of background updates to a new position. */
export async function updateTracking(
  background: BackgroundLocation,
  state: TrackingState,
  input: TrackingInput,
): Promise<TrackingState> {
  const { position, zones, canUseGps, now } = input;
  const registration = await refreshGeofences(background, state.registration, input);
  const lastMovement = trackMovement(position, state.lastMovement, now);
  const updateMode = canUseGps ? chooseUpdateMode(position, zones.index, lastMovement, now) : 'coarse';
  return applyUpdateMode(background, { ...state, registration, lastMovement }, updateMode);
}

export async function stopTracking(background: BackgroundLocation): Promise<TrackingState> {
  await Promise.all([background.stopGeofencing(), background.stopUpdates()]);
  return INITIAL_TRACKING_STATE;
}
