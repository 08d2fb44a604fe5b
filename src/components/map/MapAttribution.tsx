import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { openUrl } from '@/hooks/app/openUrl';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

const LINKS = [
  { labelKey: 'map.attribution.mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { labelKey: 'map.attribution.openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { labelKey: 'map.attribution.improve', url: 'https://apps.mapbox.com/feedback/' },
] as const;

export function MapAttribution({ bottomInset }: { bottomInset: number }): ReactNode {
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.xs }]}>
      {LINKS.map(({ labelKey, url }) => (
        <AppText
          key={url}
          role="link"
          variant="caption"
          color={colors.textSecondary}
          allowFontScaling={false}
          style={styles.link}
          onPress={() => openUrl(url)}
        >
          {translate(labelKey)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.xs,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTranslucent,
  },
  link: { fontSize: 10, lineHeight: 14 },
});
