import { screen } from '@testing-library/react-native';

import { fetchDogs } from '@/services/dogs/dogRecords';
import { queryClient } from '@/services/queryClient';
import { setSessionUser } from '@/stores/session';

import { dropConnection } from '../../../testing/app/connectionFaults';
import { renderApp, TEST_USER } from '../../../testing/app/renderApp';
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

it('removes the stored dogs at sign-out', async () => {
  setSessionUser(null);

  await renderApp('/account', { user: TEST_USER, isOnline: false });

  expect(screen.getByText('Vos chiens n’ont pas pu être chargés.')).toBeOnTheScreen();
});
