import ICAL from 'ical.js';

import { buildEvent } from '../../../testing/contentRecords';

jest.mock('expo-crypto', () => ({ randomUUID: () => '00000000-0000-4000-8000-000000000000' }));

// Hermes has no global crypto, so Node's is removed before the module is loaded.
delete globalThis.crypto;
const { createCalendarFile } = jest.requireActual('./calendarFile');

const NOW = Date.parse('2027-01-10T12:00:00Z');

function createContent(overrides) {
  return createCalendarFile(buildEvent(overrides), NOW).content;
}

/** Goes through UTF-8, as a file does, so that a split surrogate pair would be corrupted. */
function parseEvent(content) {
  const calendar = new ICAL.Component(ICAL.parse(Buffer.from(content).toString()));
  return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
}

it('keeps the instants of an event that spans the change to summer time', () => {
  const { startDate, endDate } = parseEvent(
    createContent({
      startsAt: Date.parse('2027-03-27T20:00:00+01:00'),
      endsAt: Date.parse('2027-03-28T10:00:00+02:00'),
    }),
  );

  expect([startDate.toString(), endDate.toString()]).toEqual([
    '2027-03-27T19:00:00Z',
    '2027-03-28T08:00:00Z',
  ]);
});

it('keeps commas, semicolons, backslashes and line breaks', () => {
  const description = 'Eau, laisse ; gamelle \\n\nEND:VEVENT\n🐾';
  const address = 'Parc "Bertrand", entrée nord; Genève';

  expect(parseEvent(createContent({ description, address }))).toMatchObject({
    description,
    location: address,
  });
});

it.each([31, 32, 33, 34])('keeps an emoji that follows %i of 80 accented letters', (letterCount) => {
  const title = `${'é'.repeat(letterCount)}🐕${'è'.repeat(80 - letterCount)}`;

  expect(parseEvent(createContent({ title })).summary).toBe(title);
});

it('folds every line to at most 75 octets', () => {
  const lines = createContent({ title: `${'é'.repeat(80)}🐕`, description: '🐕'.repeat(200) }).split('\r\n');

  expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});

it('ends every line with CRLF', () => {
  expect(createContent({ description: 'Un\ndeux' })).toMatch(/^([^\r\n]+\r\n)+$/);
});

it('identifies the event and its version', () => {
  expect(parseEvent(createContent({ editVersion: 3 }))).toMatchObject({ uid: 'event-1@cabot', sequence: 3 });
});
