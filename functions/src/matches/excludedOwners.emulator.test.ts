import { callFunction } from '@/services/backend/callFunction';

import {
  blockUserContract,
  removeFriendContract,
  unblockUserContract,
} from '../../../domain/friends/friendContracts';
import { acceptQrContract, createQrPayloadContract } from '../../../domain/friends/qrCode';
import { computeMatchesContract } from '../../../domain/matches/matchContracts';
import { createIsolatedPosition, insertDog } from '../../../testing/emulator/dogs';
import { createClients, insertFriendship, respondToRequest } from '../../../testing/emulator/friends';

let camille, leo;

async function respondToNewRequest(response) {
  await insertFriendship(camille, leo, 'pending');
  await respondToRequest(leo, camille, response);
}

/** Returns the dog names in the matches of Camille, then in those of Léo. */
async function fetchMatchNames() {
  const pages = await Promise.all(
    [camille, leo].map((client) =>
      callFunction(client, computeMatchesContract, { dogId: `${client.userId}_0` }),
    ),
  );
  return pages.flatMap(({ matches }) => matches.map(({ name }) => name));
}

beforeEach(async () => {
  const position = createIsolatedPosition();
  [camille, leo] = await createClients('Camille', 'Léo');
  await insertDog(camille.userId, { name: 'Nala', position });
  await insertDog(leo.userId, { name: 'Biscotte', position });
});

it('omits both dogs once a request is accepted', async () => {
  await respondToNewRequest('accept');

  expect(await fetchMatchNames()).toEqual([]);
});

it('keeps both dogs when a request is declined', async () => {
  await respondToNewRequest('decline');

  expect(await fetchMatchNames()).toEqual(['Biscotte', 'Nala']);
});

it('omits both dogs once a QR code is scanned', async () => {
  const { payload } = await callFunction(leo, createQrPayloadContract, null);

  await callFunction(camille, acceptQrContract, { payload });

  expect(await fetchMatchNames()).toEqual([]);
});

it('lists both dogs again once a friend is removed', async () => {
  await respondToNewRequest('accept');

  await callFunction(camille, removeFriendContract, { userId: leo.userId });

  expect(await fetchMatchNames()).toEqual(['Biscotte', 'Nala']);
});

it('still omits the dogs of friends after an unblock without a block', async () => {
  await respondToNewRequest('accept');

  await callFunction(camille, unblockUserContract, { userId: leo.userId });

  expect(await fetchMatchNames()).toEqual([]);
});

describe('after a block', () => {
  beforeEach(() => callFunction(camille, blockUserContract, { userId: leo.userId }));

  it('omits both dogs', async () => {
    expect(await fetchMatchNames()).toEqual([]);
  });

  it('lists both dogs again once the blocker unblocks', async () => {
    await callFunction(camille, unblockUserContract, { userId: leo.userId });

    expect(await fetchMatchNames()).toEqual(['Biscotte', 'Nala']);
  });

  it('still omits both dogs when the blocked user blocks and unblocks', async () => {
    await callFunction(leo, blockUserContract, { userId: camille.userId });

    await callFunction(leo, unblockUserContract, { userId: camille.userId });

    expect(await fetchMatchNames()).toEqual([]);
  });

  it('still omits both dogs when the blocked user calls removeFriend', async () => {
    await callFunction(leo, removeFriendContract, { userId: camille.userId });

    expect(await fetchMatchNames()).toEqual([]);
  });
});
