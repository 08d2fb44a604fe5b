import type { Query } from 'firebase-admin/firestore';

import { firestore } from '../runtime/firebaseAdmin';

async function readUserIds(query: Query, field: string): Promise<string[]> {
  const { docs } = await query.select(field).get();
  return docs.map((document) => String(document.get(field)));
}

/** Returns the ids of the user's friends, and of those with a block in either direction. */
export async function readExcludedOwnerIds(userId: string): Promise<Set<string>> {
  const friendships = firestore.collection('friendships').where('status', '==', 'accepted');
  const blocks = firestore.collection('blocks');
  const idLists = await Promise.all([
    readUserIds(friendships.where('fromUserId', '==', userId), 'toUserId'),
    readUserIds(friendships.where('toUserId', '==', userId), 'fromUserId'),
    readUserIds(blocks.where('blockerId', '==', userId), 'blockedId'),
    readUserIds(blocks.where('blockedId', '==', userId), 'blockerId'),
  ]);
  return new Set(idLists.flat());
}
