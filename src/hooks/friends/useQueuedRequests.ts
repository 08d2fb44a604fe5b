import { type PendingItem, usePendingItems } from '@/stores/syncQueue';

export interface QueuedRequest {
  item: PendingItem;
  toUserId: string;
  displayName: string;
}

/** The signed-in user's friend requests that the server has not confirmed yet. */
export function useQueuedRequests(): QueuedRequest[] {
  return usePendingItems().flatMap((item) =>
    item.action.type === 'requestFriend' ? [{ item, ...item.action.payload }] : [],
  );
}
