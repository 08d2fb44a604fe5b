import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeItem } from '../storage/writeItem';

// One key per item, so that an unreadable item affects no other and no write replaces the whole queue.
const KEY_PREFIX = 'cabot/syncQueue/v1/';

interface ItemKey {
  userId: string;
  /** Unique on the device, and increasing in the order of the queue. */
  id: number;
}

export interface StoredItem extends ItemKey {
  json: string;
}

function getKey({ userId, id }: ItemKey): string {
  return `${KEY_PREFIX}${userId}/${id}`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the items of every user, oldest first. */
export async function readStoredItems(): Promise<StoredItem[]> {
  const entries = await AsyncStorage.multiGet(await listKeys(KEY_PREFIX));
  return entries
    .map(([key, json]) => {
      const [userId = '', id] = key.slice(KEY_PREFIX.length).split('/');
      return { userId, id: Number(id), json: json ?? '' };
    })
    .sort((left, right) => left.id - right.id);
}

export function writeStoredItem(item: StoredItem): Promise<void> {
  return writeItem(getKey(item), item.json);
}

export function removeStoredItem(item: ItemKey): Promise<void> {
  return AsyncStorage.removeItem(getKey(item));
}

export async function removeStoredUserItems(userId: string): Promise<void> {
  for (const key of await listKeys(`${KEY_PREFIX}${userId}/`)) {
    await AsyncStorage.removeItem(key);
  }
}
