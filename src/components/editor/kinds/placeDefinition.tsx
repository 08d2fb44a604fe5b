import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { getVerificationNeed } from '@domain/editor/placeVerification';
import { PLACE_DEFAULTS, isVenue, type Place, PLACE_CATEGORIES } from '@domain/places/place';

import { FormTextField } from '@/components/forms/FormTextField';
import { CATEGORY_APPEARANCE } from '@/components/places/placeAppearance';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatInteger } from '@/locales/formatNumbers';
import { translate } from '@/locales/translate';

import { ChoiceField } from '../fields/ChoiceField';
import { OptionalBooleanField } from '../fields/OptionalBooleanField';
import { PhoneField, SourceUrlField } from '../fields/OptionalTextField';
import { PhotosField } from '../fields/PhotosField';
import { PolicyField } from '../fields/PolicyField';
import { PositionField } from '../fields/PositionField';
import { VerificationField } from '../fields/VerificationField';
import type { KindDefinition } from './kindDefinition';

function PlaceFields(): ReactNode {
  const { values } = useFormikContext<Pick<Place, 'category'>>();
  return (
    <>
      <FormTextField name="name" label={translate('editor.fields.name')} />
      <ChoiceField
        name="category"
        label={translate('editor.fields.category')}
        options={PLACE_CATEGORIES}
        getLabel={(category) => translate(`places.categories.${category}`)}
      />
      <PositionField pinImage={values.category} />
      {isVenue(values) ? (
        <PolicyField />
      ) : (
        <>
          <OptionalBooleanField name="isFenced" label={translate('places.tags.fenced')} />
          <OptionalBooleanField name="hasWaterPoint" label={translate('places.tags.waterPoint')} />
        </>
      )}
      <PhotosField />
      <SectionTitle title={translate('editor.fields.details')} />
      <FormTextField name="description" label={translate('editor.fields.description')} multiline />
      <FormTextField name="openingNotes" label={translate('editor.fields.openingNotes')} multiline />
      <PhoneField />
      <SourceUrlField />
      <VerificationField />
    </>
  );
}

export const placeDefinition: KindDefinition<Place> = {
  icon: 'location-outline',
  tone: 'green',
  summarize: ({ length }) =>
    translate('editor.home.published', { count: length, total: formatInteger(length) }),
  describe: ({ category, name, address }) => ({
    ...CATEGORY_APPEARANCE[category],
    title: name,
    subtitle: [translate(`places.categories.${category}`), address].filter(Boolean).join(' · '),
  }),
  getTags(place, now) {
    const need = getVerificationNeed(place, now);
    return need === null ? [] : [{ label: translate(`editor.verification.${need}`), tone: 'orange' }];
  },
  needsVerification: (place, now) => getVerificationNeed(place, now) !== null,
  createValues: () => ({
    category: 'restaurant',
    name: '',
    lat: null,
    lon: null,
    ...PLACE_DEFAULTS,
  }),
  getErrorMessages: () => ({
    lat: translate('editor.errors.position'),
    phone: translate('editor.errors.phone'),
  }),
  Fields: PlaceFields,
};
