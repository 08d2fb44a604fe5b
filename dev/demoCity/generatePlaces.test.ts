import { getDistanceMeters } from '../../domain/geo/coordinates';
import { isVenue, placeSchema } from '../../domain/places/place';
import { createZoneIndex } from '../../domain/zones/zoneIndex';
import { getFeaturePath, getFeatures } from './basemap';
import { generatePlaces } from './generatePlaces';
import { generateRedZones } from './generateRedZones';
import { isInWater, samplePath } from './geometry';

const places = generatePlaces();
const venues = places.filter(isVenue);

function filterByCategory(...categories) {
  return places.filter(({ category }) => categories.includes(category));
}

function findPlace(id) {
  return places.find((place) => place.id === id);
}

function isNearPath(position, path, distanceMeters) {
  return samplePath(path, 10).some((sample) => getDistanceMeters(position, sample.position) < distanceMeters);
}

it('returns 1,200 places by default', () => {
  expect(places).toHaveLength(1200);
});

it('includes more than 100 parks and off-leash areas', () => {
  expect(filterByCategory('park', 'offleash').length).toBeGreaterThan(100);
});

it('includes 12 swimming spots', () => {
  expect(filterByCategory('beach')).toHaveLength(12);
});

it('includes more than 1,000 venues with a policy', () => {
  expect(venues.filter(({ policy }) => policy !== null).length).toBeGreaterThan(1000);
});

it('includes a few dozen venues without a policy', () => {
  expect(venues.filter(({ policy }) => policy === null).length).toBeGreaterThanOrEqual(24);
});

it('never marks a venue without a policy as verified', () => {
  expect(venues.filter(({ policy, verifiedAt }) => policy === null && verifiedAt !== null)).toEqual([]);
});

it('returns records that satisfy the place schema', () => {
  expect(places.map((place) => placeSchema.parse(place))).toEqual(places);
});

it('returns the same places for the same seed', () => {
  expect(generatePlaces({ seed: 5 })).toEqual(generatePlaces({ seed: 5 }));
});

it('returns other venues for another seed', () => {
  expect(generatePlaces({ seed: 5 }).at(-1).name).not.toBe(places.at(-1).name);
});

it('keeps ids unique with 12,000 venues', () => {
  const ids = generatePlaces({ venueCount: 12_000 })
    .filter(isVenue)
    .map(({ id }) => id);

  expect(new Set(ids).size).toBe(12_000);
});

it('rejects a venue count above the maximum', () => {
  expect(() => generatePlaces({ venueCount: 50_000 })).toThrow(
    'venueCount must be an integer between 0 and 20000, received 50000',
  );
});

it('gives every place a distinct name', () => {
  expect(new Set(places.map(({ name }) => name)).size).toBe(1200);
});

it('uses no digit in a name', () => {
  expect(places.filter(({ name }) => /\d/.test(name))).toEqual([]);
});

it('uses typographic apostrophes and no-break spaces', () => {
  const texts = places.flatMap(({ name, address, description, openingNotes }) => [
    name,
    address,
    description,
    openingNotes,
  ]);

  expect(texts.filter((text) => /'| [:?!%]|\d h\b/.test(text))).toEqual([]);
});

it('puts no place in the water', () => {
  expect(places.filter(isInWater)).toEqual([]);
});

it('puts no place in a red zone', () => {
  const zoneIndex = createZoneIndex(generateRedZones());

  expect(places.filter((place) => zoneIndex.findZonesAt(place).length > 0)).toEqual([]);
});

it('puts every venue within 25 m of the street in its address', () => {
  const misplacedVenues = venues.filter(
    (venue) => !isNearPath(venue, getFeaturePath(venue.address.replace(/ \d+$/, '')), 25),
  );

  expect(misplacedVenues).toEqual([]);
});

it('puts every swimming spot within 25 m of the shore', () => {
  const [shoreline] = getFeatures('water')[0].paths;

  expect(filterByCategory('beach').filter((spot) => !isNearPath(spot, shoreline, 25))).toEqual([]);
});

it('puts several venues at the same coordinates for five addresses', () => {
  const venueCounts = new Map();
  for (const { address, lat, lon } of venues) {
    const key = `${address} ${lat} ${lon}`;
    venueCounts.set(key, (venueCounts.get(key) ?? 0) + 1);
  }

  expect([...venueCounts.values()].filter((count) => count > 1)).toEqual([3, 3, 2, 2, 2]);
});

it('keeps the real rule of a leash-only park', () => {
  expect(findPlace('parc-des-bastions')).toMatchObject({ category: 'park', address: 'Vieille-Ville' });
});

it('leaves a real swimming spot unverified', () => {
  expect(findPlace('acces-a-l-eau-du-saugy').verifiedAt).toBeNull();
});
