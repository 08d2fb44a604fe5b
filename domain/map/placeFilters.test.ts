import { buildPlace } from '../../testing/records';
import { filterPlaces, MAP_LAYERS, NO_FILTERS } from './placeFilters';

const places = [
  buildPlace({ id: 'park' }),
  buildPlace({ id: 'enclosure', category: 'offleash', isFenced: true }),
  buildPlace({ id: 'beach', category: 'beach' }),
  buildPlace({ id: 'unknown', category: 'restaurant' }),
  buildPlace({
    id: 'inside',
    category: 'bar',
    policy: { inside: true, terraceOnly: false, waterBowl: false, maxSize: 's' },
  }),
  buildPlace({
    id: 'terrace',
    category: 'bar',
    policy: { inside: false, terraceOnly: true, waterBowl: true, maxSize: null },
  }),
];

function listIds(layers, filters = {}) {
  return filterPlaces(places, layers, { ...NO_FILTERS, ...filters }).map(({ id }) => id);
}

it('puts off-leash areas in the parks layer', () => {
  expect(listIds(['parks'])).toEqual(['park', 'enclosure']);
});

it.each([
  [{}, ['unknown', 'inside', 'terrace']],
  [{ requiresInside: true }, ['inside']],
  [{ requiresWaterBowl: true }, ['terrace']],
  [{ dogSize: 's' }, ['inside', 'terrace']],
  [{ dogSize: 'm' }, ['terrace']],
])('narrows venues by %j', (filters, expectedIds) => {
  expect(listIds(['venues'], filters)).toEqual(expectedIds);
});

it('narrows only parks by the fence filter', () => {
  expect(listIds(MAP_LAYERS, { requiresFence: true })).toEqual([
    'enclosure',
    'beach',
    'unknown',
    'inside',
    'terrace',
  ]);
});
