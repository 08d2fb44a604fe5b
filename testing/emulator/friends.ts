import { Timestamp } from 'firebase-admin/firestore';

import { getBlockId } from '@domain/friends/block';
import { listNetworkContract, respondRequestContract } from '@domain/friends/friendContracts';
import { getFriendshipId } from '@domain/friends/friendship';

import { callFunction } from '@/services/backend/callFunction';

import { adminFirestore, createId, readRecord } from './admin';
import { createSignedInClient } from './clients';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function createClients(...displayNames) {
  return Promise.all(displayNames.map((displayName) => createSignedInClient({ displayName })));
}

/** Matches the error of a function that refuses for `reason`. */
export function buildRefusal(reason) {
  return { details: { reason } };
}

export function insertFriendship(from, to, status = 'accepted', respondedAt = Date.now()) {
  return adminFirestore.doc(`friendships/${getFriendshipId(from.userId, to.userId)}`).set({
    fromUserId: from.userId,
    toUserId: to.userId,
    status,
    createdAt: Timestamp.fromMillis(respondedAt - 1000),
    respondedAt: status === 'pending' ? null : Timestamp.fromMillis(respondedAt),
  });
}

export function readFriendship(user, otherUser) {
  return readRecord(`friendships/${getFriendshipId(user.userId, otherUser.userId)}`);
}

export function insertBlock(blocker, blocked) {
  return adminFirestore.doc(`blocks/${getBlockId(blocker.userId, blocked.userId)}`).set({
    blockerId: blocker.userId,
    blockedId: blocked.userId,
    blockedName: blocked.displayName ?? 'Noah',
    createdAt: Timestamp.now(),
  });
}

/** Inserts a walk that no invitee has answered, and returns its id. */
export async function insertWalk(host, invitees, { startsAt = Date.now() + DAY_MS, ...overrides } = {}) {
  const walkId = createId();
  const participants = [host, ...invitees].map(({ userId, displayName = 'Noah' }) => ({
    userId,
    displayName,
    response: userId === host.userId ? 'accepted' : 'unanswered',
  }));
  await adminFirestore.doc(`walks/${walkId}`).set({
    hostId: host.userId,
    participants,
    participantIds: participants.map(({ userId }) => userId),
    place: {
      id: 'place-1',
      category: 'park',
      name: 'Parc Bertrand',
      address: 'Champel',
      lat: 46.19,
      lon: 6.16,
    },
    startsAt: Timestamp.fromMillis(startsAt),
    note: '',
    isCancelled: false,
    createdAt: Timestamp.now(),
    ...overrides,
  });
  return walkId;
}

export function fetchNetwork(client) {
  return callFunction(client, listNetworkContract, null);
}

export function respondToRequest(client, sender, response) {
  const friendshipId = getFriendshipId(client.userId, sender.userId);
  return callFunction(client, respondRequestContract, { friendshipId, response });
}
