import { cancelWalkContract, type WalkRefusal } from '../../../domain/walks/walkContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { getWalkReference, readWalk } from './walkStore';

export const cancelWalk = defineCallable({
  contract: cancelWalkContract,
  authorize: requireUserId,
  handle: ({ walkId }, userId) =>
    firestore.runTransaction(async (transaction) => {
      const walk = await readWalk(transaction, walkId);
      if (walk?.hostId !== userId) {
        throw createRefusal<WalkRefusal>('walkUnavailable', `Walk ${walkId} is not hosted by ${userId}`);
      }
      transaction.update(getWalkReference(walkId), { isCancelled: true });
      return null;
    }),
});
