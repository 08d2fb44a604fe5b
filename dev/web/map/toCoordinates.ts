import type { LatLng } from 'leaflet';

import type { Coordinates } from '@domain/geo/coordinates';

export function toCoordinates({ lat, lng }: LatLng): Coordinates {
  return { lat, lon: lng };
}
