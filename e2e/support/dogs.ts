import path from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../../dev/processes/childProcesses';
import { insertDog } from '../../testing/emulator/dogs';
import { createUser } from './accounts';

export { createIsolatedPosition } from '../../testing/emulator/dogs';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'assets/illustrations/dog-husky.webp');

/**
 * Creates a user with one visible dog, and returns the result of `createUser` plus `dogId`.
 * Owners at the same `position` match. Open the app there too, with `{ device: { position } }`,
 * because the matches screen stores the phone's position.
 */
export async function createDogOwner({ displayName = 'Camille', position = undefined, dog = {} } = {}) {
  const user = await createUser({ displayName });
  return { ...user, dogId: await insertDog(user.userId, { ...dog, position }) };
}

/** Chooses a photo in the open dog editor: a 3000-pixel JPEG, so that the app has to resize it. */
export async function chooseDogPhoto(page) {
  const buffer = await sharp(PHOTO_PATH).resize(3000).jpeg().toBuffer();
  await page.getByRole('button', { name: 'Ajouter une photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choisir dans la galerie' }).click();
  await (await fileChooser).setFiles({ name: 'dog.jpg', mimeType: 'image/jpeg', buffer });
}
