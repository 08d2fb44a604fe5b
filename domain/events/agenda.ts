import { getPeriodStatus, type PeriodStatus } from '../time/period';
import type { CityEvent } from './event';

export type EventStatus = PeriodStatus | 'cancelled';

export function getEventStatus(event: CityEvent, now: number): EventStatus {
  return event.active ? getPeriodStatus(event, now) : 'cancelled';
}

/** True for an event that is neither over nor cancelled. */
export function isAttendable(status: EventStatus): boolean {
  return status === 'upcoming' || status === 'current';
}

function compareByStart(left: CityEvent, right: CityEvent): number {
  return left.startsAt - right.startsAt || left.endsAt - right.endsAt;
}

/** Returns the published events that have not ended, by start. */
export function listUpcomingEvents(events: readonly CityEvent[], now: number): CityEvent[] {
  return events.filter((event) => isAttendable(getEventStatus(event, now))).sort(compareByStart);
}

/** Puts the events that have not ended first, by start, then the past ones from the most recent. */
export function sortSavedEvents(events: readonly CityEvent[], now: number): CityEvent[] {
  const sortedEvents = [...events].sort(compareByStart);
  return [
    ...sortedEvents.filter(({ endsAt }) => now < endsAt),
    ...sortedEvents.filter(({ endsAt }) => now >= endsAt).reverse(),
  ];
}

/** Keeps one copy of each event: the one that the server updated last. */
export function keepNewestCopies(copies: readonly CityEvent[]): CityEvent[] {
  const eventsById = new Map<string, CityEvent>();
  for (const copy of copies) {
    if (copy.updatedAt > (eventsById.get(copy.id)?.updatedAt ?? -1)) {
      eventsById.set(copy.id, copy);
    }
  }
  return [...eventsById.values()];
}
