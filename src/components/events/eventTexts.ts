import type { Period } from '@domain/time/period';

import { formatCityDate } from '@/locales/formatDates';
import { capitalizeText, formatDayRange, formatTime, isMidnight, isSingleDay } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';

function isAllDay({ startsAt, endsAt }: Period): boolean {
  return isMidnight(startsAt) && isMidnight(endsAt);
}

/** "Samedi 16 janvier, 10 h" with the date-fns `dayPattern`, or the range of days of a longer event. */
export function formatEventStart(period: Period, dayPattern: string): string {
  if (!isSingleDay(period)) {
    return formatDayRange(period, 'd MMM');
  }
  const day = capitalizeText(formatCityDate(period.startsAt, dayPattern));
  return isAllDay(period) ? day : `${day}, ${formatTime(period.startsAt)}`;
}

export function formatEventDays(period: Period): string {
  return isSingleDay(period)
    ? capitalizeText(formatCityDate(period.startsAt, 'EEEE d MMMM yyyy'))
    : formatDayRange(period, 'EEEE d MMMM yyyy');
}

export function formatEventHours(period: Period): string {
  if (isAllDay(period)) {
    return translate('events.dates.allDay');
  }
  return translate(isSingleDay(period) ? 'events.dates.hours' : 'events.dates.multiDayHours', {
    start: formatTime(period.startsAt),
    end: isMidnight(period.endsAt) ? translate('events.dates.midnight') : formatTime(period.endsAt),
  });
}

/** Returns the last part of `address` without its postcode: "Carouge" for "Place du Marché, 1227 Carouge". */
export function getLocality(address: string): string {
  return address.replace(/^.*,\s*(\d{4,5}\s+)?(?=\D{3,}$)/, '');
}
