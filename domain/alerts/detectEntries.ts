import { z } from 'zod';

import type { Position } from '../geo/position';
import type { RedZone } from '../zones/redZone';
import type { ZoneIndex } from '../zones/zoneIndex';
import { findZonesWithin } from './zoneDistance';

const ALERT_COOLDOWN_MS = 30 * 60 * 1000;
export const MAX_ACCURACY_METERS = 50;
const MAX_POSITION_AGE_MS = 60_000;
const CLOCK_OFFSET_TOLERANCE_MS = 10_000;

/** This many consecutive positions inside confirm an entry that none of them proves alone. */
const CONFIRMING_POSITION_COUNT = 3;
/** Positions that are closer in time share the same error, so they count as one. */
const MIN_CONFIRMATION_INTERVAL_MS = 4000;

const MIN_EXIT_DISTANCE_METERS = 15;
const EXIT_ACCURACY_FACTOR = 3;
/** After this long without a position, the user is assumed to have left unobserved. */
const VISIT_TIMEOUT_MS = 3 * 60 * 60 * 1000;

const visitSchema = z.object({
  zoneId: z.string(),
  isConfirmed: z.boolean(),
  insideCount: z.number(),
  lastSeenAt: z.number(),
});

export const entryStateSchema = z.object({
  /** The zones that the user is in, or may be in. */
  visits: z.array(visitSchema),
  /** The alerts whose cooldown is running. */
  alertLog: z.array(z.object({ zoneId: z.string(), lastAlertAt: z.number() })),
  lastReading: z.object({ measuredAt: z.number(), ageMs: z.number() }).nullable(),
});

type Visit = z.infer<typeof visitSchema>;
export type EntryState = z.infer<typeof entryStateSchema>;

export const INITIAL_ENTRY_STATE: EntryState = { visits: [], alertLog: [], lastReading: null };

/**
 * Android can date a position by satellite time, so a wrong system clock makes every position look old.
 * Two distinct positions with the same age reveal that offset, whereas a cached position keeps ageing.
 */
function isPositionFresh({ measuredAt }: Position, { lastReading }: EntryState, now: number): boolean {
  const ageMs = now - measuredAt;
  return (
    ageMs <= MAX_POSITION_AGE_MS ||
    (lastReading !== null &&
      lastReading.measuredAt !== measuredAt &&
      Math.abs(ageMs - lastReading.ageMs) <= CLOCK_OFFSET_TOLERANCE_MS)
  );
}

/** Returns the visit of `zoneId` after a position inside it. */
function advanceVisit(visit: Visit | undefined, zoneId: string, isCertain: boolean, now: number): Visit {
  if (visit && !isCertain && Math.abs(now - visit.lastSeenAt) < MIN_CONFIRMATION_INTERVAL_MS) {
    return visit;
  }
  const insideCount = (visit?.insideCount ?? 0) + 1;
  const isConfirmed = isCertain || insideCount >= CONFIRMING_POSITION_COUNT;
  return { zoneId, isConfirmed, insideCount, lastSeenAt: now };
}

/** Returns the zones of `index` to alert about for `position`, and the state for the next call. */
export function detectEntries(
  position: Position,
  index: ZoneIndex,
  state: EntryState,
  now: number,
): { alerts: RedZone[]; state: EntryState } {
  const { accuracyMeters, measuredAt } = position;
  const lastReading = { measuredAt, ageMs: now - measuredAt };
  // A clock that moved backwards leaves alerts in the future: their cooldown restarts now.
  const alertLog = state.alertLog
    .map(({ zoneId, lastAlertAt }) => ({ zoneId, lastAlertAt: Math.min(lastAlertAt, now) }))
    .filter(({ lastAlertAt }) => now - lastAlertAt < ALERT_COOLDOWN_MS);
  if (accuracyMeters > MAX_ACCURACY_METERS || !isPositionFresh(position, state, now)) {
    return { alerts: [], state: { visits: state.visits, alertLog, lastReading } };
  }

  const alerts: RedZone[] = [];
  const visits: Visit[] = [];
  // A visit ends when its zone is beyond this distance, so drifting on the boundary does not end it.
  const exitDistanceMeters = Math.max(MIN_EXIT_DISTANCE_METERS, EXIT_ACCURACY_FACTOR * accuracyMeters);
  for (const { zone, distanceMeters } of findZonesWithin(index, position, exitDistanceMeters)) {
    const previousVisit = state.visits.find(
      ({ zoneId, lastSeenAt }) => zoneId === zone.id && Math.abs(now - lastSeenAt) < VISIT_TIMEOUT_MS,
    );
    if (previousVisit?.isConfirmed) {
      visits.push({ ...previousVisit, lastSeenAt: now });
    } else if (distanceMeters < 0) {
      const visit = advanceVisit(previousVisit, zone.id, -distanceMeters >= accuracyMeters, now);
      visits.push(visit);
      if (visit.isConfirmed && !alertLog.some(({ zoneId }) => zoneId === zone.id)) {
        alerts.push(zone);
        alertLog.push({ zoneId: zone.id, lastAlertAt: now });
      }
    }
  }
  return { alerts, state: { visits, alertLog, lastReading } };
}
