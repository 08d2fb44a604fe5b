import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toCityTime } from '@domain/time/cityTime';

import { formatCityDate } from './formatDates';
import { translate } from './translate';

const MAX_RELATIVE_DAY_COUNT = 30;

/** "aujourd’hui", "hier", "il y a 3 jours", then "mars 2026". */
export function formatRelativeDate(instant: number, now: number): string {
  const dayCount = differenceInCalendarDays(toCityTime(now), toCityTime(instant));
  if (dayCount > MAX_RELATIVE_DAY_COUNT) {
    return formatCityDate(instant, 'MMMM yyyy');
  }
  return dayCount < 1 ? translate('ratings.today') : translate('ratings.daysAgo', { count: dayCount });
}
