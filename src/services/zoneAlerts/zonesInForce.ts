import type { RedZone } from '@domain/zones/redZone';
import { getCityMonthDay, isZoneInSeason } from '@domain/zones/season';
import { createZoneIndex, type ZoneIndex } from '@domain/zones/zoneIndex';

import { readContentCache } from '../content/contentCache';
import { redZoneSource } from '../content/redZoneSource';

export interface ZonesInForce {
  index: ZoneIndex;
  /** The MM-DD date on which the zones of `index` are in season. */
  monthDay: string;
}

interface ZoneCache {
  setZones(zones: readonly RedZone[]): void;
  /** Until `setZones` is called, as in a headless launch, reads the device's copy of the zones. */
  getZonesInForce(now: number): Promise<ZonesInForce>;
}

export function createZoneCache(): ZoneCache {
  let allZones: readonly RedZone[] | undefined;
  let zonesInForce: ZonesInForce | undefined;

  return {
    setZones(zones) {
      allZones = zones;
      zonesInForce = undefined;
    },

    async getZonesInForce(now) {
      allZones ??= (await readContentCache(redZoneSource)).records;
      const monthDay = getCityMonthDay(now);
      if (zonesInForce?.monthDay !== monthDay) {
        zonesInForce = {
          monthDay,
          index: createZoneIndex(allZones.filter((zone) => isZoneInSeason(zone, monthDay))),
        };
      }
      return zonesInForce;
    },
  };
}
