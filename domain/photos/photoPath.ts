import { z } from 'zod';

/** A photo's path relative to the functions' address, so that a record cannot name another host. */
export const photoPathSchema = z.string().regex(/^servePhoto\/[A-Za-z0-9]{20}$/);

export function getPhotoPath(photoId: string): string {
  return `servePhoto/${photoId}`;
}

export function getPhotoId(photoPath: string): string {
  return photoPath.slice(photoPath.indexOf('/') + 1);
}
