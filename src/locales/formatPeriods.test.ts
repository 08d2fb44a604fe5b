import { formatDayRange, formatTime } from './formatPeriods';

it.each([
  ['2027-01-03', '2027-01-04', 'Le 3 janvier 2027'],
  ['2027-01-01', '2027-02-01', 'Du 1er au 31 janvier 2027'],
  ['2027-01-03', '2027-02-02', 'Du 3 janvier au 1er février 2027'],
  ['2026-01-03', '2027-01-04', 'Du 3 janvier 2026 au 3 janvier 2027'],
])('formats the days from midnight on %s to midnight on %s', (startDate, endDate, expected) => {
  const period = {
    startsAt: Date.parse(`${startDate}T00:00+01:00`),
    endsAt: Date.parse(`${endDate}T00:00+01:00`),
  };

  expect(formatDayRange(period, 'd MMMM yyyy')).toBe(expected);
});

it.each([
  ['2027-01-10T17:30Z', '18\u00a0h\u00a030'],
  ['2027-07-10T08:00Z', '10\u00a0h'],
  ['2027-01-09T23:05Z', '0\u00a0h\u00a005'],
])('formats the time of %s in the city', (instant, expected) => {
  expect(formatTime(Date.parse(instant))).toBe(expected);
});
