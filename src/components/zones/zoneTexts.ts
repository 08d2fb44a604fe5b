import type { RedZone } from '@domain/zones/redZone';

import { formatMonthDay } from '@/locales/formatDates';
import { translate } from '@/locales/translate';

export function formatZonePeriod({ season }: RedZone): string {
  return season === null
    ? translate('zones.allYear')
    : translate('zones.season', { start: formatMonthDay(season.start), end: formatMonthDay(season.end) });
}
