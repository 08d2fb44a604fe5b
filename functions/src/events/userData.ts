import type { Query } from 'firebase-admin/firestore';

import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { deleteQueryResults } from '../runtime/deleteQueryResults';
import { firestore } from '../runtime/firebaseAdmin';

function querySavedEvents(userId: string): Query {
  return firestore.collection('savedEvents').where('userId', '==', userId);
}

export async function deleteUserData(userId: string): Promise<void> {
  await deleteQueryResults(querySavedEvents(userId));
}

export async function exportUserData(userId: string): Promise<Record<string, unknown>> {
  const { docs } = await querySavedEvents(userId).get();
  return { savedEvents: docs.map(toPlainRecord) };
}
