import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import {
  MAX_PHOTO_BASE64_LENGTH,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_SIDE_PIXELS,
} from '@domain/photos/uploadPhotoContract';

import type { PickedPhoto } from './pickPhoto';

/** Tried in order, until the JPEG is small enough. */
const SIDE_LIMITS_PIXELS = [MAX_PHOTO_SIDE_PIXELS, 960, 720, 480];
const JPEG_QUALITY = 0.7;

/** Returns a base64 JPEG of at most `MAX_PHOTO_BYTES`. Re-encoding drops the GPS position and other metadata. */
export async function resizePhoto({ uri, width, height }: PickedPhoto): Promise<string> {
  for (const sideLimit of SIDE_LIMITS_PIXELS) {
    const scale = Math.min(1, sideLimit / Math.max(width, height));
    const image = await ImageManipulator.manipulate(uri)
      .resize({ width: Math.round(width * scale) })
      .renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (base64 !== undefined && base64.length <= MAX_PHOTO_BASE64_LENGTH) {
      return base64;
    }
  }
  throw new Error(`A ${width} × ${height} image did not compress to ${MAX_PHOTO_BYTES} bytes`);
}
