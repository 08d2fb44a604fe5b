import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { framePoints } from '@domain/editor/framePoints';
import type { Coordinates } from '@domain/geo/coordinates';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/app/useServices';
import type { MapViewProps } from '@/services/device/mapViewProps';

const MAP_HEIGHT = 160;
const FRAME_SIZE_POINTS = 140;

interface MapPreviewProps extends Pick<MapViewProps, 'markers' | 'polygons'> {
  /** The map frames these points when it mounts, and is unmounted without any. */
  points: readonly Coordinates[];
  actionLabel: string;
  error: string | undefined;
  onPress: () => void;
}

export function MapPreview({ points, actionLabel, error, onPress, ...mapProps }: MapPreviewProps): ReactNode {
  const { MapView } = useServices();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <Card hasPadding={false}>
        {points.length > 0 && (
          <View style={styles.map}>
            <MapView
              {...mapProps}
              initialCamera={framePoints(points, FRAME_SIZE_POINTS)}
              isInteractive={false}
              onPress={handlePress}
            />
          </View>
        )}
        <ListRow icon="map-outline" tone="blue" title={actionLabel} onPress={handlePress} />
      </Card>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
});
