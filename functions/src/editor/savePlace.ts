import type { SaveTarget } from '../../../domain/editor/saveContentContract';
import { getPhotoId } from '../../../domain/photos/photoPath';
import { type PlaceFields, placeFieldsSchema } from '../../../domain/places/place';
import { deletePhotos, retainPhotos } from '../photos/photoStore';
import { firestore } from '../runtime/firebaseAdmin';
import { writeVersionedContent } from './writeVersionedContent';

/** A form can still list a photo that another editor has removed, or that has expired. */
async function filterExistingPhotos(photoPaths: readonly string[]): Promise<string[]> {
  if (photoPaths.length === 0) {
    return [];
  }
  const references = photoPaths.map((photoPath) => firestore.doc(`photos/${getPhotoId(photoPath)}`));
  const photos = await firestore.getAll(...references, { fieldMask: [] });
  return photoPaths.filter((_photoPath, index) => photos[index]?.exists);
}

async function deletePhotoIfUnused(photoPath: string): Promise<void> {
  const places = await firestore
    .collection('places')
    .where('photos', 'array-contains', photoPath)
    .limit(1)
    .get();
  if (places.empty) {
    await deletePhotos([photoPath], null);
  }
}

export async function savePlace(target: SaveTarget, fields: PlaceFields): Promise<void> {
  const photos = await filterExistingPhotos(fields.photos);
  const previousFields = await writeVersionedContent('places', target, { ...fields, photos });
  await retainPhotos(photos, null);
  const previousPhotos = placeFieldsSchema.shape.photos.parse(previousFields?.photos ?? []);
  await Promise.all(
    previousPhotos.filter((photoPath) => !photos.includes(photoPath)).map(deletePhotoIfUnused),
  );
}
