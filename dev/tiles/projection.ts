import type { Coordinates } from '../../domain/geo/coordinates';
import { TILE_SIZE } from '../../domain/map/viewport';

export interface TileCoordinates {
  zoom: number;
  x: number;
  y: number;
}

/** A position in points from the north-west corner of the world at one zoom level. */
export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Applies the Web Mercator projection. */
export function projectCoordinates({ lat, lon }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: worldSize * (lon / 360 + 0.5), y: worldSize * (0.5 - mercatorY / (2 * Math.PI)) };
}

export function getBoundingBox(points: readonly Point[], padding = 0): Box {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues) - padding,
    top: Math.min(...yValues) - padding,
    right: Math.max(...xValues) + padding,
    bottom: Math.max(...yValues) + padding,
  };
}

export function getTileBox({ x, y }: TileCoordinates): Box {
  const left = x * TILE_SIZE;
  const top = y * TILE_SIZE;
  return { left, top, right: left + TILE_SIZE, bottom: top + TILE_SIZE };
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
