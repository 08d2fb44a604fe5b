import { collection, deleteDoc, doc, query, runTransaction, updateDoc, where } from 'firebase/firestore/lite';

import {
  type Dog,
  type DogFields,
  dogSchema,
  getChangedFields,
  getDogIds,
  MAX_DOG_COUNT,
} from '@domain/dogs/dog';

import type { Backend } from '../backend/backend';
import { fetchRecords } from '../backend/fetchRecords';
import { withTimeout } from '../withTimeout';
import { DogLimitError } from './dogLimitError';

export function fetchDogs({ firestore }: Backend, ownerId: string): Promise<Dog[]> {
  return fetchRecords(query(collection(firestore, 'dogs'), where('ownerId', '==', ownerId)), dogSchema);
}

/**
 * Stores the dog under the owner's first unused id, and returns that id. The transaction keeps it from
 * overwriting a dog created on another device. If the response to one of `failedAttempts` was lost,
 * the dog that it created is updated instead.
 */
export function createDog(
  { firestore }: Backend,
  ownerId: string,
  fields: DogFields,
  failedAttempts: readonly DogFields[] = [],
): Promise<string> {
  const creation = runTransaction(firestore, async (transaction) => {
    const snapshots = await Promise.all(
      getDogIds(ownerId).map((dogId) => transaction.get(doc(firestore, 'dogs', dogId))),
    );
    const duplicate = snapshots.find((snapshot) =>
      [fields, ...failedAttempts].some(
        (attempt) => Object.keys(getChangedFields(attempt, [snapshot.data() ?? {}])).length === 0,
      ),
    );
    if (duplicate !== undefined) {
      transaction.update(duplicate.ref, fields);
      return duplicate.id;
    }
    const unused = snapshots.find((snapshot) => !snapshot.exists());
    if (unused === undefined) {
      throw new DogLimitError(`ownerId ${ownerId} already has ${MAX_DOG_COUNT} dogs`);
    }
    transaction.set(unused.ref, { ...fields, ownerId });
    return unused.id;
  });
  return withTimeout(creation);
}

export function updateDog({ firestore }: Backend, dogId: string, changes: Partial<DogFields>): Promise<void> {
  return withTimeout(updateDoc(doc(firestore, 'dogs', dogId), changes));
}

export function deleteDog({ firestore }: Backend, dogId: string): Promise<void> {
  return withTimeout(deleteDoc(doc(firestore, 'dogs', dogId)));
}
