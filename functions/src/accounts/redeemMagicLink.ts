import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { UserRecord } from 'firebase-admin/auth';

import { type MagicLinkRefusal, redeemMagicLinkContract } from '../../../domain/accounts/accountContracts';
import { allowAnyone, defineCallable } from '../runtime/defineCallable';
import { auth, firestore } from '../runtime/firebaseAdmin';
import { createRefusal } from '../runtime/refusal';
import { consumeMagicLinkToken } from './magicLinkTokens';

async function findOrCreateUser(email: string): Promise<UserRecord> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0] ?? auth.createUser({ email, emailVerified: true });
}

/** Whoever set the password of an unverified account has not proven that the address is theirs. */
async function revokeUnverifiedAccess(userId: string): Promise<void> {
  await auth.updateUser(userId, { password: randomBytes(32).toString('base64') });
  await auth.revokeRefreshTokens(userId);

  // `auth_time` has a resolution of one second, so the current second is rejected too, and the new
  // session must not start before the next one.
  const minAuthTimeSeconds = Math.floor(Date.now() / 1000) + 1;
  await firestore.doc(`sessionRevocations/${userId}`).set({ minAuthTimeSeconds });
  await setTimeout(Math.max(0, minAuthTimeSeconds * 1000 - Date.now()));

  await auth.updateUser(userId, { emailVerified: true });
}

export const redeemMagicLink = defineCallable({
  contract: redeemMagicLinkContract,
  authorize: allowAnyone,
  async handle({ token }) {
    const email = await consumeMagicLinkToken(token);
    if (email === null) {
      throw createRefusal<MagicLinkRefusal>('invalidMagicLink', 'token is unknown, used or expired');
    }
    const { uid, emailVerified } = await findOrCreateUser(email);
    if (!emailVerified) {
      await revokeUnverifiedAccess(uid);
    }
    return { customToken: await auth.createCustomToken(uid), wasPasswordRevoked: !emailVerified };
  },
});
