import { insertDog } from '../../testing/emulator/dogs';
import { createUser } from './accounts';

export { createIsolatedPosition } from '../../testing/emulator/dogs';

/**
 * Creates a user with one visible dog, and returns the result of `createUser` plus `dogId`.
 * Owners at the same `position` match. Open the app there too, with `{ device: { position } }`,
 * because the matches screen stores the phone's position.
 */
export async function createDogOwner({ displayName = 'Camille', position = undefined, dog = {} } = {}) {
  const user = await createUser({ displayName });
  return { ...user, dogId: await insertDog(user.userId, { ...dog, position }) };
}
