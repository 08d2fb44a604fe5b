import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { fromCityTime, toCityTime } from '../time/cityTime';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;
const CLOCK_CORRECTION_TOLERANCE_MS = 5 * 60 * 1000;

const periodSchema = z.object({ startsAt: z.number(), endsAt: z.number() });

export const alertSettingsSchema = z.object({
  isEnabled: z.boolean(),
  pause: periodSchema.nullable(),
  /** The period of "Mode balade". */
  walk: periodSchema.nullable(),
});

export type Period = z.infer<typeof periodSchema>;
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = { isEnabled: true, pause: null, walk: null };

export function createTwoHourPeriod(now: number): Period {
  return { startsAt: now, endsAt: now + TWO_HOURS_MS };
}

export function createPeriodUntilTomorrow(now: number): Period {
  return { startsAt: now, endsAt: fromCityTime(startOfDay(addDays(toCityTime(now), 1))) };
}

/** A clock that is set back before `startsAt` ends the period instead of extending it. */
export function isPeriodActive(period: Period | null, now: number): boolean {
  return period !== null && now >= period.startsAt - CLOCK_CORRECTION_TOLERANCE_MS && now < period.endsAt;
}
