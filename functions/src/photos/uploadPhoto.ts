import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { uploadPhotoContract } from '../../../domain/photos/uploadPhotoContract';
import { requireEditorId, requireUserId } from '../runtime/authorization';
import { defineCallable } from '../runtime/defineCallable';
import { consumeRateLimit } from '../runtime/rateLimit';
import { insertPhoto } from './photoStore';
import { reencodeJpeg } from './reencodeJpeg';

const DAY_MS = 24 * 60 * 60 * 1000;

const RATE_LIMITS = {
  dog: { name: 'dogPhoto', maxCount: 20, windowMs: DAY_MS },
  place: { name: 'placePhoto', maxCount: 500, windowMs: DAY_MS },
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
