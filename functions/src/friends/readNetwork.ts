import { friendshipSchema, getCooldownEnd, getOtherUserId } from '../../../domain/friends/friendship';
import type { Network } from '../../../domain/friends/network';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { getFriendshipsQuery } from './friendshipStore';
import { readContacts } from './readContacts';

/** Returns the friends in alphabetical order, and the requests from newest to oldest. */
export async function readNetwork(userId: string, now: number): Promise<Network> {
  const { docs } = await getFriendshipsQuery(userId).get();
  const friendships = parseDocuments(friendshipSchema, docs).sort((a, b) => b.createdAt - a.createdAt);
  const contacts = await readContacts(
    friendships
      .filter(({ status }) => status !== 'declined')
      .map((friendship) => ({
        userId: getOtherUserId(friendship, userId),
        isFriend: friendship.status === 'accepted',
      })),
  );
  const contactsById = new Map(contacts.map((contact) => [contact.userId, contact]));

  const network: Network = { friends: [], receivedRequests: [], sentRequests: [], cooldowns: [] };
  for (const friendship of friendships) {
    const otherUserId = getOtherUserId(friendship, userId);
    const contact = contactsById.get(otherUserId);
    const endsAt = getCooldownEnd(friendship);
    if (endsAt !== null && endsAt >= now) {
      network.cooldowns.push({ userId: otherUserId, endsAt });
    } else if (contact !== undefined && friendship.status === 'accepted') {
      network.friends.push(contact);
    } else if (contact !== undefined) {
      const requests = friendship.toUserId === userId ? network.receivedRequests : network.sentRequests;
      requests.push({ ...contact, createdAt: friendship.createdAt });
    }
  }
  network.friends.sort((a, b) => a.displayName.localeCompare(b.displayName, 'fr'));
  return network;
}
