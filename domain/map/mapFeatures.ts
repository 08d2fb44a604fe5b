import type { Coordinates } from '../geo/coordinates';
import type { PlaceCategory } from '../places/place';
import type { RedZone } from '../zones/redZone';

export interface PinMarker extends Coordinates {
  type: 'pin';
  id: string;
  image: PlaceCategory | 'address' | 'vertex';
  /** Read by screen readers. */
  label: string;
  isDraggable?: boolean;
}

export interface ClusterMarker extends Coordinates {
  type: 'cluster';
  id: string;
  count: number;
}

export type MapMarker = PinMarker | ClusterMarker;

export interface MapPolygon extends Pick<RedZone, 'id' | 'name' | 'polygon' | 'exclusions'> {
  isInSeason: boolean;
}
