import { screen } from '@testing-library/react-native';

import { buildSquareZone, getPoint } from '../../../testing/alerts/geometry';
import { advanceTime, press, renderApp } from '../../../testing/app/renderApp';

function renderSettings(options = {}) {
  return renderApp('/account/alerts', { content: { redZones: [buildSquareZone()] }, ...options });
}

it('has alerts on by default for a guest', async () => {
  await renderSettings();

  expect(screen.getByRole('switch', { name: /Me prévenir/ })).toBeChecked();
});

it('sends no alert once the switch is off', async () => {
  const { location, push } = await renderSettings();

  await press(/Me prévenir/, 'switch');
  location.moveTo(getPoint(0));
  await advanceTime(30_000);

  expect(push.store.getState().delivered).toEqual([]);
});

it('turns alerts off from the account screen', async () => {
  await renderApp('/account', { content: { redZones: [buildSquareZone()] } });

  await press(/Alertes zones rouges/, 'switch');

  expect(screen.getByRole('switch', { name: /Désactivées/ })).not.toBeChecked();
});

it('shows when a pause ends', async () => {
  await renderSettings();

  await press('Pause jusqu’à demain');

  expect(screen.getByText('Aucune alerte jusqu’à minuit.')).toBeOnTheScreen();
});

it('resumes from a pause in one tap', async () => {
  await renderSettings();
  await press('Pause de 2 heures');

  await press('Reprendre les alertes');

  expect(screen.getByText('Quand l’app est ouverte')).toBeOnTheScreen();
});

it('sends a test notification', async () => {
  const { push } = await renderSettings();

  await press('Envoyer une alerte d’essai');

  expect(push.store.getState().delivered).toMatchObject([{ title: 'Alerte d’essai' }]);
});

it('opens the system settings for a permission that can no longer be requested', async () => {
  const { openSystemSettings } = await renderSettings({ push: { permission: 'denied' } });

  await press('Autoriser les notifications');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('asks for notifications in onboarding only after explaining them', async () => {
  const { push } = await renderApp('/', { isNewInstall: true, push: {} });
  await press('Continuer');
  await press('Continuer');
  expect(push.store.getState().registerCallCount).toBe(0);

  await press('Continuer');

  expect(push.store.getState().permission).toBe('granted');
});
