import { cancelRequestContract } from '../../../domain/friends/friendContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { getFriendshipReference, readFriendship } from './friendshipStore';

export const cancelRequest = defineCallable({
  contract: cancelRequestContract,
  authorize: requireUserId,
  handle: ({ userId: recipientId }, userId) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getFriendshipReference(userId, recipientId);
      const friendship = await readFriendship(transaction, reference);
      if (friendship === null) {
        return null;
      }
      if (friendship.status !== 'pending' || friendship.fromUserId !== userId) {
        throw createRefusal(
          'requestUnavailable',
          `Friendship ${friendship.id} is not pending from ${userId}`,
        );
      }
      transaction.delete(reference);
      return null;
    }),
});
