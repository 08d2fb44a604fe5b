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
      .filter((profile) => typeof profile.get('displayName') === 'string')
      .map((profile) => [profile.id, String(profile.get('displayName'))]),
  );
}
