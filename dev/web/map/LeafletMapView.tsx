import 'leaflet/dist/leaflet.css';
import './map.css';

import type { Map as LeafletMap } from 'leaflet';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { MapAttribution } from '@/components/map/MapAttribution';
import type { MapViewProps } from '@/services/device/mapViewProps';
import { colors } from '@/theme/theme';

import { createLeafletMap, moveCamera, readViewport } from './createLeafletMap';
import { LeafletMarker } from './LeafletMarker';
import { LeafletPolygon } from './LeafletPolygon';
import { LeafletUserDot } from './LeafletUserDot';
import { toCoordinates } from './toCoordinates';

export function LeafletMapView({
  ref,
  initialCamera,
  markers,
  polygons = [],
  userPosition,
  isInteractive = true,
  bottomInset = 0,
  onViewportChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
  onPolygonPress,
}: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<LeafletMap>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [mountCamera] = useState(initialCamera);
  const reportViewport = useEffectEvent((source: LeafletMap) => onViewportChange?.(readViewport(source)));
  const reportPress = useEffectEvent<NonNullable<MapViewProps['onPress']>>((point) => onPress?.(point));

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const createdMap = createLeafletMap(containerRef.current, mountCamera);
    mapRef.current = createdMap;
    setMap(createdMap);
    return () => void createdMap.remove();
  }, [mountCamera]);

  useEffect(() => {
    if (!map) {
      return;
    }
    map.on('moveend', () => reportViewport(map));
    map.on('click', ({ latlng }) => reportPress(toCoordinates(latlng)));
    const observer = new ResizeObserver(() => {
      if (map.getContainer().clientWidth > 0) {
        map.invalidateSize();
        reportViewport(map);
      }
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  useImperativeHandle(ref, () => ({
    animateTo: (camera) => mapRef.current && moveCamera(mapRef.current, camera),
  }));

  return (
    <View testID="map" style={styles.container}>
      <div ref={containerRef} className="map" inert={!isInteractive} />
      {map && (
        <>
          {polygons.map((polygon) => (
            <LeafletPolygon key={polygon.id} map={map} polygon={polygon} onPress={onPolygonPress} />
          ))}
          {userPosition && <LeafletUserDot map={map} position={userPosition} />}
          {markers.map((marker) => (
            <LeafletMarker
              key={marker.id}
              map={map}
              marker={marker}
              onPress={onMarkerPress}
              onDragEnd={onMarkerDragEnd}
            />
          ))}
        </>
      )}
      <MapAttribution bottomInset={bottomInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.mapBackground },
});
