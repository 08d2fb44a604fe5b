import sharp from 'sharp';

import { MAX_PHOTO_SIDE_PIXELS, type PhotoRefusalReason } from '../../../domain/photos/uploadPhotoContract';
import { createRefusal } from '../runtime/refusal';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 4096 * 4096;
const JPEG_QUALITY = 75;

/** Applies the EXIF orientation and returns a new JPEG without metadata. */
export async function reencodeJpeg(input: Buffer): Promise<Buffer> {
  // sharp would otherwise decode any format that it knows, SVG included.
  if (!input.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createRefusal<PhotoRefusalReason>(
      'invalidImage',
      'jpegBase64 does not start with the JPEG signature',
    );
  }
  try {
    return await sharp(input, { limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
      .toBuffer();
  } catch (error) {
    throw createRefusal<PhotoRefusalReason>('invalidImage', `jpegBase64 cannot be decoded: ${String(error)}`);
  }
}
