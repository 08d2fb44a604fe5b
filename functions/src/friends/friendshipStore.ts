import { type DocumentReference, Filter, type Query, type Transaction } from 'firebase-admin/firestore';

import { getBlockId } from '../../../domain/friends/block';
import { type Friendship, friendshipSchema, getFriendshipId } from '../../../domain/friends/friendship';
import { toPlainRecord } from '../../../domain/records/toPlainRecord';
import { firestore } from '../runtime/firebaseAdmin';

export function getFriendshipReference(userId: string, otherUserId: string): DocumentReference {
  return firestore.collection('friendships').doc(getFriendshipId(userId, otherUserId));
}

export function getBlockReference(blockerId: string, blockedId: string): DocumentReference {
  return firestore.collection('blocks').doc(getBlockId(blockerId, blockedId));
}

export function getFriendshipsQuery(userId: string): Query {
  return firestore
    .collection('friendships')
    .where(Filter.or(Filter.where('fromUserId', '==', userId), Filter.where('toUserId', '==', userId)));
}

/** Matches the blocks by `userId` and those against `userId`. */
export function getBlocksQuery(userId: string): Query {
  return firestore
    .collection('blocks')
    .where(Filter.or(Filter.where('blockerId', '==', userId), Filter.where('blockedId', '==', userId)));
}

export async function readFriendship(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<Friendship | null> {
  const snapshot = await transaction.get(reference);
  return snapshot.exists ? friendshipSchema.parse(toPlainRecord(snapshot)) : null;
}
