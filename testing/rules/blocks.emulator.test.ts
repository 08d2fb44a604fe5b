import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore/lite';

import { fetchBlocks } from '@/services/friends/friendRecords';

import { createClients, insertBlock } from '../emulator/friends';

const DENIED = { code: 'permission-denied' };

let blocker, blocked;

beforeAll(async () => {
  [blocker, blocked] = await createClients('Camille', 'Léo');
  await insertBlock(blocker, blocked);
});

function getReference(client) {
  return doc(client.firestore, 'blocks', `${blocker.userId}_${blocked.userId}`);
}

it('lets the blocker list their blocks', async () => {
  expect(await fetchBlocks(blocker, blocker.userId)).toMatchObject([{ blockedId: blocked.userId }]);
});

it('denies the blocked user reading the block', async () => {
  await expect(getDoc(getReference(blocked))).rejects.toMatchObject(DENIED);
});

it('denies reading a missing block too, so that a denial discloses nothing', async () => {
  const reference = doc(blocker.firestore, 'blocks', `${blocked.userId}_${blocker.userId}`);

  await expect(getDoc(reference)).rejects.toMatchObject(DENIED);
});

it('denies listing the blocks of another user', async () => {
  await expect(fetchBlocks(blocked, blocker.userId)).rejects.toMatchObject(DENIED);
});

it('denies writing a block from a client', async () => {
  await expect(setDoc(getReference(blocker), { blockerId: blocker.userId })).rejects.toMatchObject(DENIED);
});

it('denies the blocked user deleting the block', async () => {
  await expect(deleteDoc(getReference(blocked))).rejects.toMatchObject(DENIED);
});
