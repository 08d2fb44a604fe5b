import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';

import { type UserProfile, userProfileSchema } from '@domain/accounts/userProfile';

import { withTimeout } from '../withTimeout';
import type { Backend } from './backend';
import { fetchRecord } from './fetchRecords';

type ProfileFields = Omit<UserProfile, 'id' | 'createdAt'>;

export function fetchProfile({ firestore }: Backend, userId: string): Promise<UserProfile | null> {
  return fetchRecord(doc(firestore, 'users', userId), userProfileSchema);
}

/** Leaves an existing profile unchanged, so that a retry after a lost response succeeds. */
export async function createProfile(backend: Backend, userId: string, fields: ProfileFields): Promise<void> {
  if ((await fetchProfile(backend, userId)) === null) {
    await withTimeout(
      setDoc(doc(backend.firestore, 'users', userId), { ...fields, createdAt: serverTimestamp() }),
    );
  }
}

export function updateProfile(
  { firestore }: Backend,
  userId: string,
  changes: Partial<ProfileFields>,
): Promise<void> {
  return withTimeout(updateDoc(doc(firestore, 'users', userId), changes));
}
