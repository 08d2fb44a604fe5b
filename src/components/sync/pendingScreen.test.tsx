import { act, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';

import { sendReport } from '@/services/backend/reports';

import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { enqueueReport, setUser } from '../../../testing/app/syncQueue';

jest.mock('@/services/backend/reports');

beforeEach(async () => {
  sendReport.mockRejectedValue(new FirebaseError('unavailable', ''));
  await renderApp('/account/pending', { user: TEST_USER });
  await act(() => enqueueReport('Bastions'));
  await advanceTime(7000);
});

it('marks an item that keeps failing', () => {
  expect(screen.getByText('L’envoi n’aboutit pas')).toBeOnTheScreen();
});

it('sends a failing item on a retry', async () => {
  sendReport.mockResolvedValue(undefined);

  await press('Réessayer');

  expect(screen.getByRole('heading', { name: 'Tout est à jour' })).toBeOnTheScreen();
});

it('discards an item after a confirmation', async () => {
  await press(/^Abandonner.: Signalement «.Bastions.»$/);
  await press('Abandonner l’envoi');

  expect(screen.getByRole('heading', { name: 'Tout est à jour' })).toBeOnTheScreen();
});

it('shows no item of another user', async () => {
  await act(() => setUser('alex'));

  expect(screen.getByRole('heading', { name: 'Tout est à jour' })).toBeOnTheScreen();
});
