import type { Transaction } from 'firebase-admin/firestore';

import { parseDocuments } from '../../../domain/records/parseDocuments';
import { walkSchema } from '../../../domain/walks/walk';
import { getWalksQuery, removeInvitee } from './walkStore';

/** Removes each user from the walks that the other hosts. It reads, so it must precede the transaction's writes. */
export async function withdrawInvitations(
  transaction: Transaction,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const { docs } = await transaction.get(getWalksQuery(userId));
  const sharedWalks = parseDocuments(walkSchema, docs).filter(({ participants }) =>
    participants.some((participant) => participant.userId === otherUserId),
  );
  for (const walk of sharedWalks) {
    if (walk.hostId === userId) {
      removeInvitee(transaction, walk, otherUserId);
    } else if (walk.hostId === otherUserId) {
      removeInvitee(transaction, walk, userId);
    }
  }
}
