import { friendshipSchema, getOtherUserId, listCooldowns } from '../../../domain/friends/friendship';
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

  const cooldowns = listCooldowns(friendships, userId, now);
  const network: Network = { friends: [], receivedRequests: [], sentRequests: [], cooldowns };
  for (const friendship of friendships) {
    const contact = contactsById.get(getOtherUserId(friendship, userId));
    if (contact !== undefined && friendship.status === 'accepted') {
      network.friends.push(contact);
    } else if (contact !== undefined) {
      const requests = friendship.toUserId === userId ? network.receivedRequests : network.sentRequests;
      requests.push({ ...contact, createdAt: friendship.createdAt });
    }
  }
  network.friends.sort((a, b) => a.displayName.localeCompare(b.displayName, 'fr'));
  return network;
}
