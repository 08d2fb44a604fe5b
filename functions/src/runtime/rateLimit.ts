import { type DocumentReference, FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { deleteQueryResults } from './deleteQueryResults';
import { firestore } from './firebaseAdmin';
import { hashText } from './hashText';

export interface RateLimit {
  /** Separates the counters of two limits that use the same key. */
  name: string;
  maxCount: number;
  windowMs: number;
}

const counters = firestore.collection('rateLimits');

function getCounterReference(name: string, keyHash: string): DocumentReference {
  return counters.doc(`${name}_${keyHash}`);
}

/**
 * Counts one request for `key`, and rejects with "resource-exhausted" beyond `maxCount` in a window.
 * Only the key's hash is stored. Account deletion removes the counters keyed by the user's id or e-mail.
 */
export async function consumeRateLimit({ name, maxCount, windowMs }: RateLimit, key: string): Promise<void> {
  const keyHash = hashText(key);
  const reference = getCounterReference(name, keyHash);
  await firestore.runTransaction(async (transaction) => {
    const counter = await transaction.get(reference);
    const expiresAt: unknown = counter.get('expiresAt');
    // The TTL policy deletes a counter up to a day after it expires.
    const isWindowOpen = expiresAt instanceof Timestamp && expiresAt.toMillis() > Date.now();
    if (!isWindowOpen) {
      transaction.set(reference, {
        keyHash,
        count: 1,
        expiresAt: Timestamp.fromMillis(Date.now() + windowMs),
      });
    } else if (Number(counter.get('count')) < maxCount) {
      transaction.update(reference, { count: FieldValue.increment(1) });
    } else {
      throw new HttpsError('resource-exhausted', `${name} allows ${maxCount} requests in ${windowMs} ms`, {
        reason: 'rateLimited',
      });
    }
  });
}

/** Subtracts the request that `consumeRateLimit` counted, after a failure that is not the caller's. */
export async function refundRateLimit({ name }: RateLimit, key: string): Promise<void> {
  await getCounterReference(name, hashText(key)).update({ count: FieldValue.increment(-1) });
}

export function deleteRateLimitCounters(key: string): Promise<void> {
  return deleteQueryResults(counters.where('keyHash', '==', hashText(key)));
}
