import { useMemo } from 'react';

import { MAX_ACCURACY_METERS } from '@domain/alerts/detectEntries';
import { findZonesWithin, type ZoneDistance } from '@domain/alerts/zoneDistance';

import { usePositionStore } from '@/stores/position';

import { useRedZones } from '../zones/useRedZones';

/** Returns the zone in force that the user is deepest in, null outside them all, and undefined when unknown. */
export function useCurrentZone(): ZoneDistance | null | undefined {
  const position = usePositionStore((state) => state.position);
  const { inForceIndex, status } = useRedZones();

  return useMemo(() => {
    if (status !== 'ready' || position === null || position.accuracyMeters > MAX_ACCURACY_METERS) {
      return undefined;
    }
    return findZonesWithin(inForceIndex, position, 0)[0] ?? null;
  }, [inForceIndex, position, status]);
}
