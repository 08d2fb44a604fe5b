import { countRemainingDays } from '@domain/promotions/currentPromotions';
import { getLastInstant, type Period } from '@domain/time/period';

import { formatCityDate } from '@/locales/formatDates';
import { formatDayRange, formatTime, isMidnight } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';

const MAX_COUNTDOWN_DAYS = 3;

/** Returns null unless the offer ends within `MAX_COUNTDOWN_DAYS`. */
export function formatRemainingDays(period: Period, now: number): string | null {
  const count = countRemainingDays(period, now);
  return count <= MAX_COUNTDOWN_DAYS ? translate('offers.remainingDays', { count }) : null;
}

/** Omits the year when `period` ends in the year of `now`. */
export function formatShortValidity(period: Period, now: number): string {
  const isEndingThisYear = formatCityDate(getLastInstant(period), 'yyyy') === formatCityDate(now, 'yyyy');
  return formatDayRange(period, isEndingThisYear ? 'd MMM' : 'd MMM yyyy');
}

/** Adds the closing time when the offer ends during its last day. */
export function formatValidity(period: Period): string {
  const days = formatDayRange(period, 'd MMMM yyyy');
  return isMidnight(period.endsAt)
    ? days
    : translate('offers.validUntilTime', { days, time: formatTime(period.endsAt) });
}
