import fc from 'fast-check';

import { getDistanceMeters } from '../geo/coordinates';
import { toApproxLocation } from './approxLocation';

const positionArbitrary = fc.record({
  lat: fc.double({ min: 46, max: 46.5, noNaN: true }),
  lon: fc.double({ min: 5.8, max: 6.6, noNaN: true }),
});

it('gives the same result for two positions in one cell', () => {
  expect(toApproxLocation({ lat: 46.2022, lon: 6.1457 })).toEqual(
    toApproxLocation({ lat: 46.2035, lon: 6.1475 }),
  );
});

it('moves a position by at most half the diagonal of a 500 m cell', () => {
  fc.assert(
    fc.property(positionArbitrary, (position) => {
      expect(getDistanceMeters(position, toApproxLocation(position))).toBeLessThan(356);
    }),
  );
});

it('leaves a snapped position unchanged', () => {
  fc.assert(
    fc.property(positionArbitrary, (position) => {
      expect(toApproxLocation(toApproxLocation(position))).toEqual(toApproxLocation(position));
    }),
  );
});

it.each([
  { lat: 90, lon: 0 },
  { lat: 0, lon: -180 },
])('returns null for the unsupported position %o', (position) => {
  expect(toApproxLocation(position)).toBeNull();
});
