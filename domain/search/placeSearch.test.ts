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
