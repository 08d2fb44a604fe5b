import { parseDocuments } from '../../../domain/records/parseDocuments';
import { walkSchema } from '../../../domain/walks/walk';
import { firestore } from '../runtime/firebaseAdmin';
import { getWalkReference, getWalksQuery, removeInvitee } from './walkStore';

/** Deletes the walks that the user hosts, and removes the user from the others. */
export function deleteUserData(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getWalksQuery(userId));
    for (const walk of parseDocuments(walkSchema, docs)) {
      if (walk.hostId === userId) {
        transaction.delete(getWalkReference(walk.id));
      } else {
        removeInvitee(transaction, walk, userId);
      }
    }
  });
}

export async function exportUserData(userId: string): Promise<Record<string, unknown>> {
  const { docs } = await getWalksQuery(userId).get();
  return { walks: parseDocuments(walkSchema, docs) };
}
