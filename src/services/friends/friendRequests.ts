import { doc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';

import { respondRequestContract } from '@domain/friends/friendContracts';
import { friendshipSchema, getFriendshipId } from '@domain/friends/friendship';

import type { Backend } from '../backend/backend';
import { isRefusal } from '../backend/backendErrors';
import { callFunction } from '../backend/callFunction';
import { fetchRecord } from '../backend/fetchRecords';
import { withTimeout } from '../withTimeout';

interface FriendRequest {
  toUserId: string;
  /** When the user asked, on the server's clock. A queued request can be sent much later. */
  requestedAt: number;
}

/**
 * Idempotent: it succeeds when the request has already arrived or been answered.
 * A pending request in the opposite direction is accepted, since both users want the friendship.
 */
export async function sendFriendRequest(
  backend: Backend,
  fromUserId: string,
  { toUserId, requestedAt }: FriendRequest,
): Promise<void> {
  const friendshipId = getFriendshipId(fromUserId, toUserId);
  const reference = doc(backend.firestore, 'friendships', friendshipId);

  // The rules would accept a duplicate that stayed in the queue for longer than the cooldown.
  const previous = await fetchRecord(reference, friendshipSchema);
  if (previous?.status === 'declined' && (previous.respondedAt ?? 0) >= requestedAt) {
    return;
  }

  const request = {
    fromUserId,
    toUserId,
    status: 'pending',
    createdAt: serverTimestamp(),
    respondedAt: null,
  };
  try {
    await withTimeout(writeBatch(backend.firestore).set(reference, request).commit());
  } catch (error) {
    const current = isRefusal(error) ? await fetchRecord(reference, friendshipSchema) : null;
    if (current === null || current.status === 'declined') {
      throw error;
    }
    if (current.status === 'pending' && current.toUserId === fromUserId) {
      await callFunction(backend, respondRequestContract, { friendshipId, response: 'accept' });
    }
  }
}
