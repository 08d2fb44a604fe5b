import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoProgressOverlay } from '@/components/photos/PhotoProgressOverlay';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { DogFormValues } from '@/hooks/dogs/useDogForm';
import type { PhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { translate } from '@/locales/translate';
import { colors, radii, spacing } from '@/theme/theme';

import { DogPicture } from './DogPicture';

/** The height of the two fields beside the photo. */
const MAX_SIDE = 126;

export function DogPhotoField({ upload }: { upload: PhotoUpload }): ReactNode {
  const { values, setFieldValue } = useFormikContext<DogFormValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const side = Math.min(MAX_SIDE, useWindowDimensions().width / 3);
  const hasPhoto = values.photoUrl !== null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={[styles.frame, { width: side, height: side }]}>
      {upload.progress ? (
        <PhotoProgressOverlay progress={upload.progress} />
      ) : (
        <Touchable
          aria-label={translate(hasPhoto ? 'dogs.photo.change' : 'dogs.photo.add')}
          style={styles.fill}
          onPress={openSheet}
        >
          <DogPicture dog={values} style={styles.fill} />
          <View style={styles.badge}>
            <Icon name="camera-outline" size={18} color={colors.textInverse} />
          </View>
        </Touchable>
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          onSelect={upload.startUpload}
          onRemove={hasPhoto ? () => void setFieldValue('photoUrl', null) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  fill: { flex: 1 },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
