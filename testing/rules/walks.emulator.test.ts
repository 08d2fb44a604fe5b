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
  await insertWalk(host, [invitee], { startsAt: Date.now() - 3 * DAY_MS });
});

it.each([
  ['the host', () => host],
  ['an invitee', () => invitee],
])('lets %s list their walks, except those of three days ago', async (_role, getClient) => {
  expect(await fetchUpcomingWalks(getClient(), getClient().userId)).toMatchObject([{ id: walkId }]);
});

it.each([
  ['another user', () => stranger],
  ['a guest', createGuestClient],
])('denies reading a walk to %s', async (_role, getClient) => {
  await expect(getDoc(doc(getClient().firestore, 'walks', walkId))).rejects.toMatchObject(DENIED);
});

it('denies listing the walks of another user', async () => {
  await expect(fetchUpcomingWalks(stranger, host.userId)).rejects.toMatchObject(DENIED);
});

it('denies creating a walk from a client', async () => {
  const walk = { hostId: host.userId, participantIds: [host.userId] };

  await expect(setDoc(doc(host.firestore, 'walks', createId()), walk)).rejects.toMatchObject(DENIED);
});

it.each([
  ['updating', (reference) => updateDoc(reference, { isCancelled: true })],
  ['deleting', deleteDoc],
])('denies %s a walk, even to its host', async (_action, sendRequest) => {
  await expect(sendRequest(doc(host.firestore, 'walks', walkId))).rejects.toMatchObject(DENIED);
});
