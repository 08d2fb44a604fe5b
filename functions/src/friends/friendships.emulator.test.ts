import { callFunction } from '@/services/backend/callFunction';
import { fetchBlocks } from '@/services/friends/friendRecords';

import {
  blockUserContract,
  cancelRequestContract,
  removeFriendContract,
  unblockUserContract,
} from '../../../domain/friends/friendContracts';
import { readRecord } from '../../../testing/emulator/admin';
import {
  buildRefusal,
  createClients,
  insertFriendship,
  insertWalk,
  readFriendship,
  respondToRequest,
} from '../../../testing/emulator/friends';

const UNAVAILABLE = buildRefusal('requestUnavailable');

let camille, leo, noah;

beforeEach(async () => {
  [camille, leo, noah] = await createClients('Camille', 'Léo', 'Noah');
});

function callWithUserId(client, contract, { userId }) {
  return callFunction(client, contract, { userId });
}

describe('respondRequest', () => {
  beforeEach(() => insertFriendship(camille, leo, 'pending'));

  it.each([
    ['accept', 'accepted'],
    ['decline', 'declined'],
  ])('lets the recipient %s', async (response, status) => {
    await respondToRequest(leo, camille, response);

    expect(await readFriendship(camille, leo)).toMatchObject({ status, respondedAt: expect.any(Number) });
  });

  it('refuses the sender', async () => {
    await expect(respondToRequest(camille, leo, 'accept')).rejects.toMatchObject(UNAVAILABLE);
  });

  it('refuses to accept a declined request', async () => {
    await respondToRequest(leo, camille, 'decline');

    await expect(respondToRequest(leo, camille, 'accept')).rejects.toMatchObject(UNAVAILABLE);
  });

  it('keeps the time of the first decline when it is repeated', async () => {
    await insertFriendship(camille, leo, 'declined', 1_700_000_000_000);

    await respondToRequest(leo, camille, 'decline');

    expect(await readFriendship(camille, leo)).toMatchObject({ respondedAt: 1_700_000_000_000 });
  });
});

describe('cancelRequest', () => {
  it('deletes the pending request of the caller', async () => {
    await insertFriendship(camille, leo, 'pending');

    await callWithUserId(camille, cancelRequestContract, leo);

    expect(await readFriendship(camille, leo)).toBeNull();
  });

  it('refuses the recipient', async () => {
    await insertFriendship(camille, leo, 'pending');

    await expect(callWithUserId(leo, cancelRequestContract, camille)).rejects.toMatchObject(UNAVAILABLE);
  });

  it.each(['accepted', 'declined'])('refuses a request that is %s', async (status) => {
    await insertFriendship(camille, leo, status);

    await expect(callWithUserId(camille, cancelRequestContract, leo)).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe.each([removeFriendContract, blockUserContract])('$name', (contract) => {
  it('ends the friendship', async () => {
    await insertFriendship(camille, leo);

    await callWithUserId(leo, contract, camille);

    expect(await readFriendship(camille, leo)).toBeNull();
  });

  it('withdraws the invitations in both directions', async () => {
    await insertFriendship(camille, leo);
    const camilleWalkId = await insertWalk(camille, [leo, noah]);
    const leoWalkId = await insertWalk(leo, [camille]);

    await callWithUserId(camille, contract, leo);

    expect((await readRecord(`walks/${camilleWalkId}`)).participantIds).toEqual([
      camille.userId,
      noah.userId,
    ]);
    expect((await readRecord(`walks/${leoWalkId}`)).participants).toMatchObject([{ userId: leo.userId }]);
  });

  it('leaves both users in the walk of a third user', async () => {
    await insertFriendship(camille, leo);
    const walkId = await insertWalk(noah, [camille, leo]);

    await callWithUserId(camille, contract, leo);

    expect((await readRecord(`walks/${walkId}`)).participantIds).toHaveLength(3);
  });

  it('keeps a decline', async () => {
    await insertFriendship(camille, leo, 'declined');

    await callWithUserId(camille, contract, leo);

    expect(await readFriendship(camille, leo)).toMatchObject({ status: 'declined' });
  });
});

describe('blocks', () => {
  it('lists a blocked user by name', async () => {
    await callWithUserId(camille, blockUserContract, leo);

    expect(await fetchBlocks(camille, camille.userId)).toMatchObject([{ blockedName: 'Léo' }]);
  });

  it('refuses to block oneself', async () => {
    await expect(callWithUserId(leo, blockUserContract, leo)).rejects.toMatchObject(
      buildRefusal('userUnavailable'),
    );
  });

  it('removes only the block of the caller', async () => {
    await callWithUserId(camille, blockUserContract, leo);
    await callWithUserId(leo, blockUserContract, camille);

    await callWithUserId(leo, unblockUserContract, camille);

    expect(await fetchBlocks(leo, leo.userId)).toEqual([]);
    expect(await fetchBlocks(camille, camille.userId)).toHaveLength(1);
  });

  it('keeps the time of a decline through blocking and unblocking', async () => {
    await insertFriendship(camille, leo, 'declined', 1_700_000_000_000);

    await callWithUserId(camille, blockUserContract, leo);
    await callWithUserId(camille, unblockUserContract, leo);

    expect(await readFriendship(camille, leo)).toMatchObject({ respondedAt: 1_700_000_000_000 });
  });

  it('rejects a userId that is a path', async () => {
    await expect(callWithUserId(leo, blockUserContract, { userId: 'a/b' })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});
