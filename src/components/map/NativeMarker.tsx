import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

import type { MapMarker } from '@domain/map/mapFeatures';

import { AppText } from '@/components/ui/AppText';
import type { MapViewProps } from '@/services/device/mapViewProps';
import { colors, radii } from '@/theme/theme';

import { getClusterDiameter, getMarkerLabel } from './markerAppearance';
import { PIN_IMAGES } from './pinImages';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps {
  marker: MapMarker;
  /** Screen readers announce only a marker's title, which also opens a callout on each tap. */
  hasTitle: boolean;
  onPress: MapViewProps['onMarkerPress'];
  onDragEnd: MapViewProps['onMarkerDragEnd'];
}

function Cluster({ count, ...markerProps }: MapMarkerProps & { count: number }): ReactNode {
  // Android rasterises the view on every frame for as long as changes are tracked.
  const [isLaidOut, setIsLaidOut] = useState(false);
  const diameter = getClusterDiameter(count);
  return (
    <Marker {...markerProps} tracksViewChanges={!isLaidOut}>
      <View
        collapsable={false}
        style={[styles.cluster, { width: diameter, height: diameter }]}
        onLayout={() => setIsLaidOut(true)}
      >
        <AppText variant="captionStrong" color={colors.textInverse} allowFontScaling={false}>
          {count}
        </AppText>
      </View>
    </Marker>
  );
}

export const NativeMarker = memo(function NativeMarker({
  marker,
  hasTitle,
  onPress,
  onDragEnd,
}: NativeMarkerProps): ReactNode {
  const label = getMarkerLabel(marker);
  const markerProps: MapMarkerProps = {
    coordinate: { latitude: marker.lat, longitude: marker.lon },
    anchor: CENTER_ANCHOR,
    accessible: true,
    accessibilityRole: 'button',
    accessibilityLabel: label,
    title: hasTitle ? label : undefined,
    stopPropagation: true,
    onPress: () => onPress?.(marker),
  };

  if (marker.type === 'cluster') {
    return <Cluster key={marker.count} {...markerProps} count={marker.count} />;
  }
  return (
    <Marker
      {...markerProps}
      image={PIN_IMAGES[marker.image]}
      zIndex={1}
      tracksViewChanges={false}
      draggable={marker.isDraggable}
      onDragEnd={({ nativeEvent: { coordinate } }) =>
        onDragEnd?.(marker, { lat: coordinate.latitude, lon: coordinate.longitude })
      }
    />
  );
});

const styles = StyleSheet.create({
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
