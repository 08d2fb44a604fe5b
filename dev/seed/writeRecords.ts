import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { SeedContext } from './context';

const BATCH_SIZE = 400;

function toFirestoreValue(key: string, value: unknown): unknown {
  if (key === 'updatedAt') {
    return FieldValue.serverTimestamp();
  }
  return key.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value;
}

/** Creates or replaces one document per record. `…At` numbers become Timestamps, `updatedAt` the server's. */
export async function writeRecords(
  { firestore }: SeedContext,
  collectionName: string,
  records: readonly { id: string }[],
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { id, ...fields } of records.slice(startIndex, startIndex + BATCH_SIZE)) {
      const entries = Object.entries(fields).map(
        ([key, value]) => [key, toFirestoreValue(key, value)] as const,
      );
      batch.set(firestore.collection(collectionName).doc(id), Object.fromEntries(entries));
    }
    await batch.commit();
  }
}
