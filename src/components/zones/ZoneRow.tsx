import { memo, type ReactNode } from 'react';

import { ResultRow } from '@/components/map/ResultRow';
import type { DatedZone } from '@/hooks/zones/useRedZones';
import { translate } from '@/locales/translate';
import { showZone } from '@/stores/map';

import { formatZonePeriod } from './zoneTexts';

export const ZoneRow = memo(function ZoneRow({
  zone,
  distance,
}: {
  zone: DatedZone;
  distance: string;
}): ReactNode {
  return (
    <ResultRow
      icon="ban-outline"
      tone="red"
      title={zone.name}
      distance={distance}
      subtitle={formatZonePeriod(zone)}
      tags={[
        zone.isInSeason
          ? { label: translate('zones.redZone'), tone: 'red' }
          : { label: translate('zones.outOfSeason') },
      ]}
      onPress={() => showZone(zone)}
    />
  );
});
