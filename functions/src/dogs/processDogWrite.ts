import { onDocumentWritten } from 'firebase-functions/firestore';

import { cityConfig } from '../../../domain/cityConfig';
import { getDogOwnerId } from '../../../domain/dogs/dog';
import { photoPathSchema } from '../../../domain/photos/photoPath';
import { updateMatchIndex } from '../matches/matchIndex';
import { deletePhotos, retainPhotos } from '../photos/photoStore';
import { firestore } from '../runtime/firebaseAdmin';

/** Decides from the owner's stored dogs, because events can arrive out of order and two dogs can share a photo. */
async function updatePhotos(ownerId: string, photoPaths: string[]): Promise<void> {
  const { docs } = await firestore.collection('dogs').where('ownerId', '==', ownerId).get();
  const isAttached = (photoPath: string): boolean => docs.some((dog) => dog.get('photoUrl') === photoPath);
  await retainPhotos(photoPaths.filter(isAttached), ownerId);
  await deletePhotos(
    photoPaths.filter((photoPath) => !isAttached(photoPath)),
    ownerId,
  );
}

export const processDogWrite = onDocumentWritten(
  { document: 'dogs/{dogId}', region: cityConfig.functionsRegion, retry: true },
  async ({ data, params }) => {
    const ownerId = getDogOwnerId(params.dogId);
    const photoPaths = [data?.before, data?.after].map(
      (dog) => photoPathSchema.safeParse(dog?.get('photoUrl')).data,
    );
    if (photoPaths[0] !== photoPaths[1]) {
      await updatePhotos(
        ownerId,
        photoPaths.filter((photoPath) => photoPath !== undefined),
      );
    }
    await updateMatchIndex(ownerId);
  },
);
