import { act, fireEvent, screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';

import { deleteRating, fetchOwnRatings } from '@/services/backend/ratings';
import { withTimeout } from '@/services/withTimeout';
import { useSyncQueueStore } from '@/stores/syncQueue';

import { setServerContent } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { OWN_RATING, RATED_VENUE, UNRATED_VENUE } from '../../../testing/ratingRecords';

jest.mock('@/services/backend/ratings');

const TIMEOUT_MS = 1000;
const RETRY_DELAY_MS = 2000;

function hangUntilTimeout() {
  return withTimeout(new Promise(() => undefined), TIMEOUT_MS);
}

function dropConnection() {
  return Promise.reject(new FunctionsError('internal'));
}

async function deleteOnServer() {
  setServerContent({ places: [UNRATED_VENUE] });
  fetchOwnRatings.mockResolvedValue([]);
}

async function loseResponse() {
  await deleteOnServer();
  await dropConnection();
}

beforeEach(async () => {
  deleteRating.mockReset().mockImplementation(deleteOnServer);
  fetchOwnRatings.mockResolvedValue([OWN_RATING]);
  await renderApp('/places/place-1', { user: TEST_USER, content: { places: [RATED_VENUE] } });
  await press('Modifier');
  await press('Supprimer mon avis');
});

it('queues one deletion for a double tap', async () => {
  deleteRating.mockImplementation(hangUntilTimeout);
  const button = screen.getByRole('button', { name: 'Supprimer' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(useSyncQueueStore.getState().items).toHaveLength(1);
});

it('shows the deletion as pending while the connection drops', async () => {
  deleteRating.mockImplementation(dropConnection);

  await press('Supprimer');

  expect(screen.getByText('Suppression de votre avis')).toBeOnTheScreen();
  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
});

it.each([
  ['a dropped connection', dropConnection],
  ['a timeout', hangUntilTimeout],
  ['a lost response', loseResponse],
])('completes the deletion with one retry after %s', async (_fault, failRequest) => {
  deleteRating.mockImplementationOnce(failRequest);
  await press('Supprimer');

  await advanceTime(TIMEOUT_MS + RETRY_DELAY_MS);

  expect(deleteRating).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Sera synchronisé')).toBeNull();
  expect(screen.getByText('Pas encore d’avis')).toBeOnTheScreen();
});

it('restores the review and the average after a refusal', async () => {
  deleteRating.mockRejectedValue(new FunctionsError('failed-precondition'));

  await press('Supprimer');

  expect(screen.getByText('Au calme.')).toBeOnTheScreen();
  expect(screen.getByText('4,0 (1)')).toBeOnTheScreen();
});
