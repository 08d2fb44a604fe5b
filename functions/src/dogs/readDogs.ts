import { type Dog, dogSchema } from '../../../domain/dogs/dog';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { firestore } from '../runtime/firebaseAdmin';

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/**
 * Returns the dogs of `ownerIds` that an editor has not hidden, each owner's in id order.
 * Filter with `isVisibleForMatching` before showing them to a user who is not the owner's friend.
 */
export async function readDogs(ownerIds: readonly string[]): Promise<Dog[]> {
  const uniqueIds = [...new Set(ownerIds)];
  const queries = [];
  for (let index = 0; index < uniqueIds.length; index += MAX_FILTER_VALUE_COUNT) {
    const chunk = uniqueIds.slice(index, index + MAX_FILTER_VALUE_COUNT);
    queries.push(firestore.collection('dogs').where('ownerId', 'in', chunk).get());
  }
  const snapshots = (await Promise.all(queries)).flatMap(({ docs }) => docs);
  return parseDocuments(dogSchema, snapshots).filter(({ isModerated }) => !isModerated);
}
