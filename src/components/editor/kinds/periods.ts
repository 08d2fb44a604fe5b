import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { fromCityTime, toCityTime } from '@domain/time/cityTime';
import { getPeriodStatus, type Period, type PeriodStatus } from '@domain/time/period';

import type { TagProps } from '@/components/ui/Tag';
import { translate } from '@/locales/translate';

const STATUS_TONES = { upcoming: 'blue', current: 'green', past: 'neutral' } as const;

export function getPeriodTags(period: Period, now: number): TagProps[] {
  const status = getPeriodStatus(period, now);
  return [{ label: translate(`editor.periods.${status}`), tone: STATUS_TONES[status] }];
}

export function countPeriods(periods: readonly Period[], status: PeriodStatus, now: number): number {
  return periods.filter((period) => getPeriodStatus(period, now) === status).length;
}

/** Returns the instant at which the city's clocks read `hour`, `dayCount` days after `now`. */
export function getCityInstant(now: number, dayCount: number, hour: number): number {
  const cityTime = startOfDay(addDays(toCityTime(now), dayCount));
  cityTime.setHours(hour);
  return fromCityTime(cityTime);
}
