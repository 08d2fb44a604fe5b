import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertsOffBanner } from '@/components/alerts/AlertsOffBanner';
import { InsideZoneBanner } from '@/components/alerts/InsideZoneBanner';
import { LayerChips } from '@/components/map/LayerChips';
import { MapControls } from '@/components/map/MapControls';
import { MapSearchBar } from '@/components/map/MapSearchBar';
import { MapStatus } from '@/components/map/MapStatus';
import { NearbyList } from '@/components/map/NearbyList';
import { PlacesMap } from '@/components/map/PlacesMap';
import { ZoneSheet } from '@/components/zones/ZoneSheet';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useWatchPosition } from '@/hooks/location/useWatchPosition';
import { useMapResults } from '@/hooks/map/useMapResults';
import { closeZone, toggleMapMode, useMapStore } from '@/stores/map';
import { colors, spacing } from '@/theme/theme';

export default function MapScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const results = useMapResults();
  const isListShown = useMapStore((state) => state.mode === 'list');
  const selectedZoneId = useMapStore((state) => state.selectedZoneId);
  const selectedZone = results.zones.find(({ id }) => id === selectedZoneId);
  useWatchPosition();
  useBackButton(toggleMapMode, isFocused && isListShown);

  return (
    <View style={styles.screen}>
      {/* The map stays mounted under the list, so that it keeps its camera and tiles. */}
      <View aria-hidden={isListShown} style={styles.map}>
        <PlacesMap places={results.places} zones={results.zones} />
      </View>
      <View style={[styles.overlay, isListShown && styles.listOverlay, { paddingTop: top + spacing.sm }]}>
        {!selectedZone && <MapSearchBar placeCount={results.places.length} />}
        {!selectedZone && <LayerChips />}
        {isListShown ? (
          <NearbyList results={results} />
        ) : (
          <View style={styles.notices}>
            <InsideZoneBanner />
            {!selectedZone && <AlertsOffBanner />}
            {!selectedZone && <MapStatus {...results} />}
          </View>
        )}
      </View>
      <MapControls />
      {selectedZone && (
        <ZoneSheet key={selectedZone.id} zone={selectedZone} onClose={() => closeZone(selectedZone)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: StyleSheet.absoluteFill,
  overlay: { flex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  listOverlay: { backgroundColor: colors.surface, pointerEvents: 'auto' },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
});
