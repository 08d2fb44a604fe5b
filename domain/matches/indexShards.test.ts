import fc from 'fast-check';

import { getDistanceMeters } from '../geo/coordinates';
import { getCoveringGeohashes, getIndexGeohash } from './indexShards';

const centerArbitrary = fc.record({
  lat: fc.integer({ min: 46_000, max: 46_500 }).map((value) => value / 1000),
  lon: fc.integer({ min: 5800, max: 6600 }).map((value) => value / 1000),
});
const offsetArbitrary = fc.integer({ min: -270, max: 270 }).map((value) => value / 1000);

it('covers every position within the radius', () => {
  fc.assert(
    fc.property(centerArbitrary, offsetArbitrary, offsetArbitrary, (center, latOffset, lonOffset) => {
      const position = { lat: center.lat + latOffset, lon: center.lon + lonOffset };
      const radiusKm = Math.ceil(getDistanceMeters(center, position) / 1000);
      fc.pre(radiusKm <= 20);

      expect(getCoveringGeohashes(center, radiusKm)).toContain(getIndexGeohash(position));
    }),
    { numRuns: 1000 },
  );
});

it('needs at most 12 geohashes for the largest radius', () => {
  fc.assert(
    fc.property(centerArbitrary, (center) => {
      expect(getCoveringGeohashes(center, 20).length).toBeLessThanOrEqual(12);
    }),
  );
});
