import { buildPlace, buildRedZone, ZONE_CENTER } from '../../testing/records';
import { createZoneIndex } from '../zones/zoneIndex';
import { findBanningZone, findWalkPlaces } from './walkPlace';

const ORIGIN = { lat: 46.2, lon: 6.15 };

describe('findBanningZone', () => {
  const zoneIndex = createZoneIndex([buildRedZone({ season: { start: '04-01', end: '07-15' } })]);
  const place = buildPlace(ZONE_CENTER);

  it('returns a zone whose season has started in the city, though not yet in UTC', () => {
    expect(findBanningZone(zoneIndex, place, Date.parse('2027-03-31T22:30:00Z')).id).toBe('zone-1');
  });

  it('ignores a zone that is out of season on the date of the walk', () => {
    expect(findBanningZone(zoneIndex, place, Date.parse('2027-03-31T12:00:00Z'))).toBeUndefined();
  });
});

describe('findWalkPlaces', () => {
  const places = [
    buildPlace({ name: 'Plage d’Hermance', category: 'beach', lat: 46.3, lon: 6.24 }),
    buildPlace({ name: 'Parc des Évaux', lat: 46.19, lon: 6.1 }),
    buildPlace({ name: 'Café du Parc', category: 'bar', ...ORIGIN }),
    buildPlace({ name: 'Parc Gourgas', ...ZONE_CENTER }),
  ];

  function findNames(query) {
    return findWalkPlaces(places, createZoneIndex([buildRedZone()]), query, ORIGIN).map(
      ({ place }) => place.name,
    );
  }

  it('lists the parks and beaches outside red zones, nearest first', () => {
    expect(findNames('')).toEqual(['Parc des Évaux', 'Plage d’Hermance']);
  });

  it('matches words in any order, without case or accents', () => {
    expect(findNames('evaux PARC')).toEqual(['Parc des Évaux']);
  });
});
