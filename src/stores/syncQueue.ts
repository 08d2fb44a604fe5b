import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { instantSchema } from '@domain/records/fields';

import { createSerialQueue } from '@/services/serialQueue';
import {
  readStoredItems,
  removeStoredItem,
  removeStoredUserItems,
  type StoredItem,
  writeStoredItem,
} from '@/services/sync/queueStorage';

import { useSessionStore, useUser } from './session';
import { parseAction, type SyncAction, syncActionTypeSchema } from './syncActions/registry';

export interface PendingItem {
  id: number;
  userId: string;
  createdAt: number;
  action: SyncAction;
}

interface SyncQueueState {
  isLoaded: boolean;
  /** The items of every user of the device, oldest first. */
  items: readonly PendingItem[];
  nextId: number;
  /** The item being sent. */
  activeItemId: number | null;
  /** The item whose attempts keep failing, which blocks the later items. */
  stalledItemId: number | null;
  /** Incremented to make the runner try now instead of waiting for its backoff. */
  retryRequestCount: number;
}

const storedValueSchema = z.object({
  createdAt: instantSchema,
  type: syncActionTypeSchema,
  payload: z.unknown(),
});

export const useSyncQueueStore = create<SyncQueueState>(() => ({
  isLoaded: false,
  items: [],
  nextId: 1,
  activeItemId: null,
  stalledItemId: null,
  retryRequestCount: 0,
}));

/** Runs storage operations one at a time, so that memory and storage keep the same order. */
const runExclusively = createSerialQueue();

/** An unreadable item is skipped but stays in storage, where another release may be able to read it. */
function parseStoredItem({ id, userId, json }: StoredItem): PendingItem[] {
  try {
    const { createdAt, type, payload } = storedValueSchema.parse(JSON.parse(json));
    return [{ id, userId, createdAt, action: parseAction(type, payload) }];
  } catch (error) {
    console.warn(`Skipped the unreadable sync queue item ${id}`, error);
    return [];
  }
}

/** Reads the stored items, unless that has already succeeded. */
export function loadSyncQueue(): Promise<void> {
  return runExclusively(async () => {
    if (!useSyncQueueStore.getState().isLoaded) {
      const storedItems = await readStoredItems();
      useSyncQueueStore.setState({
        isLoaded: true,
        items: storedItems.flatMap(parseStoredItem),
        nextId: (storedItems.at(-1)?.id ?? 0) + 1,
      });
    }
  });
}

/** Stores an action of the signed-in user, then shows it. Rejects, and shows nothing, when storage fails. */
export async function enqueueAction({ type, payload }: SyncAction): Promise<void> {
  const userId = useSessionStore.getState().user?.id;
  if (userId === undefined) {
    throw new Error(`Action ${type} requires a signed-in user`);
  }
  const action = parseAction(type, payload);
  await loadSyncQueue();
  await runExclusively(async () => {
    const item = { id: useSyncQueueStore.getState().nextId, userId, createdAt: Date.now(), action };
    await writeStoredItem({ ...item, json: JSON.stringify({ createdAt: item.createdAt, ...action }) });
    useSyncQueueStore.setState(({ items }) => ({ items: [...items, item], nextId: item.id + 1 }));
  });
}

export function removeItem(item: PendingItem): Promise<void> {
  return runExclusively(async () => {
    await removeStoredItem(item);
    useSyncQueueStore.setState(({ items }) => ({ items: items.filter(({ id }) => id !== item.id) }));
  });
}

export function discardUserItems(userId: string): Promise<void> {
  return runExclusively(async () => {
    await removeStoredUserItems(userId);
    useSyncQueueStore.setState(({ items }) => ({ items: items.filter((item) => item.userId !== userId) }));
  });
}

export function requestRetry(): void {
  useSyncQueueStore.setState(({ retryRequestCount }) => ({ retryRequestCount: retryRequestCount + 1 }));
}

/** Returns the signed-in user's items, oldest first. */
export function usePendingItems(): readonly PendingItem[] {
  const userId = useUser()?.id;
  return useSyncQueueStore(useShallow(({ items }) => items.filter((item) => item.userId === userId)));
}
