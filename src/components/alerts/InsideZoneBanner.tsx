import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentZone } from '@/hooks/alerts/useCurrentZone';
import { formatDistance } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';
import { showZone } from '@/stores/map';
import { colors, radii, shadows, spacing } from '@/theme/theme';

export function InsideZoneBanner(): ReactNode {
  const currentZone = useCurrentZone();

  if (!currentZone) {
    return null;
  }
  const { zone, distanceMeters } = currentZone;
  return (
    <Touchable style={styles.banner} onPress={() => showZone(zone)}>
      <Icon name="ban-outline" size={26} color={colors.textInverse} />
      <View style={styles.texts}>
        <AppText variant="headline" color={colors.textInverse}>
          {translate('alerts.here.inside')}
        </AppText>
        <AppText variant="caption" color={colors.textInverse} numberOfLines={2}>
          {translate('alerts.here.boundary', { name: zone.name, distance: formatDistance(-distanceMeters) })}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1, gap: 2 },
});
