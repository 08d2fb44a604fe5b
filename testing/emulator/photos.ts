import sharp from 'sharp';

import { callFunction } from '@/services/backend/callFunction';

import { getPhotoId } from '../../domain/photos/photoPath';
import { uploadPhotoContract } from '../../domain/photos/uploadPhotoContract';
import { readRecord } from './admin';

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

/** Uploads `bytes`, by default a small JPEG, and returns the photo's path. */
export async function uploadPhoto(client, { subject = 'dog', bytes = undefined } = {}) {
  const jpegBase64 = (bytes ?? (await createImage().jpeg().toBuffer())).toString('base64');
  return (await callFunction(client, uploadPhotoContract, { subject, jpegBase64 })).photoPath;
}

export function readPhoto(photoPath) {
  return readRecord(`photos/${getPhotoId(photoPath)}`);
}
