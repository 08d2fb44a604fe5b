import { createServer, type Server, type ServerResponse } from 'node:http';

import type { TileCoordinates } from './projection';
import { renderTile } from './renderTile';

const MAX_ZOOM = 20;
const MAX_CACHED_TILE_COUNT = 2000;
const CACHE_MAX_AGE_SECONDS = 86_400;
const TILE_PATH_PATTERN = /^\/(-?\d+)\/(-?\d+)\/(-?\d+)\.png(?:\?.*)?$/;

function getRangeError({ zoom, x, y }: TileCoordinates): string | null {
  if (zoom < 0 || zoom > MAX_ZOOM) {
    return `z must be between 0 and ${MAX_ZOOM}, received ${zoom}`;
  }
  const maxIndex = 2 ** zoom - 1;
  if (Math.min(x, y) < 0 || Math.max(x, y) > maxIndex) {
    return `x and y must be between 0 and ${maxIndex} at zoom ${zoom}, received ${x} and ${y}`;
  }
  return null;
}

function sendError(response: ServerResponse, statusCode: number, message: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain; charset=utf-8' }).end(message);
}

/** Serves the demo city at /{z}/{x}/{y}.png, as a stand-in for Mapbox raster tiles. */
export function createTileServer(): Server {
  const cachedTiles = new Map<string, Promise<Buffer>>();

  function getTileImage(tile: TileCoordinates): Promise<Buffer> {
    if (cachedTiles.size >= MAX_CACHED_TILE_COUNT) {
      cachedTiles.clear();
    }
    const cacheKey = `${tile.zoom}/${tile.x}/${tile.y}`;
    const image = cachedTiles.get(cacheKey) ?? renderTile(tile);
    cachedTiles.set(cacheKey, image);
    return image;
  }

  async function handleRequest(url: string, response: ServerResponse): Promise<void> {
    const match = TILE_PATH_PATTERN.exec(url);
    if (!match) {
      return sendError(response, 404, `path must be /{z}/{x}/{y}.png, received ${url}`);
    }
    const tile = { zoom: Number(match[1]), x: Number(match[2]), y: Number(match[3]) };
    const rangeError = getRangeError(tile);
    if (rangeError !== null) {
      return sendError(response, 400, rangeError);
    }
    const image = await getTileImage(tile);
    response
      .writeHead(200, {
        'Content-Type': 'image/png',
        'Content-Length': image.length,
        'Cache-Control': `public, max-age=${CACHE_MAX_AGE_SECONDS}`,
      })
      .end(image);
  }

  return createServer(({ url = '/' }, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    handleRequest(url, response).catch((error: unknown) => sendError(response, 500, String(error)));
  });
}
