import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../../../testing/app/renderApp';

it('goes back to the map from a screen that a link opened', async () => {
  await renderApp('/legal/terms');

  await press('Retour');

  expect(screen).toHavePathname('/');
});

it('goes back to the onboarding on a new installation', async () => {
  await renderApp('/legal/terms', { isNewInstall: true });

  await press('Retour');

  expect(screen).toHavePathname('/onboarding');
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp('/unknown/path');

  expect(screen.getByRole('heading', { name: 'Fausse piste' })).toBeOnTheScreen();
});

it.each(['Retour', 'Revenir à la carte'])(
  'leaves the not-found screen for the map with "%s"',
  async (label) => {
    await renderApp('/unknown/path');

    await press(label);

    expect(screen).toHavePathname('/');
  },
);
