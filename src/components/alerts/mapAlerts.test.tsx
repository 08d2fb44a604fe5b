import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { useMapStore } from '@/stores/map';

import { buildSquareZone, getPoint } from '../../../testing/alerts/geometry';
import { advanceTime, press, renderApp, TEST_USER, typeText } from '../../../testing/app/renderApp';
import { buildPlace } from '../../../testing/records';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const ALTERNATIVE = buildPlace({
  name: 'Plaine de Plainpalais',
  category: 'offleash',
  verifiedAt: 1,
  lat: 46.1994,
  lon: 6.14,
});
const content = { redZones: [buildSquareZone()], places: [ALTERNATIVE] };
const INSIDE = { coordinates: getPoint(70) };

const getTitles = (push) => push.store.getState().delivered.map(({ title }) => title);

async function moveTo(location, eastMeters) {
  act(() => location.moveTo(getPoint(eastMeters)));
  await advanceTime();
}

describe('entering a zone', () => {
  it('alerts with the first position inside while the map is open', async () => {
    const { location, push } = await renderApp('/', { content });

    await moveTo(location, 70);

    expect(getTitles(push)).toEqual(['Zone rouge\u00a0: Parc Gourgas']);
  });

  it('alerts within 30 s on another screen', async () => {
    const { location, push } = await renderApp('/account/alerts', { content });
    await moveTo(location, 70);
    expect(getTitles(push)).toEqual([]);

    await advanceTime(30_000);

    expect(getTitles(push)).toHaveLength(1);
  });

  it('shows the banner with the distance to the boundary', async () => {
    await renderApp('/', { content, location: INSIDE });

    expect(screen.getByRole('button', { name: /Vous êtes en zone rouge/ })).toHaveTextContent(
      /Parc Gourgas · limite à 30 m/,
    );
  });
});

describe('the zone sheet', () => {
  it.each(['/info', '/account/alerts'])('opens on a tap on the alert over %s', async (url) => {
    const { push } = await renderApp('/', { content, location: INSIDE });
    act(() => router.navigate(url));
    await advanceTime();

    act(() => push.tapNotification(push.store.getState().delivered[0]));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Parc Gourgas' })).toBeOnTheScreen();
  });

  it('opens when a tap on the alert launches the app', async () => {
    await renderApp('/', { content, push: { permission: 'granted', launchUrl: '/zones/zone-1' } });

    expect(screen.getByRole('heading', { name: 'Parc Gourgas' })).toBeOnTheScreen();
  });

  it('is replaced by an explanation when the zone no longer exists', async () => {
    await renderApp('/zones/removed', { content });

    expect(screen.getByText('Zone introuvable')).toBeOnTheScreen();
  });

  it('navigates to the nearest verified place', async () => {
    await renderApp('/zones/zone-1', { content });

    await press('Y aller');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('=46.1994,6.14'));
  });

  it('opens the report form for a guest', async () => {
    await renderApp('/zones/zone-1', { content });

    await press('Signaler');

    expect(screen.getAllByRole('radio')[0]).toBeOnTheScreen();
  });

  it('marks an offline report as pending', async () => {
    const { setOnline } = await renderApp('/zones/zone-1', { content, user: TEST_USER });
    await setOnline(false);
    await press('Signaler');
    fireEvent.press(screen.getAllByRole('radio')[0]);

    await press('Envoyer');

    expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
  });

  it('centres the map on the zone when it closes', async () => {
    await renderApp('/zones/zone-1', { content });

    await press('Fermer');

    expect(useMapStore.getState().requestedCamera.center.lat).toBeCloseTo(getPoint(0).lat, 5);
  });

  it('replaces the layer chips, which would cover the polygon', async () => {
    await renderApp('/zones/zone-1', { content });

    expect(screen.queryByRole('checkbox', { name: 'Zones rouges', includeHiddenElements: true })).toBeNull();
  });

  it('opens after a confirmation when the alert is tapped over an unsaved form', async () => {
    const { push } = await renderApp('/', { content, location: INSIDE });
    act(() => router.push('/sign-up'));
    await advanceTime();
    await typeText('Adresse e-mail', 'camille@example.org');

    act(() => push.tapNotification(push.store.getState().delivered[0]));
    await advanceTime();
    await press('Abandonner');

    expect(screen.getByRole('heading', { name: 'Parc Gourgas' })).toBeOnTheScreen();
  });
});

describe('the "alerts off" banner', () => {
  it.each([
    [{ location: { access: { permission: 'denied' } } }, /n’a pas accès à votre position/],
    [{ location: { access: { isPrecise: false } } }, /votre position exacte/],
    [{ location: { access: { areServicesEnabled: false } } }, /localisation du téléphone est éteinte/],
    [{ push: { permission: 'denied' } }, /envoyer de notification/],
  ])('gives the reason for %j', async (device, reason) => {
    await renderApp('/', { content, ...device });

    expect(screen.getByRole('button', { name: /Alertes désactivées/ })).toHaveTextContent(reason);
  });

  it('asks for the missing permission in one tap', async () => {
    await renderApp('/', { content, push: { permission: 'undetermined' } });

    await press(/Alertes désactivées/);

    expect(screen.queryByText('Alertes désactivées')).toBeNull();
  });

  it('appears when location services are turned off while the app stays in the foreground', async () => {
    const { location } = await renderApp('/', { content });

    location.setAccess({ areServicesEnabled: false });
    await advanceTime(15_000);
    await advanceTime();

    expect(screen.getByText('Alertes désactivées')).toBeOnTheScreen();
  });

  it('disappears on return from the system settings', async () => {
    const { location } = await renderApp('/', { content, location: { access: { isPrecise: false } } });

    act(() => focusManager.setFocused(false));
    location.setAccess({ isPrecise: true });
    act(() => focusManager.setFocused(true));
    await advanceTime();

    expect(screen.queryByText('Alertes désactivées')).toBeNull();
  });
});

describe('the shield', () => {
  it('says that no zone is known outside every polygon', async () => {
    await renderApp('/', { content });

    await press(/^Alertes.: Quand l’app est ouverte/);

    expect(screen.getByText(/Aucune zone rouge connue ici/)).toBeOnTheScreen();
  });

  it('says that nothing is monitored before the zones are downloaded', async () => {
    await renderApp('/', { isOnline: false });

    expect(screen.getByRole('button', { name: /Zones à télécharger/ })).toBeOnTheScreen();
  });

  it('states the limit of the platform once background monitoring is allowed', async () => {
    await renderApp('/', { content });
    await press(/^Alertes.:/);

    await press(/Toujours/);

    expect(
      screen.getByText(Platform.select({ android: /Sur Android/, ios: /forcez Cabot/ })),
    ).toBeOnTheScreen();
  });

  it('shows a walk that one tap started', async () => {
    await renderApp('/', { content });

    await press('Mode balade');

    expect(screen.getByRole('button', { name: /Mode balade en cours/ })).toBeOnTheScreen();
  });

  it('reports a walk that the system refuses', async () => {
    const { location } = await renderApp('/', { content });
    location.background.startWalkUpdates.mockRejectedValue(new Error('Refused'));

    await press('Mode balade');

    expect(screen.getByText(/Le mode balade n’a pas démarré/)).toBeOnTheScreen();
  });
});
