import { FormikProvider } from 'formik';
import { type ReactNode, useState } from 'react';

import type { Contact } from '@domain/friends/network';
import type { Place } from '@domain/places/place';
import { MAX_NOTE_LENGTH } from '@domain/walks/walk';

import { CityDateTimeField } from '@/components/forms/CityDateTimeField';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { SelectField } from '@/components/forms/SelectField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useWalkForm } from '@/hooks/walks/useWalkForm';
import { translate } from '@/locales/translate';
import { colors } from '@/theme/theme';

import { InviteePicker } from './InviteePicker';
import { PlacePickerSheet } from './PlacePickerSheet';

interface WalkFormProps {
  friends: readonly Contact[];
  initialPlace: Place | null;
  initialInviteeIds: string[];
}

export function WalkForm({ friends, initialPlace, initialInviteeIds }: WalkFormProps): ReactNode {
  const form = useWalkForm({ place: initialPlace, inviteeIds: initialInviteeIds }, friends);
  const { values, isSubmitting, setFieldValue } = form;
  const errors = form.submitCount > 0 ? form.errors : {};
  const [isPickingPlace, setIsPickingPlace] = useState(false);

  function selectPlace(place: Place): void {
    setIsPickingPlace(false);
    void setFieldValue('place', place);
  }

  return (
    <Screen
      title={translate('walks.proposeWalk')}
      footer={
        <Button
          label={translate('walks.form.submit')}
          isLoading={isSubmitting}
          onPress={() => void form.submitForm()}
        />
      }
    >
      <FormikProvider value={form}>
        <SelectField
          label={translate('walks.form.place')}
          value={values.place?.name ?? ''}
          placeholder={translate('walks.form.placePlaceholder')}
          error={errors.place}
          onPress={() => setIsPickingPlace(true)}
        />
        {values.place?.verifiedAt === null && (
          <Notice
            icon="help-circle-outline"
            title={translate('places.unknownAccess')}
            message={translate('walks.form.unverifiedPlace')}
          />
        )}
        <CityDateTimeField
          dateLabel={translate('walks.form.date')}
          timeLabel={translate('walks.form.time')}
          instant={values.startsAt}
          error={form.errors.startsAt}
          onChange={(startsAt) => void setFieldValue('startsAt', startsAt)}
        />
        <InviteePicker
          friends={friends}
          selectedIds={values.inviteeIds}
          error={errors.inviteeIds?.toString()}
          onChange={(inviteeIds) => void setFieldValue('inviteeIds', inviteeIds)}
        />
        <FormTextField
          name="note"
          label={translate('walks.form.note')}
          placeholder={translate('walks.form.notePlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
        <AppText variant="caption" color={colors.textSecondary}>
          {translate('walks.form.deliveryHint')}
        </AppText>
      </FormikProvider>
      <DiscardGuard hasUnsavedChanges={form.dirty && !isSubmitting} />
      {isPickingPlace && <PlacePickerSheet onSelect={selectPlace} onClose={() => setIsPickingPlace(false)} />}
    </Screen>
  );
}
