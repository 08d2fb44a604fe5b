import { isVisibleForMatching, toPublicDog } from '../../../domain/dogs/dog';
import type { Contact } from '../../../domain/friends/network';
import { readDogs } from '../dogs/readDogs';
import { firestore } from '../runtime/firebaseAdmin';

/** Returns the display name of each user who has a profile, by user id. */
export async function readDisplayNames(userIds: readonly string[]): Promise<Map<string, string>> {
  // `getAll` rejects an empty argument list.
  if (userIds.length === 0) {
    return new Map();
  }
  const references = userIds.map((userId) => firestore.doc(`users/${userId}`));
  const profiles = await firestore.getAll(...references, { fieldMask: ['displayName'] });
  return new Map(
    profiles
      .filter(({ exists }) => exists)
      .map((profile) => [profile.id, String(profile.get('displayName'))]),
  );
}

/** Skips users without a profile. Only a friend's contact includes the dogs that are hidden from matching. */
export async function readContacts(
  users: readonly { userId: string; isFriend: boolean }[],
): Promise<Contact[]> {
  const userIds = users.map(({ userId }) => userId);
  const [displayNames, dogs] = await Promise.all([readDisplayNames(userIds), readDogs(userIds)]);

  return users.flatMap(({ userId, isFriend }) => {
    const displayName = displayNames.get(userId);
    const visibleDogs = dogs
      .filter((dog) => dog.ownerId === userId && (isFriend || isVisibleForMatching(dog)))
      .map((dog) => toPublicDog(dog, Date.now()));
    return displayName === undefined ? [] : [{ userId, displayName, dogs: visibleDogs }];
  });
}
