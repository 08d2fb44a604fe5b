import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import MapView, { Marker, Polygon, UrlTile } from 'react-native-maps';

import { queryClient } from '@/services/queryClient';
import { setPosition } from '@/stores/position';

import { press, renderApp } from '../../../testing/app/renderApp';
import { buildPlace, buildRedZone, ZONE_CENTER } from '../../../testing/records';

const park = buildPlace();
const beach = buildPlace({
  id: 'beach',
  category: 'beach',
  name: 'Grève des Saules',
  lat: 46.207,
  lon: 6.152,
});
const restaurant = buildPlace({
  id: 'restaurant',
  category: 'restaurant',
  name: 'Chez Léon',
  lat: 46.195,
  lon: 6.14,
});
const content = { places: [park, beach, restaurant], redZones: [buildRedZone()] };

let animateToRegion;

beforeEach(() => {
  animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(() => undefined);
});

describe('camera', () => {
  it('centres on the user', async () => {
    await renderApp('/', { content, location: { coordinates: { lat: 46.21, lon: 6.13 } } });

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 46.21, longitude: 6.13 });
  });

  it.each([
    ['the permission is denied', { access: { permission: 'denied' } }],
    ['the user is far away', { coordinates: { lat: 47.37, lon: 8.54 } }],
  ])('stays on the city when %s', async (_case, location) => {
    await renderApp('/', { content, location });

    expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toMatchObject({
      latitude: 46.2022,
      longitude: 6.1457,
    });
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('moves without an animation under reduced motion', async () => {
    await renderApp('/', { content });
    const [, setReducedMotion] = AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([eventName]) => eventName === 'reduceMotionChanged',
    );
    act(() => setReducedMotion(true));

    await press('Me localiser');

    expect(animateToRegion.mock.lastCall[1]).toBe(0);
  });

  it('does not follow the user after the first position', async () => {
    const { location } = await renderApp('/', { content });

    act(() => location.moveTo({ lat: 46.21, lon: 6.13 }));

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('returns to the user with the locate button', async () => {
    const { location } = await renderApp('/', { content });
    act(() => location.moveTo({ lat: 46.21, lon: 6.13 }));

    await press('Me localiser');

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 46.21, longitude: 6.13 });
  });

  it('says when the locate button gets no position', async () => {
    const { location } = await renderApp('/', { content });
    jest.spyOn(location, 'getCurrentPosition').mockRejectedValue(new Error('Position request timed out'));
    act(() => setPosition(null));

    await press('Me localiser');

    expect(screen.getByRole('alert')).toHaveTextContent(/Votre position est introuvable/);
  });

  it('opens the system settings from the locate button once the prompt can no longer be shown', async () => {
    const location = { access: { permission: 'denied', canAskAgain: false } };
    const { openSystemSettings } = await renderApp('/', { content, location });

    await press('Me localiser');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('markers', () => {
  it('opens a place from its pin', async () => {
    await renderApp('/', { content });

    await press('Parc des Bastions');

    expect(screen.getByRole('heading', { name: 'Parc des Bastions' })).toBeOnTheScreen();
  });

  it.each([
    [true, 'Parc des Bastions'],
    [false, undefined],
  ])('with the screen reader enabled: %s, gives a pin the title %s', async (isEnabled, expectedTitle) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);

    await renderApp('/', { content: { places: [park] } });

    expect(screen.UNSAFE_getByType(Marker).props.title).toBe(expectedTitle);
  });

  it('draws a pin that is under the padding of the map', async () => {
    await renderApp('/', { content: { places: [park] } });
    const region = {
      latitude: park.lat + 0.004,
      longitude: park.lon,
      latitudeDelta: 0.006,
      longitudeDelta: 0.01,
    };

    act(() => screen.UNSAFE_getByType(MapView).props.onRegionChangeComplete(region));

    expect(screen.getByLabelText('Parc des Bastions')).toBeOnTheScreen();
  });

  it('adds the pins of a chip that is turned on', async () => {
    await renderApp('/', { content });

    await press('Plages', 'checkbox');

    expect(screen.getByLabelText('Grève des Saules')).toBeOnTheScreen();
  });

  it('removes the pins of a chip that is turned off', async () => {
    await renderApp('/', { content });

    await press('Restos & bars', 'checkbox');

    expect(screen.queryByLabelText('Chez Léon')).toBeNull();
  });

  it('zooms in on a tapped cluster', async () => {
    const neighbour = { ...restaurant, id: 'neighbour', lon: restaurant.lon + 0.002 };
    await renderApp('/', { content: { places: [restaurant, neighbour] } });
    const initialSpan = animateToRegion.mock.lastCall[0].longitudeDelta;

    await press('Groupe de 2 lieux');

    expect(animateToRegion.mock.lastCall[0].longitudeDelta).toBe(initialSpan / 4);
  });

  it('lists the places of a cluster that share one address', async () => {
    await renderApp('/', {
      content: { places: [restaurant, { ...restaurant, id: 'bar', name: 'Le Zinc' }] },
    });

    await press('Groupe de 2 lieux');

    expect(screen.getByRole('button', { name: /Chez Léon/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Le Zinc/ })).toBeOnTheScreen();
  });

  it('lists a park and a venue whose pins coincide', async () => {
    await renderApp('/', { content: { places: [park, { ...restaurant, lat: park.lat, lon: park.lon }] } });

    await press('Chez Léon');

    expect(screen.getByRole('heading', { name: '2 lieux ici' })).toBeOnTheScreen();
  });

  it('says when the filters leave no place', async () => {
    await renderApp('/', { content: { places: [restaurant] } });

    await press('Filtres');
    await press('Gamelle d’eau', 'switch');
    await press('Voir 0 lieu');

    expect(screen.getByText('Aucun lieu ne correspond à vos filtres.')).toBeOnTheScreen();
  });

  it('draws no pin for a place inside a red zone', async () => {
    await renderApp('/', { content: { ...content, places: [{ ...park, ...ZONE_CENTER }] } });

    expect(screen.queryByLabelText('Parc des Bastions')).toBeNull();
  });
});

describe('red zones', () => {
  it('opens the rule of a tapped polygon', async () => {
    await renderApp('/', { content });

    fireEvent(screen.UNSAFE_getByType(Polygon), 'press', {
      nativeEvent: { coordinate: { latitude: 46.1994, longitude: 6.1356 } },
    });

    expect(screen.getByText('Les chiens n’y sont pas admis, même tenus en laisse.')).toBeOnTheScreen();
  });

  it('keeps the tiles first and below the polygons after going offline and toggling the zones', async () => {
    const { setOnline } = await renderApp('/', { content });

    await setOnline(false);
    await setOnline(true);
    await press('Zones rouges', 'checkbox');
    await press('Zones rouges', 'checkbox');

    const [firstChild] = screen.UNSAFE_getByType(MapView).props.children;
    expect(firstChild).toMatchObject({
      type: UrlTile,
      props: { zIndex: -1, tileCachePath: 'file:///cache/tiles/test' },
    });
  });
});

describe('offline', () => {
  it('draws the stored pins after a restart', async () => {
    await renderApp('/', { content });
    screen.unmount();
    queryClient.clear();

    await renderApp('/', { isOnline: false });

    expect(screen.getByLabelText('Parc des Bastions')).toBeOnTheScreen();
  });

  it('says that places are unavailable when none are stored', async () => {
    await renderApp('/', { content, isOnline: false });

    expect(screen.getByRole('button', { name: /Lieux indisponibles/ })).toBeOnTheScreen();
  });

  it('loads the places when the connection returns', async () => {
    const { setOnline } = await renderApp('/', { content, isOnline: false });

    await setOnline(true);

    expect(screen.getByLabelText('Parc des Bastions')).toBeOnTheScreen();
  });
});
