import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { fromCityTime, toCityTime } from '../../domain/time/cityTime';

/** Returns the instant at which the city's clocks read `hours`, `dayOffset` days after the day of `now`. */
export function getRelativeInstant(now: number, dayOffset: number, hours = 0): number {
  const day = addDays(toCityTime(now), dayOffset);
  return fromCityTime(
    set(day, { hours: Math.floor(hours), minutes: (hours % 1) * 60, seconds: 0, milliseconds: 0 }),
  );
}
