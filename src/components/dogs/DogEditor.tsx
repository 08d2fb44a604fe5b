import { FormikProvider } from 'formik';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dog } from '@domain/dogs/dog';

import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDogForm } from '@/hooks/dogs/useDogForm';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/theme';

import { DeleteDogSheet } from './DeleteDogSheet';
import { DogCharacterFields } from './DogCharacterFields';
import { DogIdentityFields } from './DogIdentityFields';
import { formatProfileTitle } from './dogTexts';
import { RadiusSlider } from './RadiusSlider';
import { validateDog } from './validateDog';

interface DogEditorProps {
  ownerId: string;
  /** Undefined to create a dog. */
  dog?: Dog;
}

export function DogEditor({ ownerId, dog }: DogEditorProps): ReactNode {
  const form = useDogForm(ownerId, dog, validateDog);
  const { values, dirty, isValid, isSubmitting, submitCount, setFieldValue, submitForm } = form;
  const upload = usePhotoUpload('dog', (photoPath) => void setFieldValue('photoUrl', photoPath));
  const [isDeleting, setIsDeleting] = useState(false);
  const isUploading = upload.progress !== null;

  return (
    <FormikProvider value={form}>
      <Screen
        title={dog ? formatProfileTitle(dog.name) : translate('dogs.newTitle')}
        headerAction={
          dog && (
            <IconButton
              icon="trash-outline"
              label={translate('dogs.deleteLabel')}
              onPress={() => setIsDeleting(true)}
            />
          )
        }
        footer={
          <>
            <FieldError
              message={submitCount > 0 && !isValid ? translate('dogs.errors.incomplete') : undefined}
            />
            <Button
              label={translate('common.save')}
              isLoading={isSubmitting}
              isDisabled={isUploading}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        {dog?.isModerated && (
          <Notice
            icon="eye-off-outline"
            tone="red"
            title={translate('dogs.moderatedTitle')}
            message={translate('dogs.moderatedMessage', { name: dog.name })}
          />
        )}
        <DogIdentityFields upload={upload} />
        <DogCharacterFields />
        <Card hasPadding={false}>
          <SwitchRow
            title={translate('dogs.fields.matchable')}
            subtitle={translate('dogs.matchableHint')}
            isOn={values.matchable}
            onChange={(isOn) => void setFieldValue('matchable', isOn)}
          />
          <View style={styles.radius}>
            <RadiusSlider
              radiusKm={values.radiusKm}
              onChange={(radiusKm) => void setFieldValue('radiusKm', radiusKm)}
            />
          </View>
        </Card>
      </Screen>
      {dog && isDeleting && <DeleteDogSheet dog={dog} onClose={() => setIsDeleting(false)} />}
      <DiscardGuard
        hasUnsavedChanges={
          (dirty || isUploading || upload.retryUpload !== null) && !isSubmitting && !isDeleting
        }
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  radius: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
