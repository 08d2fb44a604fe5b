import { FieldValue } from 'firebase-admin/firestore';

import { respondRequestContract } from '../../../domain/friends/friendContracts';
import { addMatchExclusion } from '../matches/excludedOwners';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { readFriendship } from './friendshipStore';

export const respondRequest = defineCallable({
  contract: respondRequestContract,
  authorize: requireUserId,
  handle: ({ friendshipId, response }, userId) =>
    firestore.runTransaction(async (transaction) => {
      const reference = firestore.collection('friendships').doc(friendshipId);
      const friendship = await readFriendship(transaction, reference);
      const status = response === 'accept' ? 'accepted' : 'declined';

      if (friendship?.toUserId !== userId || !['pending', status].includes(friendship.status)) {
        throw createRefusal('requestUnavailable', `Friendship ${friendshipId} is not pending for ${userId}`);
      }
      // A repeated response writes nothing, so it cannot restart the cooldown.
      if (friendship.status === 'pending') {
        transaction.update(reference, { status, respondedAt: FieldValue.serverTimestamp() });
      }
      if (status === 'accepted') {
        addMatchExclusion(transaction, userId, friendship.fromUserId);
      }
      return null;
    }),
});
