import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShieldControls } from '@/components/alerts/ShieldControls';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useTabBarInset } from '@/hooks/app/useTabBarInset';
import { useLocateUser } from '@/hooks/map/useLocateUser';
import { translate } from '@/locales/translate';
import { toggleMapMode, useMapStore } from '@/stores/map';
import { colors, shadows, sizes, spacing } from '@/theme/theme';

export function MapControls(): ReactNode {
  const isMapShown = useMapStore((state) => state.mode === 'map');
  const locateUser = useLocateUser();
  // Over the map, the controls leave room for the attribution.
  const bottom = useTabBarInset() + (isMapShown ? spacing.xl : spacing.xs);

  return (
    <Row style={[styles.controls, { bottom }]}>
      <View style={styles.side}>{isMapShown && <ShieldControls />}</View>
      <Button
        isSmall
        label={translate(isMapShown ? 'map.showList' : 'map.showMap')}
        icon={isMapShown ? 'list-outline' : 'map-outline'}
        style={styles.toggle}
        onPress={toggleMapMode}
      />
      <View style={styles.side}>
        {isMapShown && (
          <IconButton
            icon="locate-outline"
            label={translate('map.locate.label')}
            variant="surface"
            onPress={locateUser}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  side: { width: sizes.touchTarget, gap: spacing.sm, pointerEvents: 'box-none' },
  // The ring sets the button apart from the black clusters under it.
  toggle: { borderWidth: 2, borderColor: colors.surface, boxShadow: shadows.floating },
});
