import { unblockUserContract } from '../../../domain/friends/friendContracts';
import { removeMatchExclusion } from '../matches/excludedOwners';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { getBlockReference } from './friendshipStore';

export const unblockUser = defineCallable({
  contract: unblockUserContract,
  authorize: requireUserId,
  handle: ({ userId: blockedId }, blockerId) =>
    firestore.runTransaction(async (transaction) => {
      const [block, reverseBlock] = await Promise.all([
        transaction.get(getBlockReference(blockerId, blockedId)),
        transaction.get(getBlockReference(blockedId, blockerId)),
      ]);
      transaction.delete(block.ref);
      // Without a block to remove, the two users may be friends.
      if (block.exists && !reverseBlock.exists) {
        removeMatchExclusion(transaction, blockerId, blockedId);
      }
      return null;
    }),
});
