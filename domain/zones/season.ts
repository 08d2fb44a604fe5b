import { lightFormat } from 'date-fns/lightFormat';

import { toCityTime } from '../time/cityTime';
import type { RedZone } from './redZone';

/** Returns the MM-DD date of `instant` in the city's time zone. */
export function getCityMonthDay(instant: number): string {
  return lightFormat(toCityTime(instant), 'MM-dd');
}

export function isZoneInSeason({ season }: Pick<RedZone, 'season'>, monthDay: string): boolean {
  if (season === null) {
    return true;
  }
  const crossesNewYear = season.start > season.end;
  return crossesNewYear
    ? monthDay >= season.start || monthDay <= season.end
    : monthDay >= season.start && monthDay <= season.end;
}
