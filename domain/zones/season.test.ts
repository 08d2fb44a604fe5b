import { getCityMonthDay, isZoneInSeason } from './season';

const WINTER = { season: { start: '10-01', end: '03-31' } };
const SPRING = { season: { start: '04-01', end: '07-15' } };

it('keeps a zone without a season in force all year', () => {
  expect(isZoneInSeason({ season: null }, '08-15')).toBe(true);
});

it.each([
  ['09-30', false],
  ['10-01', true],
  ['01-10', true],
  ['03-31', true],
  ['04-01', false],
])('evaluates a season that crosses the new year on %s as %s', (monthDay, expected) => {
  expect(isZoneInSeason(WINTER, monthDay)).toBe(expected);
});

it.each([
  ['03-31', false],
  ['04-01', true],
  ['07-15', true],
  ['07-16', false],
])('evaluates a season within one year on %s as %s', (monthDay, expected) => {
  expect(isZoneInSeason(SPRING, monthDay)).toBe(expected);
});

it('takes the date in the time zone of the city', () => {
  expect(getCityMonthDay(Date.parse('2027-09-30T22:30:00Z'))).toBe('10-01');
});
