import { memo, type ReactNode } from 'react';
import { type LatLng, type MapPolygonProps, Polygon } from 'react-native-maps';

import type { Coordinates } from '@domain/geo/coordinates';
import type { MapPolygon } from '@domain/map/mapFeatures';
import { isPointInZone } from '@domain/zones/zoneIndex';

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
  // iOS also reports a tap inside a hole.
  const handlePress: MapPolygonProps['onPress'] = ({ nativeEvent: { coordinate } }) => {
    if (!coordinate || isPointInZone({ lat: coordinate.latitude, lon: coordinate.longitude }, polygon)) {
      onPress?.(polygon.id);
    }
  };

  return (
    <Polygon
      {...(polygon.isInSeason ? zoneStyles.inForce : zoneStyles.outOfSeason)}
      coordinates={toLatLngs(polygon.polygon)}
      holes={polygon.exclusions.map((exclusion) => toLatLngs(exclusion.polygon))}
      tappable={onPress !== undefined}
      onPress={handlePress}
    />
  );
});
