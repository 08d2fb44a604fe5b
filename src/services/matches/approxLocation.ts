import { doc, updateDoc } from 'firebase/firestore/lite';

import type { UserProfile } from '@domain/accounts/userProfile';

import type { Backend } from '../backend/backend';
import { withTimeout } from '../withTimeout';

export function saveApproxLocation(
  { firestore }: Backend,
  userId: string,
  approxLocation: UserProfile['approxLocation'],
): Promise<void> {
  return withTimeout(updateDoc(doc(firestore, 'users', userId), { approxLocation }));
}
