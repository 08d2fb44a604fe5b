import './installCrypto';

import { ICalCalendar } from 'ical-generator';

import type { CityEvent } from '@domain/events/event';

import { translate } from '@/locales/translate';

import type { SharedFile } from '../device/shareFile';

/** Writes the instants in UTC. A stable UID and the edit version let a calendar update an earlier import. */
export function createCalendarFile(event: CityEvent, now: number): SharedFile {
  const calendar = new ICalCalendar({ prodId: { company: 'Cabot', product: 'Agenda', language: 'FR' } });
  calendar.createEvent({
    id: `${event.id}@cabot`,
    sequence: event.editVersion,
    stamp: new Date(now),
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    description: event.description || null,
    location: { title: event.address, geo: { lat: event.lat, lon: event.lon } },
  });
  return {
    fileName: translate('events.calendarFileName'),
    mimeType: 'text/calendar',
    // RFC 5545 ends every line with CRLF, and ical-generator omits the last one.
    content: `${calendar.toString()}\r\n`,
  };
}
