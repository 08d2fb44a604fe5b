import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportedDogSummary } from '@domain/editor/inboxReport';

import { DogPicture } from '@/components/dogs/DogPicture';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

const PHOTO_SIZE = 128;
const PORTRAIT_SIZE = 64;

/** Shows all that an owner can write or upload for a dog. */
export function ReportedDog({ dog }: { dog: ReportedDogSummary }): ReactNode {
  const hasPhoto = dog.photoUrl !== null;
  const size = hasPhoto ? PHOTO_SIZE : PORTRAIT_SIZE;
  return (
    <Row gap="md" style={styles.row}>
      <DogPicture dog={dog} style={{ width: size, height: size, borderRadius: radii.field }} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{dog.name}</AppText>
        <AppText variant="caption">{dog.breed}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {translate(hasPhoto ? 'editor.reports.hasPhoto' : 'editor.reports.noPhoto')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  texts: { flex: 1 },
});
