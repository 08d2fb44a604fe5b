import type { Query } from 'firebase-admin/firestore';

import { getPhotoPath } from '../../../domain/photos/photoPath';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { updateMatchIndex } from '../matches/matchIndex';
import { deleteQueryResults } from '../runtime/deleteQueryResults';
import { firestore } from '../runtime/firebaseAdmin';

function queryOwned(collectionName: 'dogs' | 'photos', userId: string): Query {
  return firestore.collection(collectionName).where('ownerId', '==', userId);
}

/** Does not rely on the dogs' trigger, so that nothing remains when the deletion returns. */
export async function deleteUserData(userId: string): Promise<void> {
  await deleteQueryResults(queryOwned('dogs', userId));
  await deleteQueryResults(queryOwned('photos', userId));
  await updateMatchIndex(userId);
}

export async function exportUserData(userId: string): Promise<Record<string, unknown>> {
  const [dogs, photos] = await Promise.all([
    queryOwned('dogs', userId).get(),
    queryOwned('photos', userId).get(),
  ]);
  return {
    dogs: dogs.docs.map(toPlainRecord),
    photos: photos.docs.map((photo) => ({
      path: getPhotoPath(photo.id),
      jpegBase64: (photo.get('jpeg') as Buffer).toString('base64'),
    })),
  };
}
