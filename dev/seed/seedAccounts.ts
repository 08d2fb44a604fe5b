import { Timestamp } from 'firebase-admin/firestore';

import type { SeedContext } from './context';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

export async function seedAccounts({ auth, firestore, now }: SeedContext): Promise<string> {
  const logins = Object.values(TEST_LOGINS);
  // Deleting first lets the seed run again on emulators that already hold these users.
  await auth.deleteUsers(logins.map(({ userId }) => userId));
  for (const { userId, email, displayName, isEditor } of logins) {
    await auth.createUser({ uid: userId, email, password: TEST_PASSWORD, emailVerified: true });
    await auth.setCustomUserClaims(userId, isEditor ? { editor: true } : null);
    await firestore.doc(`deletedUsers/${userId}`).delete();
    await firestore.doc(`users/${userId}`).set({
      displayName,
      locale: 'fr',
      alertsEnabled: true,
      approxLocation: null,
      createdAt: Timestamp.fromMillis(now),
    });
  }
  return `${logins.length} test logins`;
}
