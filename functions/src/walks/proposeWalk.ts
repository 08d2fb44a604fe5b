import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getStartProblem, keepResponses, type Participant } from '../../../domain/walks/walk';
import { proposeWalkContract, type WalkRefusal } from '../../../domain/walks/walkContracts';
import { readDisplayNames } from '../accounts/readDisplayNames';
import { getFriendshipReference } from '../friends/friendshipStore';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { consumeRateLimit } from '../runtime/rateLimit';
import { createRefusal } from '../runtime/refusal';
import { readWalkPlace } from './readWalkPlace';
import { getWalkReference, readWalk, toParticipantFields } from './walkStore';

const RATE_LIMIT = { name: 'proposeWalk', maxCount: 10, windowMs: millisecondsInDay };

/** How long after its start the TTL policy deletes a walk. */
const RETENTION_MS = 7 * millisecondsInDay;

/** Reads in `transaction`, so that a concurrent removal or block cannot leave an invitation behind. */
async function assertFriends(transaction: Transaction, hostId: string, inviteeIds: string[]): Promise<void> {
  const friendships = await transaction.getAll(...inviteeIds.map((id) => getFriendshipReference(hostId, id)));
  const invalidFriendship = friendships.find((friendship) => friendship.get('status') !== 'accepted');
  if (invalidFriendship !== undefined) {
    throw createRefusal<WalkRefusal>(
      'inviteeNotFriend',
      `Friendship ${invalidFriendship.id} is not accepted`,
    );
  }
}

async function readParticipants(hostId: string, inviteeIds: string[]): Promise<Participant[]> {
  const displayNames = await readDisplayNames([hostId, ...new Set(inviteeIds)]);
  return [...displayNames].map(([userId, displayName]) => ({
    userId,
    displayName,
    response: userId === hostId ? 'accepted' : 'unanswered',
  }));
}

export const proposeWalk = defineCallable({
  contract: proposeWalkContract,
  authorize: requireUserId,
  handle: async ({ walkId, placeId, startsAt, note, inviteeIds }, hostId) => {
    const startProblem = getStartProblem(startsAt, Date.now());
    if (startProblem !== null) {
      throw createRefusal<WalkRefusal>(startProblem, `startsAt is out of range, received ${startsAt}`);
    }
    await consumeRateLimit(RATE_LIMIT, hostId);
    const [place, participants] = await Promise.all([
      readWalkPlace(placeId, startsAt),
      readParticipants(hostId, inviteeIds),
    ]);

    return firestore.runTransaction(async (transaction) => {
      const existingWalk = await readWalk(transaction, walkId);
      if (existingWalk !== null && (existingWalk.hostId !== hostId || existingWalk.isCancelled)) {
        throw createRefusal<WalkRefusal>(
          'walkUnavailable',
          `Walk ${walkId} is cancelled or not hosted by ${hostId}`,
        );
      }
      await assertFriends(transaction, hostId, inviteeIds);
      // A retry after a lost response replaces the walk, since the host may have edited the form.
      transaction.set(getWalkReference(walkId), {
        hostId,
        ...toParticipantFields(keepResponses({ place, startsAt, participants }, existingWalk)),
        place,
        startsAt: Timestamp.fromMillis(startsAt),
        note,
        isCancelled: false,
        createdAt: FieldValue.serverTimestamp(),
        expiresAt: Timestamp.fromMillis(startsAt + RETENTION_MS),
      });
      return null;
    });
  },
});
