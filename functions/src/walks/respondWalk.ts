import { getWalkStatus, hasWalkEnded } from '../../../domain/walks/walk';
import { respondWalkContract, type WalkRefusal } from '../../../domain/walks/walkContracts';
import { requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { getWalkReference, readWalk } from './walkStore';

export const respondWalk = defineCallable({
  contract: respondWalkContract,
  authorize: requireUserId,
  handle: ({ walkId, response }, userId) =>
    firestore.runTransaction(async (transaction) => {
      const walk = await readWalk(transaction, walkId);
      if (
        walk === null ||
        walk.hostId === userId ||
        getWalkStatus(walk, userId) === 'cancelled' ||
        hasWalkEnded(walk, Date.now())
      ) {
        throw createRefusal<WalkRefusal>('walkUnavailable', `Walk ${walkId} has no invitation for ${userId}`);
      }
      transaction.update(getWalkReference(walkId), {
        participants: walk.participants.map((participant) =>
          participant.userId === userId ? { ...participant, response } : participant,
        ),
      });
      return null;
    }),
});
