import { unblockUserContract } from '../../../domain/friends/friendContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { getBlockReference } from './friendshipStore';

export const unblockUser = defineCallable({
  contract: unblockUserContract,
  authorize: requireUserId,
  handle: async ({ userId: blockedId }, blockerId) => {
    await getBlockReference(blockerId, blockedId).delete();
    return null;
  },
});
