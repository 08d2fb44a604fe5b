import { buildPlace } from '../../testing/records';
import { createPlaceSearch } from './placeSearch';

it('returns a cached place with its id, address and position', () => {
  const search = createPlaceSearch([
    buildPlace(),
    buildPlace({ id: 'place-2', name: 'Parc Bertrand', address: '' }),
  ]);

  expect(search('bastions')).toEqual([
    {
      kind: 'place',
      label: 'Parc des Bastions',
      detail: 'Promenade des Bastions 1',
      lat: 46.2002,
      lon: 6.1448,
      placeId: 'place-1',
    },
  ]);
});

it.each([
  ['restaurant carouge', 'Chez Margot'],
  ['parc à chiens', 'Pelouse des Saules'],
])('finds by its category, for "%s", only %s', (query, label) => {
  const search = createPlaceSearch([
    buildPlace({ id: '1', category: 'restaurant', name: 'Chez Margot', address: 'Rue Ancienne 2, Carouge' }),
    buildPlace({ id: '2', category: 'offleash', name: 'Pelouse des Saules', address: 'Carouge' }),
    buildPlace({ id: '3' }),
  ]);

  expect(search(query)).toMatchObject([{ label }]);
});
