import AsyncStorage from '@react-native-async-storage/async-storage';

/** Places are by far the largest stored data, and the next launch downloads a missing copy again. */
const EVICTABLE_KEY_PREFIX = 'cabot/content/places/';

/** Stores `json`. After a failure, as when the storage is full, evicts the cached places and retries once. */
export async function writeItem(key: string, json: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, json);
  } catch (error) {
    const evictableKeys = (await AsyncStorage.getAllKeys()).filter(isEvictable);
    if (isEvictable(key) || evictableKeys.length === 0) {
      throw error;
    }
    await AsyncStorage.multiRemove(evictableKeys);
    await AsyncStorage.setItem(key, json);
  }
}

function isEvictable(key: string): boolean {
  return key.startsWith(EVICTABLE_KEY_PREFIX);
}
