import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { framePoints } from '@domain/editor/framePoints';
import type { Coordinates } from '@domain/geo/coordinates';
import { STREET_ZOOM } from '@domain/map/viewport';
import { MAX_QUERY_LENGTH, type SearchResult } from '@domain/search/searchAddressContract';

import { SearchResults } from '@/components/search/SearchResults';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SearchField } from '@/components/ui/SearchField';
import { useServices } from '@/hooks/app/useServices';
import { translate } from '@/locales/translate';
import type { MapViewHandle, MapViewProps } from '@/services/device/mapViewProps';
import { colors, spacing } from '@/theme/theme';

interface MapDialogProps extends Pick<
  MapViewProps,
  'markers' | 'polygons' | 'onPress' | 'onMarkerPress' | 'onMarkerDragEnd'
> {
  title: string;
  initialPoints: readonly Coordinates[];
  onSelectResult?: (result: SearchResult) => void;
  onClose: () => void;
  /** The controls under the map. */
  children: ReactNode;
}

/** A full-screen map with an address search. It changes the form directly, so closing it loses nothing. */
export function MapDialog({
  title,
  initialPoints,
  onSelectResult,
  onClose,
  children,
  ...mapProps
}: MapDialogProps): ReactNode {
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() => framePoints(initialPoints, width - 2 * spacing.screen));
  const [searchText, setSearchText] = useState('');

  function selectResult(result: SearchResult): void {
    Keyboard.dismiss();
    setSearchText('');
    mapRef.current?.animateTo({ center: { lat: result.lat, lon: result.lon }, zoom: STREET_ZOOM });
    onSelectResult?.(result);
  }

  return (
    <Dialog label={title} onClose={onClose}>
      <View style={styles.opaqueLayer}>
        <View style={[styles.panel, { paddingTop: insets.top + spacing.sm }]}>
          <SearchField
            placeholder={translate('map.search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        <View style={styles.map}>
          <MapView {...mapProps} ref={mapRef} initialCamera={initialCamera} />
          {searchText !== '' && (
            <View style={styles.opaqueLayer}>
              <KeyboardAwareScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.panel}
              >
                <SearchResults text={searchText} onSelect={selectResult} />
              </KeyboardAwareScrollView>
            </View>
          )}
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
          {children}
          <Button label={translate('editor.form.done')} onPress={onClose} />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  opaqueLayer: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  panel: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  map: { flex: 1 },
});
