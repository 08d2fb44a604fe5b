import { blockSchema } from '../../../domain/friends/block';
import { friendshipSchema, listCooldowns } from '../../../domain/friends/friendship';
import type { Relations } from '../../../domain/friends/relations';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { readDisplayNames } from '../accounts/readDisplayNames';
import { readExcludedOwnerIds } from '../matches/excludedOwners';
import { getBlocksQuery, getFriendshipsQuery } from './friendshipStore';

/** The match exclusions list the user's friends and blocks in one document. */
async function readFriendIds(userId: string): Promise<string[]> {
  const [ownerIds, { docs }] = await Promise.all([
    readExcludedOwnerIds(userId),
    getBlocksQuery(userId).get(),
  ]);
  const blocks = parseDocuments(blockSchema, docs);
  const blockUserIds = new Set(blocks.flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]));
  return [...ownerIds].filter((ownerId) => !blockUserIds.has(ownerId));
}

/** Its number of reads does not depend on the number of friends. */
export async function readRelations(userId: string, now: number): Promise<Relations> {
  const [friendIds, { docs }] = await Promise.all([
    readFriendIds(userId),
    getFriendshipsQuery(userId).where('status', 'in', ['pending', 'declined']).get(),
  ]);
  const friendships = parseDocuments(friendshipSchema, docs);
  const requests = friendships.filter(({ status }) => status === 'pending');
  const receivedRequests = requests.filter(({ toUserId }) => toUserId === userId);
  const displayNames = await readDisplayNames(receivedRequests.map(({ fromUserId }) => fromUserId));

  return {
    friendIds,
    recipientIds: requests.filter(({ fromUserId }) => fromUserId === userId).map(({ toUserId }) => toUserId),
    receivedRequests: receivedRequests.flatMap(({ fromUserId, createdAt }) => {
      const displayName = displayNames.get(fromUserId);
      return displayName === undefined ? [] : { userId: fromUserId, displayName, createdAt };
    }),
    cooldowns: listCooldowns(friendships, userId, now),
  };
}
