import { lightFormat } from 'date-fns/lightFormat';

import { toCityTime } from '../time/cityTime';

/** Formats the local fields of `date` as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getCityIsoDate(instant: number): string {
  return toIsoDate(toCityTime(instant));
}

/** Returns completed years between two YYYY-MM-DD dates. It parses no Date, since a ranking calls it per dog. */
export function getAgeYears(birthDate: string, today: string): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return Math.max(0, isBeforeBirthday ? yearDifference - 1 : yearDifference);
}
