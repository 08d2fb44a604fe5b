import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { type MapPressEvent, type Region, UrlTile } from 'react-native-maps';

import {
  type Camera,
  getDegreesPerPoint,
  getViewport,
  getZoom,
  MAX_ZOOM,
  MIN_ZOOM,
} from '@domain/map/viewport';

import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useAccessibilitySetting } from '@/hooks/app/useAccessibilitySetting';
import type { MapViewProps } from '@/services/device/mapViewProps';
import { prepareTileCache } from '@/services/device/tileCache';
import type { TileSource } from '@/services/device/tileSource';
import { colors, motion } from '@/theme/theme';

import { MapAttribution } from './MapAttribution';
import { NativeMarker } from './NativeMarker';
import { NativePolygon } from './NativePolygon';

const TILE_SIZE_PIXELS = 512;
const TILE_REFRESH_AGE_SECONDS = 12 * 60 * 60;

/** The map shows at least the region, so a narrow latitude span lets the width alone set the zoom. */
function toRegion({ center, zoom }: Camera, width: number): Region {
  const longitudeDelta = getDegreesPerPoint(zoom) * width;
  return { latitude: center.lat, longitude: center.lon, longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

export function NativeMapView({
  ref,
  tileSource,
  initialCamera,
  markers,
  polygons = [],
  userPosition = null,
  isInteractive = true,
  bottomInset = 0,
  onViewportChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
  onPolygonPress,
}: MapViewProps & { tileSource: TileSource }): ReactNode {
  const mapRef = useRef<MapView>(null);
  const isReady = useRef(false);
  const pendingRegion = useRef<Region>(null);
  const { width, height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isMotionReduced = useAccessibilitySetting('reduceMotion');
  const isScreenReaderEnabled = useAccessibilitySetting('screenReader');
  const [tileCachePath] = useState(() => prepareTileCache(tileSource, isOnline));

  // The native map ignores camera commands until it is ready.
  function applyPendingRegion(): void {
    if (isReady.current && pendingRegion.current !== null) {
      mapRef.current?.animateToRegion(pendingRegion.current, isMotionReduced ? 0 : motion.slowMs);
      pendingRegion.current = null;
    }
  }

  useImperativeHandle(ref, () => ({
    animateTo(camera) {
      pendingRegion.current = toRegion(camera, width);
      applyPendingRegion();
    },
  }));

  function handleMapReady(): void {
    isReady.current = true;
    applyPendingRegion();
  }

  // The reported region leaves out `mapPadding`, where the map is visible too.
  function handleRegionChange({ latitude, longitude, longitudeDelta }: Region): void {
    const camera = { center: { lat: latitude, lon: longitude }, zoom: getZoom(longitudeDelta, width) };
    onViewportChange?.(getViewport(camera, { width, height }));
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        testID="map"
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(initialCamera, width)}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        // Keeps Google's logo and Apple's legal link visible. An equal top padding keeps the camera centred.
        mapPadding={{ top: bottomInset, right: 0, bottom: bottomInset, left: 0 }}
        userInterfaceStyle="light"
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsUserLocation={userPosition !== null}
        showsMyLocationButton={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={handlePress}
      >
        {/* Polygons ignore zIndex, so they show only if the tiles come first and below zero. */}
        <UrlTile
          urlTemplate={tileSource.urlTemplate}
          tileSize={TILE_SIZE_PIXELS}
          zIndex={-1}
          shouldReplaceMapContent
          tileCachePath={tileCachePath}
          tileCacheMaxAge={TILE_REFRESH_AGE_SECONDS}
          offlineMode={!isOnline}
        />
        {polygons.map((polygon) => (
          <NativePolygon key={polygon.id} polygon={polygon} onPress={onPolygonPress} />
        ))}
        {markers.map((marker) => (
          <NativeMarker
            key={marker.id}
            marker={marker}
            hasTitle={isScreenReaderEnabled}
            onPress={onMarkerPress}
            onDragEnd={onMarkerDragEnd}
          />
        ))}
      </MapView>
      <MapAttribution bottomInset={bottomInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.mapBackground },
});
