import { FieldValue } from 'firebase-admin/firestore';

import { blockUserContract } from '../../../domain/friends/friendContracts';
import { addMatchExclusion } from '../matches/excludedOwners';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { withdrawInvitations } from '../walks/withdrawInvitations';
import { getBlockReference, getFriendshipReference, readFriendship } from './friendshipStore';

export const blockUser = defineCallable({
  contract: blockUserContract,
  authorize: requireUserId,
  handle: ({ userId: blockedId }, blockerId) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getFriendshipReference(blockerId, blockedId);
      const [profile, friendship] = await Promise.all([
        transaction.get(firestore.doc(`users/${blockedId}`)),
        readFriendship(transaction, reference),
      ]);
      if (!profile.exists || blockedId === blockerId) {
        throw createRefusal('userUnavailable', `userId must be another existing user, received ${blockedId}`);
      }

      await withdrawInvitations(transaction, blockerId, blockedId);
      // A decline is kept, or blocking and unblocking would end its cooldown.
      if (friendship?.status !== 'declined') {
        transaction.delete(reference);
      }
      transaction.set(getBlockReference(blockerId, blockedId), {
        blockerId,
        blockedId,
        blockedName: String(profile.get('displayName')),
        createdAt: FieldValue.serverTimestamp(),
      });
      addMatchExclusion(transaction, blockerId, blockedId);
      return null;
    }),
});
