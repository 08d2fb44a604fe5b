import { z } from 'zod';

import { photoPathSchema } from './photoPath';

export const MAX_PHOTO_BYTES = 200_000;
export const MAX_PHOTO_BASE64_LENGTH = Math.floor(MAX_PHOTO_BYTES / 3) * 4;
export const MAX_PHOTO_SIDE_PIXELS = 1280;

export const uploadPhotoContract = {
  name: 'uploadPhoto',
  input: z.object({
    /** A dog's photo belongs to the caller. A place's photo has no owner, and needs an editor. */
    subject: z.enum(['dog', 'place']),
    jpegBase64: z.base64().min(1).max(MAX_PHOTO_BASE64_LENGTH),
  }),
  output: z.object({ photoPath: photoPathSchema }),
};

export type PhotoSubject = z.infer<typeof uploadPhotoContract.input>['subject'];
export type PhotoRefusalReason = 'invalidImage';
