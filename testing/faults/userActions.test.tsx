import { act, fireEvent, screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';

import { listReportsContract } from '@domain/editor/editorContracts';
import { listNetworkContract } from '@domain/friends/friendContracts';

import { fetchOwnRatings } from '@/services/backend/ratings';
import { fetchDogs } from '@/services/dogs/dogRecords';
import { fetchEditableRecord } from '@/services/editor/editorRecords';
import { fetchBlocks } from '@/services/friends/friendRecords';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';
import { useSyncQueueStore } from '@/stores/syncQueue';

import { dropConnection, FAULT_TIMEOUT_MS, hangUntilTimeout } from '../app/connectionFaults';
import { stubAccount } from '../app/fakeAccounts';
import { stubCallable } from '../app/fakeServer';
import { advanceTime, renderApp, TEST_USER } from '../app/renderApp';
import { buildDog } from '../dogRecords';
import { buildContact, buildNetwork, buildWalk, INES, LEO } from '../friendRecords';
import { buildPlace } from '../records';
import { DIRECT_ACTIONS, QUEUED_ACTIONS } from './userActions';

jest.mock('@/services/backend/authentication');
jest.mock('@/services/backend/ratings');
jest.mock('@/services/backend/reports');
jest.mock('@/services/backend/userProfiles');
jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/friends/friendRecords');
jest.mock('@/services/walks/walkRecords');
jest.mock('@/services/editor/editorRecords', () => ({
  ...jest.requireActual('@/services/editor/editorRecords'),
  fetchEditableRecord: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PLACES = [buildPlace(), buildPlace({ id: 'venue', category: 'bar', name: 'Le Zinc' })];
const REPORT = {
  id: 'report-1',
  createdAt: 1,
  subjectType: 'place',
  subjectId: 'venue',
  reason: 'closed',
  message: '',
  proposedPolicy: null,
  subject: null,
};

/** Opens the action's screen, ready to submit, and returns its request, which `respond` answers. */
async function prepareAction({ url, user = TEST_USER, prepare, getRequest }, respond) {
  stubAccount({ isAuthenticated: user !== null });
  stubCallable(listNetworkContract, () =>
    buildNetwork({ friends: [LEO], receivedRequests: [INES], sentRequests: [buildContact('noa', 'Noa')] }),
  );
  stubCallable(listReportsContract, () => ({ reports: [REPORT], totalCount: 1 }));
  fetchUpcomingWalks.mockResolvedValue([
    buildWalk({ id: 'invitation' }),
    buildWalk({ id: 'hosted', hostId: 'camille', response: 'accepted' }),
  ]);
  fetchBlocks.mockResolvedValue([{ blockedId: 'max', blockedName: 'Max', createdAt: 0 }]);
  fetchDogs.mockResolvedValue([buildDog()]);
  fetchOwnRatings.mockResolvedValue([]);
  fetchEditableRecord.mockResolvedValue(PLACES[0]);
  await renderApp(url, { user, content: { places: PLACES } });
  await prepare?.();
  return getRequest().mockClear().mockImplementation(respond);
}

/** A confirmation sheet can repeat the name of the button that opened it. An account form renames its button. */
function getSubmitButton({ submitName }) {
  return (
    screen.queryAllByRole('button', { name: submitName }).at(-1) ??
    screen.getByRole('button', { name: 'Réessayer' })
  );
}

/** Presses with no render in between, as when the taps queue up behind a busy thread. */
async function submitAction(action, pressCount = 1) {
  const button = getSubmitButton(action);
  act(() => {
    for (let index = 0; index < pressCount; index += 1) {
      fireEvent.press(button, { nativeEvent: {}, stopPropagation: () => undefined });
    }
  });
  await advanceTime();
}

describe.each(DIRECT_ACTIONS)('$name', (action) => {
  it('sends one request for a double tap', async () => {
    const request = await prepareAction(action, hangUntilTimeout);

    await submitAction(action, 2);

    expect(request).toHaveBeenCalledTimes(1);
  });

  it('says that the server does not answer after a timeout', async () => {
    await prepareAction(action, hangUntilTimeout);
    await submitAction(action);

    await advanceTime(FAULT_TIMEOUT_MS);

    expect(screen.getByText(/Cabot ne répond pas/)).toBeOnTheScreen();
  });

  // The phone cannot tell a lost request from a lost response.
  it('repeats the same request after a dropped connection', async () => {
    const request = await prepareAction(action, dropConnection);
    await submitAction(action);

    await submitAction(action);

    expect(request).toHaveBeenCalledTimes(2);
    expect(request.mock.calls[1]).toEqual(request.mock.calls[0]);
  });
});

describe.each(QUEUED_ACTIONS)('$name', (action) => {
  it('queues one item for a double tap', async () => {
    await prepareAction(action, hangUntilTimeout);

    await submitAction(action, 2);

    expect(useSyncQueueStore.getState().items).toHaveLength(1);
  });

  it('empties the queue once a server that hung answers again', async () => {
    const request = await prepareAction(action, hangUntilTimeout);
    await submitAction(action);
    request.mockResolvedValue(undefined);

    await advanceTime(FAULT_TIMEOUT_MS + 2000);

    expect(request).toHaveBeenCalledTimes(2);
    expect(useSyncQueueStore.getState().items).toEqual([]);
  });

  it('names the action and frees the queue when the user is over a limit', async () => {
    await prepareAction(action, () =>
      Promise.reject(new FunctionsError('resource-exhausted', '', { reason: 'rateLimited' })),
    );

    await submitAction(action);

    expect(screen.getByText(/l’envoi a été refusé/)).toBeOnTheScreen();
    expect(useSyncQueueStore.getState().items).toEqual([]);
  });
});
