import { screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';

import { respondRequestContract } from '@domain/friends/friendContracts';
import { computeMatchesContract } from '@domain/matches/matchContracts';

import { fetchDogs } from '@/services/dogs/dogRecords';
import { sendFriendRequest } from '@/services/friends/friendRequests';

import { CONNECTION_FAULTS, dropConnection, FAULT_TIMEOUT_MS } from '../../../testing/app/connectionFaults';
import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, pressTwice, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildDog, buildMatch } from '../../../testing/dogRecords';
import { buildNetwork, LEO } from '../../../testing/friendRecords';

jest.mock('@/services/dogs/dogRecords');
jest.mock('@/services/friends/friendRequests');
jest.mock('@/services/matches/approxLocation');

const RETRY_DELAY_MS = 2000;
const COOLDOWNS = [{ userId: 'leo', endsAt: Date.parse('2027-03-12T10:00:00Z') }];

let network;

async function openMatches(overrides = {}) {
  network = buildNetwork(overrides);
  fetchDogs.mockResolvedValue([buildDog()]);
  stubNetwork(() => network);
  stubCallable(computeMatchesContract, () => ({ matches: [buildMatch()], nextCursor: null }));
  sendFriendRequest.mockReset().mockImplementation(async () => {
    network = buildNetwork({ sentRequests: [LEO] });
  });
  const services = await renderApp('/friends', { user: TEST_USER });
  await advanceTime();
  return services;
}

it('sends one request for two quick presses, and shows it as pending', async () => {
  await openMatches();

  await pressTwice('Inviter Léo');

  expect(sendFriendRequest.mock.calls).toMatchObject([[{}, 'camille', { toUserId: 'leo' }]]);
  expect(screen.getByText('Demande envoyée')).toBeOnTheScreen();
});

it('queues a request offline, and sends it on reconnection', async () => {
  const { setOnline } = await openMatches();
  await setOnline(false);
  await press('Inviter Léo');
  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByText('Demande envoyée')).toBeOnTheScreen();
});

it.each(CONNECTION_FAULTS)(
  'sends the same request again after a connection that %s',
  async (_fault, respond) => {
    await openMatches();
    sendFriendRequest.mockImplementationOnce(respond);

    await press('Inviter Léo');
    await advanceTime(FAULT_TIMEOUT_MS + RETRY_DELAY_MS);

    const [[, , firstRequest], [, , secondRequest]] = sendFriendRequest.mock.calls;
    expect(secondRequest).toEqual(firstRequest);
    expect(screen.getByText('Demande envoyée')).toBeOnTheScreen();
  },
);

it('marks a request as queued when the server is unreachable', async () => {
  await openMatches();
  sendFriendRequest.mockImplementation(dropConnection);

  await press('Inviter Léo');

  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
});

it('shows as a friend an owner who has accepted since the matches were loaded', async () => {
  await openMatches({ friends: [LEO] });

  expect(screen.queryByRole('button', { name: 'Inviter Léo' })).toBeNull();
});

it('never sends a queued request that is cancelled from Network', async () => {
  const { setOnline } = await openMatches();
  await setOnline(false);
  await press('Inviter Léo');
  await press('Mon réseau', 'radio');

  await press('Annuler la demande à Léo');
  await setOnline(true);

  expect(sendFriendRequest).not.toHaveBeenCalled();
});

it('accepts a received request', async () => {
  const respond = stubCallable(respondRequestContract, () => null);
  await openMatches({ receivedRequests: [LEO] });

  await press(/^Accepter la demande/);

  expect(respond).toHaveBeenCalledWith({ friendshipId: 'camille_leo', response: 'accept' });
});

it('is disabled until the end of a cooldown', async () => {
  await openMatches({ cooldowns: COOLDOWNS });

  expect(screen.getByRole('button', { name: 'Inviter Léo' })).toBeDisabled();
  expect(screen.getByText('Possible dès le 12 mars')).toBeOnTheScreen();
});

it('shows the cooldown that caused a refusal', async () => {
  await openMatches();
  network = buildNetwork({ cooldowns: COOLDOWNS });
  sendFriendRequest.mockRejectedValue(new FunctionsError('failed-precondition'));

  await press('Inviter Léo');

  expect(screen.getByText('Possible dès le 12 mars')).toBeOnTheScreen();
});
