import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toCityTime } from '@domain/time/cityTime';

import { formatCityDate } from './formatDates';
import { capitalizeText, formatTime } from './formatPeriods';
import { translate } from './translate';

/** "Samedi 16 janvier à 10 h", which stays true in a message that is read later. */
export function formatAbsoluteWalkStart(startsAt: number): string {
  const day = capitalizeText(formatCityDate(startsAt, 'EEEE d MMMM'));
  return translate('walks.start', { day, time: formatTime(startsAt) });
}

/** "Aujourd’hui à 18 h 30", "Demain à 9 h", or the absolute form for another day. */
export function formatWalkStart(startsAt: number, now: number): string {
  const dayCount = differenceInCalendarDays(toCityTime(startsAt), toCityTime(now));
  if (dayCount !== 0 && dayCount !== 1) {
    return formatAbsoluteWalkStart(startsAt);
  }
  const day = translate(dayCount === 0 ? 'walks.today' : 'walks.tomorrow');
  return translate('walks.start', { day, time: formatTime(startsAt) });
}
