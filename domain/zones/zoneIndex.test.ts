import { buildRedZone, buildSquare, ZONE_CENTER } from '../../testing/records';
import { createZoneIndex } from './zoneIndex';

it('finds the zone that contains a point', () => {
  const zone = buildRedZone();

  expect(createZoneIndex([zone]).findZonesAt(ZONE_CENTER)).toEqual([zone]);
});

it('finds no zone at a point inside an exclusion', () => {
  const zone = buildRedZone({ exclusions: [{ polygon: buildSquare(ZONE_CENTER, 0.0002) }] });

  expect(createZoneIndex([zone]).findZonesAt(ZONE_CENTER)).toEqual([]);
});

it('finds no zone at a point inside the bounding box but outside the polygon', () => {
  const triangle = buildRedZone({ polygon: buildSquare(ZONE_CENTER).slice(0, 3) });

  expect(createZoneIndex([triangle]).findZonesAt({ lat: 46.2002, lon: 6.1348 })).toEqual([]);
});

it('accepts an empty list of zones', () => {
  expect(createZoneIndex([]).findZonesAt(ZONE_CENTER)).toEqual([]);
});
