import { act, screen } from '@testing-library/react-native';
import Flatbush from 'flatbush';
import MapView, { Marker } from 'react-native-maps';
import Supercluster from 'supercluster';

import * as placeTags from '@/components/places/placeTags';
import { refreshContent } from '@/services/content/contentQueries';
import { placeSource } from '@/services/content/placeSource';
import { enqueueAction } from '@/stores/syncQueue';

import { setServerContent } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildPlace, buildRedZone } from '../../../testing/records';

// The user starts at 46.2022, 6.1457: 280 m from the restaurant, and over 1 km from the bar.
const restaurant = buildPlace({
  id: 'leon',
  category: 'restaurant',
  name: 'Léon',
  lat: 46.2047,
  lon: 6.1457,
});
const bar = buildPlace({ id: 'zinc', category: 'bar', name: 'Zinc', lat: 46.2148, lon: 6.1457 });
const RATING_COUNTERS = { ratingSum: 4, ratingCount: 1 };

const loadClusterIndex = jest.spyOn(Supercluster.prototype, 'load');
const finishZoneIndex = jest.spyOn(Flatbush.prototype, 'finish');
const renderMarker = jest.spyOn(Marker.prototype, 'render');
// A row calls this once per render.
const getPlaceTags = jest.spyOn(placeTags, 'getPlaceTags');

let device;

function getWork() {
  return {
    clusterIndexCount: loadClusterIndex.mock.calls.length,
    zoneIndexCount: finishZoneIndex.mock.calls.length,
    markerRenderCount: renderMarker.mock.calls.length,
    renderedRowIds: [...new Set(getPlaceTags.mock.calls.map(([place]) => place.id))].sort(),
  };
}

const NO_WORK = { clusterIndexCount: 0, zoneIndexCount: 0, markerRenderCount: 0, renderedRowIds: [] };

beforeEach(async () => {
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(() => undefined);
  device = await renderApp('/', {
    content: { places: [restaurant, bar], redZones: [buildRedZone()] },
    user: TEST_USER,
  });
  await press('Liste');
  jest.clearAllMocks();
});

it('rebuilds the cluster index and renders the markers and rows that a chip brings back', async () => {
  await press('Restos & bars', 'checkbox');
  await press('Restos & bars', 'checkbox');

  expect(getWork()).toMatchObject({ clusterIndexCount: 2, renderedRowIds: ['leon', 'zinc'] });
  expect(renderMarker).toHaveBeenCalled();
});

it('renders only the row whose distance changes when the user moves', async () => {
  act(() => device.location.moveTo({ lat: 46.2025, lon: 6.1457 }));
  await advanceTime();

  expect(getWork()).toEqual({ ...NO_WORK, renderedRowIds: ['leon'] });
});

it('renders only the row of a place that another user rates', async () => {
  setServerContent({ places: [restaurant, { ...bar, ...RATING_COUNTERS }] });
  await act(() => refreshContent(placeSource));
  await advanceTime();

  expect(getWork()).toEqual({ ...NO_WORK, renderedRowIds: ['zinc'] });
});

it('renders only the row of a place that the user rates offline', async () => {
  await device.setOnline(false);
  const fields = { stars: 4, comment: '' };
  const payload = { placeId: 'zinc', placeName: 'Zinc', predictedCounters: RATING_COUNTERS, fields };

  await act(() => enqueueAction({ type: 'saveRating', payload }));
  await advanceTime();

  expect(getWork()).toEqual({ ...NO_WORK, renderedRowIds: ['zinc'] });
});

it('builds no zone index when a place opens', async () => {
  await press(/^Léon/);

  expect(screen.getByRole('heading', { name: 'Léon' })).toBeOnTheScreen();
  expect(finishZoneIndex).not.toHaveBeenCalled();
});
