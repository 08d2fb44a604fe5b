/** A half-open interval: it includes `startsAt` and excludes `endsAt`. */
export interface Period {
  startsAt: number;
  endsAt: number;
}

export type PeriodStatus = 'upcoming' | 'current' | 'past';

export function getPeriodStatus({ startsAt, endsAt }: Period, now: number): PeriodStatus {
  if (now < startsAt) {
    return 'upcoming';
  }
  return now < endsAt ? 'current' : 'past';
}

/** Returns the first instant after `now` at which a period changes status, or Infinity. */
export function getNextBoundary(periods: readonly Period[], now: number): number {
  return periods
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .reduce((earliest, boundary) => (boundary > now ? Math.min(earliest, boundary) : earliest), Infinity);
}

/** A period that ends at midnight has the previous day as its last. */
export function getLastInstant({ endsAt }: Period): number {
  return endsAt - 1;
}
