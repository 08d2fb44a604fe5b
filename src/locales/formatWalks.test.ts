import { formatWalkStart } from './formatWalks';

const NOW = Date.parse('2027-03-27T22:30:00Z');

it.each([
  ['2027-03-27T22:45:00Z', 'Aujourd’hui à 23\u00a0h\u00a045'],
  ['2027-03-27T23:05:00Z', 'Demain à 0\u00a0h\u00a005'],
  ['2027-03-28T08:00:00Z', 'Demain à 10\u00a0h'],
  ['2027-04-01T16:30:00Z', 'Jeudi 1er avril à 18\u00a0h\u00a030'],
])('formats %s on the clocks of the city as "%s"', (isoTime, expectedText) => {
  expect(formatWalkStart(Date.parse(isoTime), NOW)).toBe(expectedText);
});
