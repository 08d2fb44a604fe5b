import { memo, type ReactNode } from 'react';
import { type LatLng, Polygon } from 'react-native-maps';

import type { Coordinates } from '@domain/geo/coordinates';
import type { MapPolygon } from '@domain/map/mapFeatures';

import type { MapViewProps } from '@/services/device/mapViewProps';
import { zoneStyles } from '@/theme/theme';

interface NativePolygonProps {
  polygon: MapPolygon;
  onPress: MapViewProps['onPolygonPress'];
}

function toLatLngs(ring: readonly Coordinates[]): LatLng[] {
  return ring.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));
}

export const NativePolygon = memo(function NativePolygon({
  polygon,
  onPress,
}: NativePolygonProps): ReactNode {
  return (
    <Polygon
      {...(polygon.isInSeason ? zoneStyles.inForce : zoneStyles.outOfSeason)}
      coordinates={toLatLngs(polygon.polygon)}
      holes={polygon.exclusions.map((exclusion) => toLatLngs(exclusion.polygon))}
      tappable={onPress !== undefined}
      onPress={() => onPress?.(polygon.id)}
    />
  );
});
