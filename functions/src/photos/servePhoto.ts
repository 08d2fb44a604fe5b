import { onRequest } from 'firebase-functions/https';

import { cityConfig } from '../../../domain/cityConfig';
import { getPhotoPath, photoPathSchema } from '../../../domain/photos/photoPath';
import { firestore } from '../runtime/firebaseAdmin';

/** A photo never changes. It is `private` so that no shared cache keeps it after its deletion. */
const CACHE_CONTROL = 'private, max-age=31536000, immutable';

async function readJpeg(photoId: string): Promise<Buffer | null> {
  if (!photoPathSchema.safeParse(getPhotoPath(photoId)).success) {
    return null;
  }
  const snapshot = await firestore.doc(`photos/${photoId}`).get();
  const jpeg: unknown = snapshot.get('jpeg');
  return Buffer.isBuffer(jpeg) ? jpeg : null;
}

export const servePhoto = onRequest(
  { region: cityConfig.functionsRegion, cors: true },
  async (request, response) => {
    response.set('X-Content-Type-Options', 'nosniff');
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const jpeg = await readJpeg(request.path.slice(1));
    if (jpeg === null) {
      response.sendStatus(404);
      return;
    }
    response.set('Cache-Control', CACHE_CONTROL).type('jpeg').send(jpeg);
  },
);
