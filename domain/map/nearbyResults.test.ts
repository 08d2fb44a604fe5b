import { buildPlace, buildRedZone, buildSquare, ZONE_CENTER } from '../../testing/records';
import { sortByDistance } from './nearbyResults';

const zones = [4, 3, 2, 1].map((step) =>
  buildRedZone({
    id: `zone-${step}`,
    polygon: buildSquare({ ...ZONE_CENTER, lat: ZONE_CENTER.lat + step / 100 }),
  }),
);

function listIds(places) {
  return sortByDistance(places, zones, ZONE_CENTER).map(({ record }) => record.id);
}

it('lists every zone when there is no place', () => {
  expect(listIds([])).toEqual(['zone-1', 'zone-2', 'zone-3', 'zone-4']);
});

it('lists only the three nearest zones among places', () => {
  expect(listIds([buildPlace()])).toEqual(['place-1', 'zone-1', 'zone-2', 'zone-3']);
});
