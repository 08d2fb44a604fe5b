import { cityConfig } from '../cityConfig';
import { type Coordinates, getBounds, getBoundsCenter, getLatitudeScale } from '../geo/coordinates';
import { type Camera, getZoom, MAX_ZOOM, MIN_ZOOM, NEIGHBOURHOOD_ZOOM, STREET_ZOOM } from '../map/viewport';

/** Returns the camera that fits `points` in a square of `sizePoints`, or the city centre without any. */
export function framePoints(points: readonly Coordinates[], sizePoints: number): Camera {
  if (points.length === 0) {
    return { center: cityConfig.center, zoom: NEIGHBOURHOOD_ZOOM };
  }
  const bounds = getBounds(points);
  const center = getBoundsCenter(bounds);
  const span = Math.max(
    bounds.east - bounds.west,
    (bounds.north - bounds.south) / getLatitudeScale(center.lat),
  );
  const zoom = span === 0 ? STREET_ZOOM : Math.floor(getZoom(span, sizePoints));
  return { center, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) };
}
