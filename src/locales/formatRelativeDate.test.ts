import { formatRelativeDate } from './formatRelativeDate';

const NOW = Date.parse('2027-01-10T12:00:00+01:00');

it.each([
  ['2027-01-10T00:10:00+01:00', 'aujourd’hui'],
  ['2027-01-11T09:00:00+01:00', 'aujourd’hui'],
  ['2027-01-09T23:50:00+01:00', 'hier'],
  ['2027-01-07T18:00:00+01:00', 'il y a 3 jours'],
  ['2026-03-01T12:00:00+01:00', 'mars 2026'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(Date.parse(date), NOW)).toBe(expected);
});
