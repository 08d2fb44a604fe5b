import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import {
  MAX_PHOTO_BASE64_LENGTH,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_SIDE_PIXELS,
} from '@domain/photos/uploadPhotoContract';

/** Tried in order, until the JPEG is small enough. */
const SIDE_LIMITS_PIXELS = [MAX_PHOTO_SIDE_PIXELS, 960, 720, 480];
const JPEG_QUALITY = 0.7;

/** A context holds a decoded bitmap in native memory until it is released. */
function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function encodeJpeg(original: ImageRef, sideLimit: number): Promise<string | undefined> {
  const scale = Math.min(1, sideLimit / Math.max(original.width, original.height));
  const width = Math.round(original.width * scale);
  const image = await renderImage(ImageManipulator.manipulate(original).resize({ width }));
  const { base64 } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
  return base64;
}

/** Returns a base64 JPEG of at most `MAX_PHOTO_BYTES`. Re-encoding drops the GPS position and other metadata. */
export async function resizePhoto(uri: string): Promise<string> {
  // The size is read from the decoded image, because the picker can report a width and a height of 0.
  const original = await renderImage(ImageManipulator.manipulate(uri));
  try {
    for (const sideLimit of SIDE_LIMITS_PIXELS) {
      const base64 = await encodeJpeg(original, sideLimit);
      if (base64 !== undefined && base64.length <= MAX_PHOTO_BASE64_LENGTH) {
        return base64;
      }
    }
    throw new Error(`The image at ${uri} did not compress to ${MAX_PHOTO_BYTES} bytes`);
  } finally {
    original.release();
  }
}
