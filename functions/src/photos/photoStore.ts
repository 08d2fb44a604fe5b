import { type DocumentReference, FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getPhotoId, getPhotoPath } from '../../../domain/photos/photoPath';
import { firestore } from '../runtime/firebaseAdmin';

const UNATTACHED_LIFETIME_MS = 24 * 60 * 60 * 1000;

const photos = firestore.collection('photos');

/** Returns the new photo's path. A TTL policy deletes it unless `retainPhotos` is called within a day. */
export async function insertPhoto(jpeg: Buffer, ownerId: string | null): Promise<string> {
  const { id } = await photos.add({
    ownerId,
    jpeg,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: Timestamp.fromMillis(Date.now() + UNATTACHED_LIFETIME_MS),
  });
  return getPhotoPath(id);
}

/** A record can name any photo, so `write` is applied only to those that exist and belong to `ownerId`. */
async function writeOwnedPhotos(
  photoPaths: readonly string[],
  ownerId: string | null,
  write: (transaction: Transaction, reference: DocumentReference) => void,
): Promise<void> {
  if (photoPaths.length === 0) {
    return;
  }
  const references = photoPaths.map((photoPath) => photos.doc(getPhotoId(photoPath)));
  await firestore.runTransaction(async (transaction) => {
    for (const photo of await transaction.getAll(...references, { fieldMask: ['ownerId'] })) {
      if (photo.get('ownerId') === ownerId) {
        write(transaction, photo.ref);
      }
    }
  });
}

/** Cancels the expiry of photos that a record now uses. `ownerId` is null for a place's photos. */
export function retainPhotos(photoPaths: readonly string[], ownerId: string | null): Promise<void> {
  return writeOwnedPhotos(photoPaths, ownerId, (transaction, reference) =>
    transaction.update(reference, { expiresAt: FieldValue.delete() }),
  );
}

/** Deletes photos that no record uses any more. `ownerId` is null for a place's photos. */
export function deletePhotos(photoPaths: readonly string[], ownerId: string | null): Promise<void> {
  return writeOwnedPhotos(photoPaths, ownerId, (transaction, reference) => transaction.delete(reference));
}
