import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../runtime/firebaseAdmin';

/**
 * `matchExclusions/{userId}.ownerIds` repeats the user's friends and blocks in either direction, so that
 * `computeMatches` and `listRelations` read one document for all of them. It is written in the transaction
 * that changes them.
 */
const exclusions = firestore.collection('matchExclusions');

export async function readExcludedOwnerIds(userId: string): Promise<Set<string>> {
  const [snapshot] = await firestore.getAll(exclusions.doc(userId));
  return new Set(snapshot?.get('ownerIds') as string[] | undefined);
}

/** Hides each user's dogs from the other's matches. */
export function addMatchExclusion(transaction: Transaction, userId: string, otherUserId: string): void {
  transaction.set(exclusions.doc(userId), { ownerIds: FieldValue.arrayUnion(otherUserId) }, { merge: true });
  transaction.set(exclusions.doc(otherUserId), { ownerIds: FieldValue.arrayUnion(userId) }, { merge: true });
}

/** The caller must have checked, in `transaction`, that no friendship or block remains between the users. */
export function removeMatchExclusion(transaction: Transaction, userId: string, otherUserId: string): void {
  transaction.set(exclusions.doc(userId), { ownerIds: FieldValue.arrayRemove(otherUserId) }, { merge: true });
  transaction.set(exclusions.doc(otherUserId), { ownerIds: FieldValue.arrayRemove(userId) }, { merge: true });
}

export function deleteMatchExclusions(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(exclusions.where('ownerIds', 'array-contains', userId).select());
    for (const { ref } of docs) {
      transaction.update(ref, { ownerIds: FieldValue.arrayRemove(userId) });
    }
    transaction.delete(exclusions.doc(userId));
  });
}
