import { formatDistance, formatTrip } from './formatNumbers';

it.each([
  [3, '10\u00a0m'],
  [284, '280\u00a0m'],
  [996, '1,0\u00a0km'],
  [1440, '1,4\u00a0km'],
  [12_600, '13\u00a0km'],
])('formats %d meters as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});

it('adds the walking time to a short trip', () => {
  expect(formatTrip(350)).toBe('350\u00a0m · 5 min à pied');
});

it('omits the walking time of a long trip', () => {
  expect(formatTrip(8000)).toBe('8,0\u00a0km');
});
