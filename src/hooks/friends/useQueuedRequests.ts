import { type PendingItem, usePendingItems, useSyncQueueStore } from '@/stores/syncQueue';

export interface QueuedRequest {
  item: PendingItem;
  toUserId: string;
  displayName: string;
  isSending: boolean;
}

/** The signed-in user's friend requests that the server has not confirmed yet. */
export function useQueuedRequests(): QueuedRequest[] {
  const activeItemId = useSyncQueueStore((state) => state.activeItemId);
  return usePendingItems().flatMap((item) =>
    item.action.type === 'requestFriend'
      ? [{ item, isSending: item.id === activeItemId, ...item.action.payload }]
      : [],
  );
}
