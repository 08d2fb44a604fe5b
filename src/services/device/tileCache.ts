import { Directory, Paths } from 'expo-file-system';

import type { TileSource } from './tileSource';

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Returns the URI of the directory that caches the tiles of `tileSource`.
 * react-native-maps never evicts a tile, so the directory is named after the current 30-day period
 * and every other one is deleted.
 */
export function prepareTileCache(tileSource: TileSource): string {
  const name = `${tileSource.cacheName}-${Math.floor(Date.now() / MAX_CACHE_AGE_MS)}`;
  const directory = new Directory(Paths.cache, 'tiles', name);
  directory.create({ intermediates: true, idempotent: true });
  for (const entry of directory.parentDirectory.list()) {
    if (entry.name !== name) {
      entry.delete();
    }
  }
  return directory.uri;
}
