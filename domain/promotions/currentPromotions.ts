import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { toCityTime } from '../time/cityTime';
import { getLastInstant, getPeriodStatus, type Period } from '../time/period';
import type { Promotion } from './promotion';

/** Returns the promotions for which `startsAt <= now < endsAt`, the first to end first. */
export function listCurrentPromotions(promotions: readonly Promotion[], now: number): Promotion[] {
  return promotions
    .filter((promotion) => promotion.active && getPeriodStatus(promotion, now) === 'current')
    .sort((left, right) => left.endsAt - right.endsAt);
}

/** Counts the city's calendar days on which `period` still applies, including today. */
export function countRemainingDays(period: Period, now: number): number {
  return differenceInCalendarDays(toCityTime(getLastInstant(period)), toCityTime(now)) + 1;
}
