import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../testing/app/renderApp';

function renderNewInstall(promptAnswer = 'always') {
  return renderApp('/', {
    isNewInstall: true,
    location: { access: { permission: 'undetermined' }, promptAnswer },
  });
}

it('announces English without offering it', async () => {
  await renderNewInstall();

  expect(screen.getByRole('radio', { name: /English/ })).toBeDisabled();
});

it('explains the location permission before asking for it', async () => {
  const { location } = await renderNewInstall();

  await press('Continuer');

  expect(screen.getByText('Quand l’app est ouverte')).toBeOnTheScreen();
  expect(location.requestForegroundPermission).not.toHaveBeenCalled();
});

it('offers the background permission once the foreground one is granted', async () => {
  const { location } = await renderNewInstall();
  await press('Continuer');
  await press('Continuer');

  await press('Activer, Toujours (facultatif)');

  expect(location.requestBackgroundPermission).toHaveBeenCalledTimes(1);
});

it('explains what a denied permission changes', async () => {
  await renderNewInstall('denied');
  await press('Continuer');

  await press('Continuer');

  expect(screen.getByText(/la carte s’ouvre sur le centre-ville/)).toBeOnTheScreen();
});
