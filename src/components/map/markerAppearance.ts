import type { MapMarker } from '@domain/map/mapFeatures';

import { translate } from '@/locales/translate';

export function getMarkerLabel(marker: MapMarker): string {
  return marker.type === 'pin' ? marker.label : translate('map.cluster', { count: marker.count });
}

export function getClusterDiameter(count: number): number {
  if (count < 10) {
    return 36;
  }
  return count < 100 ? 40 : 46;
}
