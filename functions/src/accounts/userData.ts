import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { firestore } from '../runtime/firebaseAdmin';

export async function deleteUserData(userId: string): Promise<void> {
  await firestore.doc(`users/${userId}`).delete();
}

export async function exportUserData(userId: string): Promise<Record<string, unknown>> {
  const snapshot = await firestore.doc(`users/${userId}`).get();
  return { profile: snapshot.exists ? toPlainRecord(snapshot) : null };
}
