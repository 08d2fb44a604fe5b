import { getLastInstant, type Period } from '@domain/time/period';

import { formatCityDate } from './formatDates';
import { translate } from './translate';

/** True when `period` starts and ends in the same year, month or day, which `unitPattern` identifies. */
function isWithinUnit(period: Period, unitPattern: string): boolean {
  return formatCityDate(period.startsAt, unitPattern) === formatCityDate(getLastInstant(period), unitPattern);
}

export function isSingleDay(period: Period): boolean {
  return isWithinUnit(period, 'yyyy-MM-dd');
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

/** Omits the year, then the month, when the last day repeats them. */
function formatFirstDay(period: Period, pattern: string): string {
  const day = formatCityDate(period.startsAt, pattern);
  if (!isWithinUnit(period, 'yyyy')) {
    return day;
  }
  const dayAndMonth = day.replace(/ \d{4}$/, '');
  return isWithinUnit(period, 'yyyy-MM') ? dayAndMonth.replace(/ \S+$/, '') : dayAndMonth;
}

/** Formats the days that `period` covers with a date-fns `pattern`, as in "Du 3 au 31 janvier 2027". */
export function formatDayRange(period: Period, pattern: string): string {
  const lastDay = formatCityDate(getLastInstant(period), pattern);
  return isSingleDay(period)
    ? translate('events.dates.singleDay', { day: lastDay })
    : translate('events.dates.dayRange', { firstDay: formatFirstDay(period, pattern), lastDay });
}
