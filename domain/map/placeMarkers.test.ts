import { generatePlaces } from '../../dev/demoCity/generatePlaces';
import { buildPlace } from '../../testing/records';
import { cityConfig } from '../cityConfig';
import { getDistanceMeters } from '../geo/coordinates';
import { isVenue } from '../places/place';
import { createOutdoorIndex, createVenueIndex, getPlaceMarkers } from './placeMarkers';
import { getViewport } from './viewport';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1366, height: 1024 };
const ZOOMS = [9, 10.4, 12, 13.5, 14, 16, 18];

const cityPlaces = generatePlaces();

function getMarkers(places, zoom, screenSize = PHONE) {
  const outdoorIndex = createOutdoorIndex(places.filter((place) => !isVenue(place)));
  const venueIndex = createVenueIndex(places.filter(isVenue));
  return getPlaceMarkers(
    outdoorIndex,
    venueIndex,
    getViewport({ center: cityConfig.center, zoom }, screenSize),
  );
}

it('accounts for every place when the whole city is visible', () => {
  const markers = getMarkers(cityPlaces, 9);

  expect(markers.reduce((sum, marker) => sum + (marker.count ?? 1), 0)).toBe(cityPlaces.length);
});

it.each(ZOOMS)('returns fewer than 100 markers on a large screen at zoom %d', (zoom) => {
  expect(getMarkers(cityPlaces, zoom, TABLET).length).toBeLessThan(100);
});

it.each(ZOOMS)('gives each marker a unique id at zoom %d', (zoom) => {
  const ids = getMarkers(cityPlaces, zoom).map(({ id }) => id);

  expect(new Set(ids).size).toBe(ids.length);
});

it('moves a venue cluster off the pin of a park', () => {
  const places = ['park', 'bar', 'restaurant'].map((category) => buildPlace({ id: category, category }));

  const [cluster, pin] = getMarkers(places, 14);

  expect(pin).toMatchObject({ type: 'pin', lat: 46.2002, lon: 6.1448 });
  expect(getDistanceMeters(cluster, pin)).toBeCloseTo(277, -1);
});
