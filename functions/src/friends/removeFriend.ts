import { removeFriendContract } from '../../../domain/friends/friendContracts';
import { removeMatchExclusion } from '../matches/excludedOwners';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { withdrawInvitations } from '../walks/withdrawInvitations';
import { getFriendshipReference, readFriendship } from './friendshipStore';

export const removeFriend = defineCallable({
  contract: removeFriendContract,
  authorize: requireUserId,
  handle: ({ userId: friendId }, userId) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getFriendshipReference(userId, friendId);
      const friendship = await readFriendship(transaction, reference);
      if (friendship?.status === 'accepted') {
        await withdrawInvitations(transaction, userId, friendId);
        transaction.delete(reference);
        removeMatchExclusion(transaction, userId, friendId);
      }
      return null;
    }),
});
