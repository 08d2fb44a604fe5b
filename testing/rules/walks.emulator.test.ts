import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';

import { fetchUpcomingWalks } from '@/services/walks/walkRecords';

import { createId } from '../emulator/admin';
import { createGuestClient } from '../emulator/clients';
import { createClients, DAY_MS, insertWalk } from '../emulator/friends';

const DENIED = { code: 'permission-denied' };

let host, invitee, stranger, walkId;

beforeAll(async () => {
  [host, invitee, stranger] = await createClients('Camille', 'Léo', 'Noah');
  walkId = await insertWalk(host, [invitee]);
  await insertWalk(host, [invitee], { startsAt: Date.now() - DAY_MS });
});

it('lets the host and an invitee list the walks that have not ended', async () => {
  expect(await fetchUpcomingWalks(host, host.userId)).toMatchObject([{ id: walkId }]);
  expect(await fetchUpcomingWalks(invitee, invitee.userId)).toMatchObject([{ id: walkId }]);
});

it('denies reading a walk to another user and to a guest', async () => {
  await expect(getDoc(doc(stranger.firestore, 'walks', walkId))).rejects.toMatchObject(DENIED);
  await expect(getDoc(doc(createGuestClient().firestore, 'walks', walkId))).rejects.toMatchObject(DENIED);
});

it('denies listing the walks of another user', async () => {
  await expect(fetchUpcomingWalks(stranger, host.userId)).rejects.toMatchObject(DENIED);
});

it('denies creating a walk from a client', async () => {
  const walk = { hostId: host.userId, participantIds: [host.userId] };

  await expect(setDoc(doc(host.firestore, 'walks', createId()), walk)).rejects.toMatchObject(DENIED);
});

it('denies updating or deleting a walk, even to its host', async () => {
  const reference = doc(host.firestore, 'walks', walkId);

  await expect(updateDoc(reference, { isCancelled: true })).rejects.toMatchObject(DENIED);
  await expect(deleteDoc(reference)).rejects.toMatchObject(DENIED);
});
