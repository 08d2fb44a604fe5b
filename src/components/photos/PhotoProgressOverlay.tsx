import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import type { PhotoProgress } from '@/hooks/photos/usePhotoUpload';
import { translate } from '@/locales/translate';
import { colors, spacing } from '@/theme/theme';

/** Fills its parent with the chosen photo and the step that the upload has reached. */
export function PhotoProgressOverlay({ progress }: { progress: PhotoProgress }): ReactNode {
  const label = translate(`dogs.photo.${progress.step}`);
  return (
    <View accessible role="progressbar" aria-label={label} style={StyleSheet.absoluteFill}>
      <Image source={progress.previewUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <View style={styles.scrim}>
        <ActivityIndicator aria-hidden color={colors.text} />
        <AppText variant="label">{label}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceTranslucent,
  },
});
