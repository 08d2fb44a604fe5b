import type { Ref } from 'react';

import type { Coordinates } from '@domain/geo/coordinates';
import type { Position } from '@domain/geo/position';
import type { MapMarker, MapPolygon } from '@domain/map/mapFeatures';
import type { Camera, Viewport } from '@domain/map/viewport';

export interface MapViewHandle {
  animateTo(camera: Camera): void;
}

/** A map fills its parent and draws only what it is given. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  markers: readonly MapMarker[];
  polygons?: readonly MapPolygon[];
  userPosition?: Position | null;
  /** False for a thumbnail that ignores gestures. Defaults to true. */
  isInteractive?: boolean;
  /** The height covered by controls at the bottom. The attribution is drawn above it. */
  bottomInset?: number;
  /** Called when the camera comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Called for a tap on anything but a marker, including on a polygon. */
  onPress?: (point: Coordinates) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  onMarkerDragEnd?: (marker: MapMarker, point: Coordinates) => void;
  onPolygonPress?: (polygonId: string) => void;
}
