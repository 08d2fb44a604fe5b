import type { User } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';

import type { Backend } from '../backend/backend';
import { withTimeout } from '../withTimeout';

/** Throws unless the next request is sent as `userId`. Call it between the requests of one action. */
export function requireAuthUser({ auth: { currentUser } }: Backend, userId: string): User {
  if (currentUser?.uid !== userId) {
    throw new Error(`auth.currentUser.uid must be ${userId}, received ${currentUser?.uid}`);
  }
  return currentUser;
}

/** Rejects unless the server accepts the session of `userId`, which the rules require to read the profile. */
export async function verifySession(backend: Backend, userId: string): Promise<void> {
  await withTimeout(requireAuthUser(backend, userId).getIdToken(true));
  await withTimeout(getDoc(doc(backend.firestore, 'users', userId)));
}
