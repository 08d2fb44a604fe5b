import { Directory, File, Paths } from 'expo-file-system';

import type { TileSource } from './tileSource';

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Returns the URI of the directory that caches the tiles of `tileSource`.
 * react-native-maps never evicts a tile, so a cache older than 30 days is emptied when it can be refilled.
 */
export function prepareTileCache(tileSource: TileSource, isOnline: boolean): string {
  const directory = new Directory(Paths.cache, 'tiles', tileSource.cacheName);
  const creationMarker = new File(directory, 'created');
  if (
    isOnline &&
    creationMarker.exists &&
    Date.now() - (creationMarker.lastModified ?? 0) > MAX_CACHE_AGE_MS
  ) {
    directory.delete();
  }
  if (!creationMarker.exists) {
    creationMarker.create({ intermediates: true });
  }
  return directory.uri;
}
