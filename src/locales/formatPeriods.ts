import { getLastInstant, type Period } from '@domain/time/period';

import { formatCityDate } from './formatDates';
import { translate } from './translate';

function isSameDate(left: number, right: number, pattern: string): boolean {
  return formatCityDate(left, pattern) === formatCityDate(right, pattern);
}

export function isSingleDay(period: Period): boolean {
  return isSameDate(period.startsAt, getLastInstant(period), 'yyyy-MM-dd');
}

export function isMidnight(instant: number): boolean {
  return formatCityDate(instant, 'HH:mm') === '00:00';
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "18 h 30", or "18 h" on the hour. */
export function formatTime(instant: number): string {
  return formatCityDate(instant, "H\u00a0'h'\u00a0mm").replace('\u00a000', '');
}

/** Formats the days that `period` covers with a date-fns `pattern`, as in "Du 3 janv. au 28 févr.". */
export function formatDayRange(period: Period, pattern: string): string {
  const firstDay = formatCityDate(period.startsAt, pattern);
  const lastDay = formatCityDate(getLastInstant(period), pattern);
  return isSingleDay(period)
    ? translate('events.dates.singleDay', { day: firstDay })
    : translate('events.dates.dayRange', { firstDay, lastDay });
}
