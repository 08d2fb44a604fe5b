import { useMemo } from 'react';

import type { RedZone } from '@domain/zones/redZone';
import { getCityMonthDay, isZoneInSeason } from '@domain/zones/season';
import { createZoneIndex, type ZoneIndex } from '@domain/zones/zoneIndex';

import { redZoneSource } from '@/services/content/contentSource';

import { useNow } from '../app/useNow';
import { type ContentState, useContent } from '../content/useContent';

const SEASON_CHECK_INTERVAL_MS = 60_000;

export type DatedZone = RedZone & { isInSeason: boolean };

interface RedZonesState extends ContentState<DatedZone> {
  /** Indexes the zones that are in season today. */
  inForceIndex: ZoneIndex<DatedZone>;
}

export function useRedZones(): RedZonesState {
  const content = useContent(redZoneSource);
  const monthDay = getCityMonthDay(useNow(SEASON_CHECK_INTERVAL_MS));

  const records = useMemo(
    () => content.records.map((zone) => ({ ...zone, isInSeason: isZoneInSeason(zone, monthDay) })),
    [content.records, monthDay],
  );
  const inForceIndex = useMemo(() => createZoneIndex(records.filter((zone) => zone.isInSeason)), [records]);

  return { ...content, records, inForceIndex };
}
