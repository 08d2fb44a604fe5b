import { screen } from '@testing-library/react-native';

import { fetchDogs, updateDog } from '@/services/dogs/dogRecords';
import { queryClient } from '@/services/queryClient';
import { setSessionUser } from '@/stores/session';

import { dropConnection } from '../../../testing/app/connectionFaults';
import { advanceTime, press, renderApp, TEST_USER, typeText } from '../../../testing/app/renderApp';
import { buildDog } from '../../../testing/dogRecords';

jest.mock('@/services/dogs/dogRecords');

beforeEach(async () => {
  fetchDogs.mockResolvedValue([buildDog()]);
  await renderApp('/account', { user: TEST_USER });
  screen.unmount();
  queryClient.clear();
  fetchDogs.mockImplementation(dropConnection);
});

it('shows the stored dogs on an offline launch', async () => {
  await renderApp('/account', { user: TEST_USER, isOnline: false });

  expect(screen.getByRole('button', { name: 'Profil de Nala' })).toBeOnTheScreen();
});

it('replaces the stored dogs with those of the server', async () => {
  fetchDogs.mockResolvedValue([buildDog({ name: 'Luna' })]);

  await renderApp('/account', { user: TEST_USER });

  expect(screen.getByRole('button', { name: 'Profil de Luna' })).toBeOnTheScreen();
});

it('replaces the stored dog in an untouched editor with that of the server', async () => {
  let resolveFetch;
  fetchDogs.mockReturnValue(new Promise((resolve) => (resolveFetch = resolve)));
  await renderApp('/dogs/camille_0', { user: TEST_USER });

  resolveFetch([buildDog({ name: 'Luna' })]);
  await advanceTime();

  expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Luna');
});

it('keeps what was typed when the server’s dog arrives', async () => {
  let resolveFetch;
  fetchDogs.mockReturnValue(new Promise((resolve) => (resolveFetch = resolve)));
  await renderApp('/dogs/camille_0', { user: TEST_USER });
  await typeText('Nom', 'Moka');

  resolveFetch([buildDog({ name: 'Luna' })]);
  await advanceTime();

  expect(screen.getByLabelText('Nom')).toHaveDisplayValue('Moka');
});

it('stores a saved edit even if the following refresh fails', async () => {
  updateDog.mockResolvedValue(undefined);
  await renderApp('/dogs/camille_0', { user: TEST_USER });
  await typeText('Nom', 'Luna');
  await press('Enregistrer');
  screen.unmount();
  queryClient.clear();

  await renderApp('/account', { user: TEST_USER, isOnline: false });

  expect(screen.getByRole('button', { name: 'Profil de Luna' })).toBeOnTheScreen();
});

it('removes the stored dogs at sign-out', async () => {
  setSessionUser(null);

  await renderApp('/account', { user: TEST_USER, isOnline: false });

  expect(screen.getByText('Vos chiens n’ont pas pu être chargés.')).toBeOnTheScreen();
});
