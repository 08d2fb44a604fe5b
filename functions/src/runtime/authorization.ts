import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import { auth, firestore } from './firebaseAdmin';

/**
 * Returns the caller's user id. An ID token stays valid for an hour after its account is deleted or
 * its sessions are revoked, so both are checked here, as `isSignedIn` does in firestore.rules.
 */
export async function requireUserId(request: CallableRequest<unknown>): Promise<string> {
  if (request.auth === undefined) {
    throw new HttpsError('unauthenticated', 'request.auth is missing');
  }
  const { uid, token } = request.auth;
  const [tombstone, revocation] = await firestore.getAll(
    firestore.doc(`deletedUsers/${uid}`),
    firestore.doc(`sessionRevocations/${uid}`),
  );
  const minAuthTimeSeconds = Number(revocation?.get('minAuthTimeSeconds') ?? 0);
  if (tombstone?.exists || token.auth_time < minAuthTimeSeconds) {
    throw new HttpsError('permission-denied', `The session of user ${uid} is revoked`, {
      reason: 'sessionRevoked',
    });
  }
  return uid;
}

/** Reads the claim from the account, because a revoked editor's ID token still carries it. */
export async function requireEditorId(request: CallableRequest<unknown>): Promise<string> {
  const userId = await requireUserId(request);
  const { customClaims } = await auth.getUser(userId);
  if (customClaims?.editor !== true) {
    throw new HttpsError('permission-denied', `User ${userId} does not have the editor claim`);
  }
  return userId;
}
