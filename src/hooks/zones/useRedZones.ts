import type { RedZone } from '@domain/zones/redZone';
import { getCityMonthDay, isZoneInSeason } from '@domain/zones/season';
import { createZoneIndex, type ZoneIndex } from '@domain/zones/zoneIndex';

import { redZoneSource } from '@/services/content/redZoneSource';

import { usePhoneNow } from '../app/useNow';
import { type ContentState, useContent } from '../content/useContent';

const SEASON_CHECK_INTERVAL_MS = 60_000;

export type DatedZone = RedZone & { isInSeason: boolean };

interface DatedZones {
  records: readonly DatedZone[];
  /** Indexes the zones that are in season today. */
  inForceIndex: ZoneIndex<DatedZone>;
}

/** Shared by all components, whereas `useMemo` would build one index in each. */
const datedZonesCache = new WeakMap<readonly RedZone[], Map<string, DatedZones>>();

function getDatedZones(zones: readonly RedZone[], monthDay: string): DatedZones {
  const byMonthDay = datedZonesCache.get(zones) ?? new Map<string, DatedZones>();
  let datedZones = byMonthDay.get(monthDay);
  if (datedZones === undefined) {
    const records = zones.map((zone) => ({ ...zone, isInSeason: isZoneInSeason(zone, monthDay) }));
    datedZones = { records, inForceIndex: createZoneIndex(records.filter((zone) => zone.isInSeason)) };
    datedZonesCache.set(zones, byMonthDay.set(monthDay, datedZones));
  }
  return datedZones;
}

export function useRedZones(): ContentState<DatedZone> & DatedZones {
  const content = useContent(redZoneSource);
  // The monitor, which must agree with the map, has only the phone's clock in a headless launch.
  const monthDay = getCityMonthDay(usePhoneNow(SEASON_CHECK_INTERVAL_MS));
  return { ...content, ...getDatedZones(content.records, monthDay) };
}
