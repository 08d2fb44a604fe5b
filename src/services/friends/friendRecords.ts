import { collection, limit, query, Timestamp, where } from 'firebase/firestore/lite';

import { type Block, blockSchema } from '@domain/friends/block';
import { friendshipSchema } from '@domain/friends/friendship';

import type { Backend } from '../backend/backend';
import { fetchRecords } from '../backend/fetchRecords';

/** Returns the most recent block first. */
export async function fetchBlocks(backend: Backend, blockerId: string): Promise<Block[]> {
  const blocksQuery = query(collection(backend.firestore, 'blocks'), where('blockerId', '==', blockerId));
  const blocks = await fetchRecords(blocksQuery, blockSchema);
  return blocks.sort((a, b) => b.createdAt - a.createdAt);
}

/** Returns the id of a user who scanned the code of `ownerId` after `sinceAt`. Reads one document at most. */
export async function fetchScannerId(
  backend: Backend,
  ownerId: string,
  sinceAt: number,
): Promise<string | null> {
  const scanQuery = query(
    collection(backend.firestore, 'friendships'),
    where('toUserId', '==', ownerId),
    where('status', '==', 'accepted'),
    where('createdAt', '>', Timestamp.fromMillis(sinceAt)),
    limit(1),
  );
  const [friendship] = await fetchRecords(scanQuery, friendshipSchema);
  return friendship?.fromUserId ?? null;
}
