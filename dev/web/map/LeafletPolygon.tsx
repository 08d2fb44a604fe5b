import { type LatLngTuple, type Map as LeafletMap, Polygon } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

import type { MapPolygon } from '@domain/map/mapFeatures';

import type { MapViewProps } from '@/services/device/mapViewProps';
import { zoneStyles } from '@/theme/theme';

interface LeafletPolygonProps {
  map: LeafletMap;
  polygon: MapPolygon;
  onPress: MapViewProps['onPolygonPress'];
}

export function LeafletPolygon({
  map,
  polygon: { id, name, polygon, exclusions, isInSeason },
  onPress,
}: LeafletPolygonProps): null {
  const reportPress = useEffectEvent(() => onPress?.(id));

  useEffect(() => {
    const rings = [polygon, ...exclusions.map((exclusion) => exclusion.polygon)].map((ring) =>
      ring.map(({ lat, lon }): LatLngTuple => [lat, lon]),
    );
    const { fillColor, strokeColor, strokeWidth } = isInSeason ? zoneStyles.inForce : zoneStyles.outOfSeason;
    const layer = new Polygon(rings, { fillColor, fillOpacity: 1, color: strokeColor, weight: strokeWidth });
    layer.on('click', () => reportPress()).addTo(map);
    layer.getElement()?.setAttribute('role', 'img');
    layer.getElement()?.setAttribute('aria-label', name);
    return () => void layer.remove();
  }, [map, name, polygon, exclusions, isInSeason]);

  return null;
}
