import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportedDogSummary } from '@domain/editor/inboxReport';

import { DogPicture } from '@/components/dogs/DogPicture';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

const PICTURE_SIZE = 120;

/** Shows all that an owner can write or upload for a dog. */
export function ReportedDog({ dog }: { dog: ReportedDogSummary }): ReactNode {
  return (
    <Row gap="md" isWrapping style={styles.row}>
      <DogPicture dog={dog} style={styles.picture} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{dog.name}</AppText>
        <AppText variant="caption">{dog.breed}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {translate(dog.photoUrl === null ? 'editor.reports.noPhoto' : 'editor.reports.hasPhoto')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.field },
  texts: { flex: 1, minWidth: 100 },
});
