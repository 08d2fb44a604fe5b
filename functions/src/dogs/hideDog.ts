import { firestore } from '../runtime/firebaseAdmin';

/** Hides the dog from every user but its owner. Does nothing when it has been deleted. */
export function hideDog(dogId: string): Promise<void> {
  const reference = firestore.doc(`dogs/${dogId}`);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, { isModerated: true });
    }
  });
}
