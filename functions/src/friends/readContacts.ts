import { isVisibleForMatching } from '../../../domain/dogs/dog';
import { toPublicDog } from '../../../domain/dogs/toPublicDog';
import type { Contact } from '../../../domain/friends/network';
import { readDisplayNames } from '../accounts/readDisplayNames';
import { readDogs } from '../dogs/readDogs';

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
