import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MAGIC_LINK_LIFETIME_MINUTES } from '../../../domain/accounts/magicLink';
import { instantSchema } from '../../../domain/records/fields';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { deleteQueryResults } from '../runtime/deleteQueryResults';
import { firestore } from '../runtime/firebaseAdmin';
import { hashText } from '../runtime/hashText';

const magicLinkSchema = z.object({ email: z.string(), expiresAt: instantSchema });

const magicLinks = firestore.collection('magicLinks');

export async function createMagicLinkToken(email: string): Promise<string> {
  const token = randomBytes(32).toString('hex');
  const expiresAt = Timestamp.fromMillis(Date.now() + MAGIC_LINK_LIFETIME_MINUTES * 60_000);
  await magicLinks.doc(hashText(token)).create({ email, expiresAt });
  return token;
}

/** Returns the address that `token` was sent to, or null when it is unknown, used or expired. */
export function consumeMagicLinkToken(token: string): Promise<string | null> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(magicLinks.doc(hashText(token)));
    if (!snapshot.exists) {
      return null;
    }
    transaction.delete(snapshot.ref);
    const { email, expiresAt } = magicLinkSchema.parse(toPlainRecord(snapshot));
    return expiresAt > Date.now() ? email : null;
  });
}

export function deleteMagicLinkTokens(email: string): Promise<void> {
  return deleteQueryResults(magicLinks.where('email', '==', email));
}
