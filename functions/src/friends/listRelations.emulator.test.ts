import { callFunction } from '@/services/backend/callFunction';

import { blockUserContract, listRelationsContract } from '../../../domain/friends/friendContracts';
import { createGuestClient } from '../../../testing/emulator/clients';
import { createClients, DAY_MS, insertFriendship, respondToRequest } from '../../../testing/emulator/friends';

const NO_RELATIONS = { friendIds: [], recipientIds: [], receivedRequests: [], cooldowns: [] };

let camille, leo;

beforeEach(async () => {
  [camille, leo] = await createClients('Camille', 'Léo');
});

function fetchRelations(client) {
  return callFunction(client, listRelationsContract, null);
}

it('gives the recipient of a request the name of its sender', async () => {
  await insertFriendship(leo, camille, 'pending');

  expect(await fetchRelations(camille)).toEqual({
    ...NO_RELATIONS,
    receivedRequests: [{ userId: leo.userId, displayName: 'Léo', createdAt: expect.any(Number) }],
  });
});

it('gives the sender of a request the id of its recipient', async () => {
  await insertFriendship(camille, leo, 'pending');

  expect(await fetchRelations(camille)).toEqual({ ...NO_RELATIONS, recipientIds: [leo.userId] });
});

it('lists the recipient of an accepted request as a friend', async () => {
  await insertFriendship(camille, leo, 'pending');
  await respondToRequest(leo, camille, 'accept');

  expect(await fetchRelations(camille)).toEqual({ ...NO_RELATIONS, friendIds: [leo.userId] });
});

it('discloses a block to neither user', async () => {
  await callFunction(leo, blockUserContract, { userId: camille.userId });

  expect(await Promise.all([camille, leo].map(fetchRelations))).toEqual([NO_RELATIONS, NO_RELATIONS]);
});

it('ends a cooldown 7 days after the decline', async () => {
  const respondedAt = Date.now() - DAY_MS;
  await insertFriendship(camille, leo, 'declined', respondedAt);

  expect((await fetchRelations(camille)).cooldowns).toEqual([
    { userId: leo.userId, endsAt: respondedAt + 7 * DAY_MS },
  ]);
});

it('rejects a guest', async () => {
  await expect(fetchRelations(createGuestClient())).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
