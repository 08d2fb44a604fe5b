import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { isBannedBreed } from '@domain/dogs/breeds';
import { DOG_SEXES, MAX_NAME_LENGTH } from '@domain/dogs/dog';
import { toIsoDate } from '@domain/dogs/dogAge';

import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { SelectField } from '@/components/forms/SelectField';
import { CameraDeniedNotice } from '@/components/photos/CameraDeniedNotice';
import { UploadFailedNotice } from '@/components/photos/UploadFailedNotice';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DogFormValues } from '@/hooks/dogs/useDogForm';
import type { PhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { translate } from '@/locales/translate';
import { getServerNow } from '@/services/serverClock';
import { spacing } from '@/theme/theme';

import { BreedSheet } from './BreedSheet';
import { DogPhotoField } from './DogPhotoField';

const MAX_AGE_YEARS = 30;
/** With larger text, the name and the breed wrap under the photo. */
const MIN_COLUMN_WIDTH = 150;

/** Photo, name, breed, birth date and sex. */
export function DogIdentityFields({ upload }: { upload: PhotoUpload }): ReactNode {
  const { values, errors, submitCount, setFieldValue } = useFormikContext<DogFormValues>();
  const [isBreedSheetOpen, setIsBreedSheetOpen] = useState(false);
  const [today] = useState(() => new Date(getServerNow()));
  const { fontScale } = useWindowDimensions();
  const visibleErrors = submitCount > 0 ? errors : {};

  function openBreedSheet(): void {
    Keyboard.dismiss();
    setIsBreedSheetOpen(true);
  }

  function selectBreed(breed: string): void {
    setIsBreedSheetOpen(false);
    void setFieldValue('breed', breed);
  }

  return (
    <>
      <Row isWrapping gap="md" style={styles.row}>
        <DogPhotoField upload={upload} />
        <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
          <FormTextField
            name="name"
            label={translate('dogs.fields.name')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <SelectField
            label={translate('dogs.fields.breed')}
            value={values.breed}
            error={visibleErrors.breed}
            onPress={openBreedSheet}
          />
        </View>
      </Row>
      {upload.isCameraDenied && <CameraDeniedNotice />}
      {upload.retryUpload && <UploadFailedNotice onRetry={upload.retryUpload} />}
      {isBannedBreed(values.breed) && (
        <Notice
          icon="alert-circle-outline"
          tone="orange"
          title={translate('dogs.bannedBreedTitle')}
          message={translate('dogs.bannedBreedMessage')}
        />
      )}
      <Row isWrapping style={styles.row}>
        <View style={styles.birthDate}>
          <DateField
            label={translate('dogs.fields.birthDate')}
            value={values.birthDate === '' ? null : parseISO(values.birthDate)}
            initialValue={subYears(today, 2)}
            minimumDate={subYears(today, MAX_AGE_YEARS)}
            maximumDate={today}
            error={visibleErrors.birthDate}
            onChange={(date) => void setFieldValue('birthDate', toIsoDate(date))}
          />
        </View>
        <View style={styles.sex}>
          <SegmentedControl<DogFormValues['sex']>
            label={translate('dogs.fields.sex')}
            options={DOG_SEXES.map((value) => ({ value, label: translate(`dogs.sexes.${value}`) }))}
            value={values.sex}
            onChange={(sex) => void setFieldValue('sex', sex)}
          />
          <FieldError message={visibleErrors.sex} />
        </View>
      </Row>
      {isBreedSheetOpen && <BreedSheet onSelect={selectBreed} onClose={() => setIsBreedSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  birthDate: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  sex: { flexGrow: 1, flexBasis: '45%', paddingTop: 6 },
});
