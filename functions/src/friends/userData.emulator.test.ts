import { callFunction } from '@/services/backend/callFunction';

import { deleteAccountContract, exportAccountDataContract } from '../../../domain/accounts/accountContracts';
import { blockUserContract } from '../../../domain/friends/friendContracts';
import { createQrPayloadContract } from '../../../domain/friends/qrCode';
import { adminFirestore, readRecord } from '../../../testing/emulator/admin';
import { createClients, insertBlock, insertFriendship, insertWalk } from '../../../testing/emulator/friends';

let camille, leo, ines, noah, leoWalkId;

beforeEach(async () => {
  [camille, leo, ines, noah] = await createClients('Camille', 'Léo', 'Inès', 'Noah');
  await insertFriendship(camille, leo);
  await insertFriendship(ines, camille, 'declined');
  await insertBlock(camille, ines);
  await callFunction(noah, blockUserContract, { userId: camille.userId });
  await insertWalk(camille, [leo]);
  leoWalkId = await insertWalk(leo, [camille, noah]);
  await callFunction(camille, createQrPayloadContract, null);
});

it('leaves the id of a deleted user in no friendship, block, match exclusion, nonce or walk', async () => {
  await callFunction(camille, deleteAccountContract, null);

  const snapshots = await Promise.all(
    ['friendships', 'blocks', 'matchExclusions', 'qrNonces', 'walks'].map((name) =>
      adminFirestore.collection(name).get(),
    ),
  );
  const documents = snapshots.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  expect(JSON.stringify(documents)).not.toContain(camille.userId);
});

it('keeps the walk of another host when an invitee is deleted', async () => {
  await callFunction(camille, deleteAccountContract, null);

  expect((await readRecord(`walks/${leoWalkId}`)).participantIds).toEqual([leo.userId, noah.userId]);
});

it('exports friendships, walks and only the blocks that the user made', async () => {
  const data = await callFunction(camille, exportAccountDataContract, null);

  expect(data.friendships).toHaveLength(2);
  expect(data.walks).toHaveLength(2);
  expect(data.blocks).toMatchObject([{ blockedId: ines.userId }]);
});
