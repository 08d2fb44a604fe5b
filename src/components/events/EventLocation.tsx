import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CityEvent } from '@domain/events/event';
import { getDistanceMeters } from '@domain/geo/coordinates';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/hooks/app/useServices';
import { useCityPosition } from '@/hooks/location/useCityPosition';
import { openDirections } from '@/hooks/map/directions';
import { formatTrip } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

const MAP_ZOOM = 15;

export function EventLocation({ event: { id, lat, lon, address } }: { event: CityEvent }): ReactNode {
  const { MapView } = useServices();
  const position = useCityPosition();
  const center = { lat, lon };

  return (
    <Card hasPadding={false}>
      <View style={styles.map}>
        <MapView
          key={`${lat},${lon}`}
          initialCamera={{ center, zoom: MAP_ZOOM }}
          markers={[{ type: 'pin', id, image: 'address', label: address, ...center }]}
          isInteractive={false}
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{address}</AppText>
        {position !== null && (
          <AppText variant="caption" color={colors.textSecondary}>
            {formatTrip(getDistanceMeters(position, center))}
          </AppText>
        )}
        <Button
          label={translate('common.navigate')}
          icon="navigate-outline"
          variant="secondary"
          isSmall
          style={styles.navigate}
          onPress={() => openDirections(center)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
  texts: { padding: spacing.lg },
  navigate: { marginTop: spacing.md },
});
