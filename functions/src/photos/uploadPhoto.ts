import { millisecondsInDay } from 'date-fns/constants';
import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { uploadPhotoContract } from '../../../domain/photos/uploadPhotoContract';
import { requireEditorId, requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { consumeRateLimit } from '../runtime/rateLimit';
import { insertPhoto } from './photoStore';
import { reencodeJpeg } from './reencodeJpeg';

const RATE_LIMITS = {
  dog: { name: 'dogPhoto', maxCount: 20, windowMs: millisecondsInDay },
  place: { name: 'placePhoto', maxCount: 500, windowMs: millisecondsInDay },
};

const placeUploadSchema = z.object({ subject: z.literal('place') });

function requireUploaderId(request: CallableRequest<unknown>): Promise<string> {
  return placeUploadSchema.safeParse(request.data).success
    ? requireEditorId(request)
    : requireUserId(request);
}

export const uploadPhoto = defineCallable({
  contract: uploadPhotoContract,
  authorize: requireUploaderId,
  options: { memory: '512MiB' },
  handle: async ({ subject, jpegBase64 }, userId) => {
    await consumeRateLimit(RATE_LIMITS[subject], userId);
    const jpeg = await reencodeJpeg(Buffer.from(jpegBase64, 'base64'));
    return { photoPath: await insertPhoto(jpeg, subject === 'dog' ? userId : null) };
  },
});
