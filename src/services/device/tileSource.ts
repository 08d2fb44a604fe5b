export interface TileSource {
  /** Addresses 256-point tiles drawn at twice the density. */
  urlTemplate: string;
  /** Names the cache directory. */
  cacheName: string;
}

export function getMapboxTileSource(token: string): TileSource {
  return {
    urlTemplate: `https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x?access_token=${token}`,
    // iOS caches HTTP error bodies as tiles, so each token gets its own directory.
    cacheName: `mapbox-${token.slice(-12)}`,
  };
}
