import { Image } from 'expo-image';
import { useFormikContext } from 'formik';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_PLACE_PHOTO_COUNT, type Place } from '@domain/places/place';

import { CameraDeniedNotice } from '@/components/photos/CameraDeniedNotice';
import { PhotoProgressOverlay } from '@/components/photos/PhotoProgressOverlay';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { UploadFailedNotice } from '@/components/photos/UploadFailedNotice';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/app/useServices';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { translate } from '@/locales/translate';
import { getPhotoUrl } from '@/services/backend/backend';
import { colors, radii, spacing } from '@/theme/theme';

const TILE_SIZE = 111;

export function PhotosField(): ReactNode {
  const { backend } = useServices();
  const { values, setFieldValue, setStatus } = useFormikContext<Pick<Place, 'photos'>>();
  const { photos } = values;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { progress, isCameraDenied, startUpload, retryUpload } = usePhotoUpload(
    'place',
    (photoPath) => void setFieldValue('photos', [...photos, photoPath]),
  );
  const isUploading = progress !== null;

  useEffect(() => setStatus(isUploading ? 'uploading' : undefined), [isUploading, setStatus]);

  function removePhoto(photoPath: string): void {
    const remainingPhotos = photos.filter((other) => other !== photoPath);
    void setFieldValue('photos', remainingPhotos);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <SectionTitle
        title={translate('editor.photos.title')}
        detail={`${photos.length} / ${MAX_PLACE_PHOTO_COUNT}`}
      />
      <Row isWrapping>
        {photos.map((photoPath, index) => (
          <View key={photoPath} style={styles.tile}>
            <Image
              source={getPhotoUrl(backend, photoPath)}
              accessibilityLabel={translate('places.photo', { position: index + 1, total: photos.length })}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.removeButton}>
              <IconButton
                icon="trash-outline"
                variant="surface"
                label={translate('editor.photos.remove', { position: index + 1 })}
                onPress={() => removePhoto(photoPath)}
              />
            </View>
          </View>
        ))}
        {isUploading && (
          <View style={styles.tile}>
            <PhotoProgressOverlay progress={progress} />
          </View>
        )}
        {!isUploading && photos.length < MAX_PLACE_PHOTO_COUNT && (
          <Touchable
            aria-label={translate('dogs.photo.add')}
            style={[styles.tile, styles.addTile]}
            onPress={openSheet}
          >
            <Icon name="camera-outline" size={26} color={colors.textSecondary} />
          </Touchable>
        )}
      </Row>
      {retryUpload && <UploadFailedNotice onRetry={retryUpload} />}
      {isCameraDenied && <CameraDeniedNotice />}
      {isSheetOpen && <PhotoSourceSheet onSelect={startUpload} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.field, overflow: 'hidden' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
