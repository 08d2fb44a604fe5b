import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import { getFriendshipId } from '@domain/friends/friendship';

import { createId } from '../emulator/admin';
import { createGuestClient } from '../emulator/clients';
import { createClients, DAY_MS, insertBlock, insertFriendship, readFriendship } from '../emulator/friends';

const DENIED = { code: 'permission-denied' };

let sender, recipient, stranger;

beforeEach(async () => {
  [sender, recipient, stranger] = await createClients('Camille', 'Léo', 'Noah');
});

function getReference(client) {
  return doc(client.firestore, 'friendships', getFriendshipId(sender.userId, recipient.userId));
}

function buildRequest(from, to, overrides = {}) {
  const users = { fromUserId: from.userId, toUserId: to.userId };
  return { ...users, status: 'pending', createdAt: serverTimestamp(), respondedAt: null, ...overrides };
}

function writeRequest(from, to, overrides = {}) {
  const reference = doc(from.firestore, 'friendships', getFriendshipId(from.userId, to.userId));
  return setDoc(reference, buildRequest(from, to, overrides));
}

describe('a new request', () => {
  it('is created as pending by its sender', async () => {
    await writeRequest(sender, recipient);

    expect(await readFriendship(sender, recipient)).toMatchObject({ status: 'pending' });
  });

  it.each([
    ['is already accepted', { status: 'accepted' }],
    ['is already declined', { status: 'declined' }],
    ['is backdated', { createdAt: Timestamp.fromMillis(0) }],
    ['has a response time', { respondedAt: Timestamp.fromMillis(0) }],
    ['has an extra field', { message: 'Bonjour' }],
  ])('is denied when it %s', async (_description, overrides) => {
    await expect(writeRequest(sender, recipient, overrides)).rejects.toMatchObject(DENIED);
  });

  it('is denied in the name of another user', async () => {
    await expect(setDoc(getReference(recipient), buildRequest(sender, recipient))).rejects.toMatchObject(
      DENIED,
    );
  });

  it('is denied to a guest', async () => {
    const reference = getReference(createGuestClient());

    await expect(setDoc(reference, buildRequest(sender, recipient))).rejects.toMatchObject(DENIED);
  });

  it('is denied under an id other than that of the pair', async () => {
    const reference = doc(sender.firestore, 'friendships', createId());

    await expect(setDoc(reference, buildRequest(sender, recipient))).rejects.toMatchObject(DENIED);
  });

  it('is denied to oneself', async () => {
    await expect(writeRequest(sender, sender)).rejects.toMatchObject(DENIED);
  });

  it('is denied to a user who does not exist', async () => {
    await expect(writeRequest(sender, { userId: createId() })).rejects.toMatchObject(DENIED);
  });

  it('is denied in both directions after a block', async () => {
    await insertBlock(recipient, sender);

    await expect(writeRequest(sender, recipient)).rejects.toMatchObject(DENIED);
    await expect(writeRequest(recipient, sender)).rejects.toMatchObject(DENIED);
  });

  it('replaces a request declined more than 7 days ago', async () => {
    await insertFriendship(sender, recipient, 'declined', Date.now() - 7 * DAY_MS - 60_000);

    await writeRequest(sender, recipient);

    expect(await readFriendship(sender, recipient)).toMatchObject({ status: 'pending' });
  });

  it('is denied to both users just under 7 days after a decline', async () => {
    await insertFriendship(sender, recipient, 'declined', Date.now() - 7 * DAY_MS + 600_000);

    await expect(writeRequest(sender, recipient)).rejects.toMatchObject(DENIED);
    await expect(writeRequest(recipient, sender)).rejects.toMatchObject(DENIED);
  });
});

describe.each(['pending', 'accepted', 'declined'])('a friendship that is %s', (status) => {
  beforeEach(() => insertFriendship(sender, recipient, status));

  it('cannot change status from either client', async () => {
    for (const client of [sender, recipient]) {
      for (const nextStatus of ['pending', 'accepted', 'declined']) {
        const changes = { status: nextStatus, respondedAt: serverTimestamp() };
        await expect(updateDoc(getReference(client), changes)).rejects.toMatchObject(DENIED);
      }
    }
  });

  it('cannot be replaced by a request from either user', async () => {
    await expect(writeRequest(sender, recipient)).rejects.toMatchObject(DENIED);
    await expect(writeRequest(recipient, sender)).rejects.toMatchObject(DENIED);
  });

  it('cannot be deleted by either user', async () => {
    await expect(deleteDoc(getReference(sender))).rejects.toMatchObject(DENIED);
    await expect(deleteDoc(getReference(recipient))).rejects.toMatchObject(DENIED);
  });

  it('is readable by both users and nobody else', async () => {
    expect((await getDoc(getReference(sender))).get('status')).toBe(status);
    expect((await getDoc(getReference(recipient))).get('status')).toBe(status);
    await expect(getDoc(getReference(stranger))).rejects.toMatchObject(DENIED);
  });
});

it('denies listing the friendships of another user', async () => {
  const friendships = collection(stranger.firestore, 'friendships');

  await expect(getDocs(query(friendships, where('toUserId', '==', recipient.userId)))).rejects.toMatchObject(
    DENIED,
  );
});
