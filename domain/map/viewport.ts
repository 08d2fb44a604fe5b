import { type Bounds, type Coordinates, getBoundsCenter, getLatitudeScale } from '../geo/coordinates';

export const TILE_SIZE = 256;

export const MIN_ZOOM = 9;
export const NEIGHBOURHOOD_ZOOM = 15;
export const STREET_ZOOM = 16;
export const MAX_ZOOM = 19;

export interface Camera {
  center: Coordinates;
  /** The zoom level of 256-point Web Mercator tiles. May be fractional. */
  zoom: number;
}

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

/** Returns the degrees of longitude that one screen point covers at `zoom`. */
export function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

export function getZoom(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}

export function getViewport({ center, zoom }: Camera, { width, height }: ScreenSize): Viewport {
  const halfLongitudeSpan = (getDegreesPerPoint(zoom) * width) / 2;
  const halfLatitudeSpan = (getDegreesPerPoint(zoom) * height * getLatitudeScale(center.lat)) / 2;
  const bounds = {
    west: center.lon - halfLongitudeSpan,
    south: center.lat - halfLatitudeSpan,
    east: center.lon + halfLongitudeSpan,
    north: center.lat + halfLatitudeSpan,
  };
  return { bounds, zoom };
}

const FRAME_SCREEN_HEIGHT_RATIO = 0.2;
const FRAME_OFFSET_POINTS = 140;

/** Frames `bounds` in the upper half of the screen, which a bottom sheet leaves visible. */
export function getCameraAboveSheet(bounds: Bounds, screenHeight: number): Camera {
  const { lat, lon } = getBoundsCenter(bounds);
  const span = Math.max(bounds.east - bounds.west, (bounds.north - bounds.south) / getLatitudeScale(lat));
  const frameSize = FRAME_SCREEN_HEIGHT_RATIO * screenHeight;
  const zoom = Math.max(MIN_ZOOM, Math.min(STREET_ZOOM, Math.floor(getZoom(span, frameSize))));
  const offsetDegrees = FRAME_OFFSET_POINTS * getDegreesPerPoint(zoom) * getLatitudeScale(lat);
  return { center: { lat: lat - offsetDegrees, lon }, zoom };
}
