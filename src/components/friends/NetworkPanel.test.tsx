import { fireEvent, screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';

import {
  blockUserContract,
  cancelRequestContract,
  removeFriendContract,
  respondRequestContract,
  unblockUserContract,
} from '@domain/friends/friendContracts';

import { fetchBlocks } from '@/services/friends/friendRecords';
import { fetchUpcomingWalks } from '@/services/walks/walkRecords';

import { stubNetwork } from '../../../testing/app/fakeNetwork';
import { stubCallable } from '../../../testing/app/fakeServer';
import { advanceTime, press, renderApp, TEST_USER } from '../../../testing/app/renderApp';
import { buildNetwork, buildWalk, INES, LEO } from '../../../testing/friendRecords';

jest.mock('@/services/friends/friendRecords');
jest.mock('@/services/walks/walkRecords');

let network, server;

function openNetwork(overrides = {}, { walks = [], ...options } = {}) {
  network = buildNetwork(overrides);
  server = stubNetwork(() => network);
  fetchUpcomingWalks.mockResolvedValue(walks);
  return renderApp('/friends?section=network', { user: TEST_USER, ...options });
}

/** Stubs a callable after which the server holds the network with `overrides`. */
function stubChange(contract, overrides = {}) {
  return stubCallable(contract, () => {
    network = buildNetwork(overrides);
    return null;
  });
}

it('asks a guest to sign in', async () => {
  await openNetwork({}, { user: null });

  expect(screen.getByRole('button', { name: 'Se connecter' })).toBeOnTheScreen();
});

it('prompts a user without friends to scan', async () => {
  await openNetwork();

  expect(screen.getByRole('button', { name: 'Scanner un code' })).toBeOnTheScreen();
});

it('lists friends with their dogs', async () => {
  await openNetwork({ friends: [INES] });

  expect(screen.getByRole('button', { name: 'Inès' })).toHaveTextContent(/avec Rio et Plume/);
});

it('counts received requests and unanswered walks in the tab badge', async () => {
  const walks = [
    buildWalk(),
    buildWalk({ id: 'b', response: 'accepted' }),
    buildWalk({ id: 'c', isCancelled: true }),
  ];

  await openNetwork({ receivedRequests: [INES] }, { walks });

  expect(screen.getByRole('tab', { name: 'Amis, 2 nouveautés' })).toBeOnTheScreen();
});

it('makes no request while idle', async () => {
  await openNetwork({ friends: [LEO] });

  await advanceTime(10 * 60_000);

  expect([server.listNetwork.mock.calls.length, server.listRelations.mock.calls.length]).toEqual([1, 1]);
});

it('loads no friend’s profile until Network opens', async () => {
  const { listNetwork } = stubNetwork(() => buildNetwork({ friends: [LEO], receivedRequests: [INES] }));
  fetchUpcomingWalks.mockResolvedValue([buildWalk()]);
  await renderApp('/', { user: TEST_USER });

  await press('Amis, 2 nouveautés', 'tab');

  expect(listNetwork).not.toHaveBeenCalled();
});

it('shows the walks loaded at launch when Network first opens offline', async () => {
  fetchUpcomingWalks.mockResolvedValue([buildWalk()]);
  const { setOnline } = await renderApp('/friends', { user: TEST_USER });
  await setOnline(false);

  await press(/^Mon réseau/, 'radio');

  expect(screen.getByText('Parc des Bastions')).toBeOnTheScreen();
});

it('reloads a stale network when the user comes back to it', async () => {
  await openNetwork();
  await press('Rencontres', 'radio');
  network = buildNetwork({ receivedRequests: [INES] });
  await advanceTime(31_000);

  await press('Mon réseau', 'radio');

  expect(screen.getByText('Inès')).toBeOnTheScreen();
});

it('moves an accepted request to the friends', async () => {
  await openNetwork({ receivedRequests: [INES] });
  const respond = stubChange(respondRequestContract, { friends: [INES] });

  await press(/^Accepter la demande/);

  expect(respond).toHaveBeenCalledWith({ friendshipId: 'camille_ines', response: 'accept' });
  expect(screen.getByRole('heading', { name: 'Mes amis' })).toBeOnTheScreen();
});

it('sends one response for two quick presses', async () => {
  await openNetwork({ receivedRequests: [INES] });
  const respond = stubChange(respondRequestContract);

  fireEvent.press(screen.getByRole('button', { name: /^Refuser la demande/ }));
  await press(/^Accepter la demande/);

  expect(respond.mock.calls).toEqual([[{ friendshipId: 'camille_ines', response: 'decline' }]]);
});

it('removes a request that its sender has cancelled meanwhile', async () => {
  await openNetwork({ receivedRequests: [INES] });
  network = buildNetwork();
  stubCallable(respondRequestContract, () => {
    throw new FunctionsError('failed-precondition', '', { reason: 'requestUnavailable' });
  });

  await press(/^Accepter la demande/);

  expect(screen.getByText(/la situation a changé/)).toBeOnTheScreen();
  expect(screen.queryByText('Inès')).toBeNull();
});

it('cancels a sent request', async () => {
  await openNetwork({ sentRequests: [INES] });
  stubChange(cancelRequestContract);

  await press('Annuler la demande à Inès');

  expect(screen.queryByText('Inès')).toBeNull();
});

it('keeps the friends and shows a notice when the connection is lost', async () => {
  const { setOnline } = await openNetwork({ friends: [LEO] });

  await setOnline(false);

  expect(screen.getByText('Vous êtes hors ligne')).toBeOnTheScreen();
  expect(screen.getByText('Léo')).toBeOnTheScreen();
});

it('loads once the connection returns', async () => {
  const { setOnline } = await openNetwork({ friends: [LEO] }, { isOnline: false });
  expect(screen.getByRole('heading', { name: 'Connexion nécessaire' })).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByText('Léo')).toBeOnTheScreen();
});

it.each([
  ['removes', 'Retirer de mes amis', 'Retirer', removeFriendContract],
  ['blocks', 'Bloquer', 'Bloquer', blockUserContract],
])('%s a friend after a confirmation', async (_verb, actionName, confirmName, contract) => {
  await openNetwork({ friends: [LEO] });
  const change = stubChange(contract);
  await press(/Léo/);
  await press(actionName);

  fireEvent.press(screen.getByLabelText(confirmName));
  await advanceTime();

  expect(change).toHaveBeenCalledWith({ userId: 'leo' });
  expect(screen.getByText('Votre meute commence ici')).toBeOnTheScreen();
});

it('marks an offline report of a friend as pending', async () => {
  const { setOnline } = await openNetwork({ friends: [LEO] });
  await press(/Léo/);
  await setOnline(false);
  await press('Signaler');
  await press('Faux profil', 'radio');

  await press('Envoyer');

  expect(screen.getByText('Sera synchronisé')).toBeOnTheScreen();
});

it('unblocks a user from the blocked list', async () => {
  fetchBlocks
    .mockResolvedValueOnce([{ blockedId: 'leo', blockedName: 'Léo', createdAt: 0 }])
    .mockResolvedValue([]);
  const unblock = stubCallable(unblockUserContract, () => null);
  await renderApp('/account/blocked', { user: TEST_USER });

  await press('Débloquer Léo');

  expect(unblock).toHaveBeenCalledWith({ userId: 'leo' });
  expect(screen.getByText('Personne n’est bloqué')).toBeOnTheScreen();
});
