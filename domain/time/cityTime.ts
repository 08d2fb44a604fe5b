import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { cityConfig } from '../cityConfig';

/** Returns a Date whose local fields read as the city's clocks do at `instant`, for use with date-fns. */
export function toCityTime(instant: number): Date {
  return toZonedTime(instant, cityConfig.timeZone);
}

/** The inverse of `toCityTime`. Also accepts an ISO string without an offset. */
export function fromCityTime(cityTime: Date | string): number {
  return fromZonedTime(cityTime, cityConfig.timeZone).getTime();
}
