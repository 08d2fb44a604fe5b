import { useMemo } from 'react';

import { type AlternativePlace, findAlternativePlace } from '@domain/alerts/findAlternativePlace';
import { getBounds, getBoundsCenter } from '@domain/geo/coordinates';
import type { RedZone } from '@domain/zones/redZone';
import { createZoneIndex, isPointInZone } from '@domain/zones/zoneIndex';

import { useCityPosition } from '../location/useCityPosition';
import { usePlaces } from '../places/usePlaces';
import { useRedZones } from '../zones/useRedZones';

/** Measures from the user when they are inside `zone`, and from the zone's centre otherwise. */
export function useAlternativePlace(zone: RedZone): AlternativePlace | undefined {
  const position = useCityPosition();
  const { records: places } = usePlaces();
  const { records: zones } = useRedZones();
  const index = useMemo(() => createZoneIndex(zones), [zones]);

  return useMemo(() => {
    const isInside = position !== null && isPointInZone(position, zone);
    return findAlternativePlace(
      isInside ? position : getBoundsCenter(getBounds(zone.polygon)),
      places,
      index,
    );
  }, [position, zone, places, index]);
}
