import { createPeriodUntilTomorrow, createTwoHourPeriod, isPeriodActive } from './alertSettings';

it.each([
  ['2027-01-10T23:30:00Z', '2027-01-11T23:00:00Z'],
  ['2027-03-28T00:30:00Z', '2027-03-28T22:00:00Z'],
])('ends a pause started at %s at the next midnight in the city', (start, expectedEnd) => {
  expect(createPeriodUntilTomorrow(Date.parse(start)).endsAt).toBe(Date.parse(expectedEnd));
});

it.each([
  ['just before its end', '11:59', true],
  ['at its end', '12:00', false],
  ['after a small clock correction', '09:59', true],
  ['after the clock moved back an hour', '09:00', false],
])('evaluates a two-hour period %s', (_case, time, expected) => {
  const period = createTwoHourPeriod(Date.parse('2027-01-10T10:00Z'));

  expect(isPeriodActive(period, Date.parse(`2027-01-10T${time}Z`))).toBe(expected);
});
