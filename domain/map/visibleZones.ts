import { getBounds } from '../geo/coordinates';
import type { RedZone } from '../zones/redZone';
import type { ZoneIndex } from '../zones/zoneIndex';
import { getDegreesPerPoint, type Viewport } from './viewport';

const MIN_ZONE_SIZE_POINTS = 3;

/** Leaves out zones too small to be seen at this zoom, since each polygon is a native view. */
export function getVisibleZones<Zone extends RedZone>(
  zoneIndex: ZoneIndex<Zone>,
  { bounds, zoom }: Viewport,
): Zone[] {
  const minSpanDegrees = MIN_ZONE_SIZE_POINTS * getDegreesPerPoint(zoom);
  return zoneIndex.findZonesInBounds(bounds).filter(({ polygon }) => {
    const { west, south, east, north } = getBounds(polygon);
    return Math.max(east - west, north - south) >= minSpanDegrees;
  });
}
