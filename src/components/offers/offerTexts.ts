import { countRemainingDays } from '@domain/promotions/currentPromotions';
import type { Period } from '@domain/time/period';

import { formatDayRange, formatTime, isMidnight } from '@/locales/formatPeriods';
import { translate } from '@/locales/translate';

const MAX_COUNTDOWN_DAYS = 3;

/** Returns null unless the offer ends within `MAX_COUNTDOWN_DAYS`. */
export function formatCountdown(period: Period, now: number): string | null {
  const count = countRemainingDays(period, now);
  return count <= MAX_COUNTDOWN_DAYS ? translate('offers.remainingDays', { count }) : null;
}

/** Adds the closing time when the offer ends during its last day. */
export function formatValidity(period: Period): string {
  const days = formatDayRange(period, 'd MMMM yyyy');
  return isMidnight(period.endsAt)
    ? days
    : translate('offers.validUntilTime', { days, time: formatTime(period.endsAt) });
}
