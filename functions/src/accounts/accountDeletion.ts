import { Timestamp } from 'firebase-admin/firestore';
import type { CallableOptions, CallableRequest } from 'firebase-functions/https';

import { auth, firestore } from '../runtime/firebaseAdmin';
import { deleteRateLimitCounters } from '../runtime/rateLimit';
import { deleteMagicLinkTokens } from './magicLinkTokens';
import { USER_DATA_MODULES } from './userDataModules';

/** Longer than the hour for which an ID token stays valid. */
const TOMBSTONE_LIFETIME_MS = 24 * 60 * 60_000;

export const DELETION_OPTIONS: CallableOptions = { timeoutSeconds: 300 };

const tombstones = firestore.collection('deletedUsers');

/** Returns the caller's user id if their deletion has started, in which case `requireUserId` rejects them. */
export async function findDeletedUserId({ auth: caller }: CallableRequest<unknown>): Promise<string | null> {
  return caller !== undefined && (await tombstones.doc(caller.uid).get()).exists ? caller.uid : null;
}

/** Idempotent. The auth user is deleted last, so that after a failure its owner can still sign in and resume. */
export async function deleteUserAccount(userId: string): Promise<void> {
  // The tombstone comes first, so that no write can follow the module that would have removed it.
  await tombstones.doc(userId).set({}, { merge: true });

  for (const userDataModule of USER_DATA_MODULES) {
    await userDataModule.deleteUserData(userId);
  }
  await deleteRateLimitCounters(userId);
  await firestore.doc(`sessionRevocations/${userId}`).delete();

  const [user] = (await auth.getUsers([{ uid: userId }])).users;
  if (user?.email !== undefined) {
    await Promise.all([deleteRateLimitCounters(user.email), deleteMagicLinkTokens(user.email)]);
  }
  // Unlike `deleteUser`, this succeeds when the user no longer exists.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors[0] !== undefined) {
    throw new Error(`Failed to delete auth user ${userId}: ${errors[0].error.message}`);
  }

  // Only a completed deletion expires.
  await tombstones.doc(userId).set({ expiresAt: Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFETIME_MS) });
}
