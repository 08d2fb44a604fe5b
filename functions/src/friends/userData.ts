import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { deleteMatchExclusions } from '../matches/excludedOwners';
import { deleteQueryResults } from '../runtime/deleteQueryResults';
import { firestore } from '../runtime/firebaseAdmin';
import { getBlocksQuery, getFriendshipsQuery } from './friendshipStore';

export async function deleteUserData(userId: string): Promise<void> {
  await Promise.all([
    deleteQueryResults(firestore.collection('qrNonces').where('userId', '==', userId)),
    deleteQueryResults(getFriendshipsQuery(userId)),
    deleteQueryResults(getBlocksQuery(userId)),
  ]);
  await deleteMatchExclusions(userId);
}

/** Omits the blocks against the user, which belong to their authors and are never disclosed. */
export async function exportUserData(userId: string): Promise<Record<string, unknown>> {
  const [friendships, blocks] = await Promise.all([
    getFriendshipsQuery(userId).get(),
    firestore.collection('blocks').where('blockerId', '==', userId).get(),
  ]);
  return { friendships: friendships.docs.map(toPlainRecord), blocks: blocks.docs.map(toPlainRecord) };
}
