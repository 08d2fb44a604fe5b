import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';

import { toCityTime } from '@domain/time/cityTime';

/** Formats `instant` in the city's time zone with a date-fns `pattern`. The first of a month reads "1er". */
export function formatCityDate(instant: number, pattern: string): string {
  return format(toCityTime(instant), pattern, { locale: fr }).replace(/(^|\s)1 (?=[a-zéû]{3})/, '$11er ');
}

/** "12 décembre 2026" */
export function formatLongDate(instant: number): string {
  return formatCityDate(instant, 'd MMMM yyyy');
}

/** Formats an MM-DD value as "31 mars". */
export function formatMonthDay(monthDay: string): string {
  // 2024 is a leap year, so every MM-DD value exists in it.
  return formatCityDate(Date.parse(`2024-${monthDay}T12:00:00Z`), 'd MMMM');
}
