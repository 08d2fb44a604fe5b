import { type FormikContextType, useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';

import type { Place } from '@domain/places/place';
import { ratingFieldsSchema, type Stars } from '@domain/ratings/rating';

import { translate } from '@/locales/translate';

import { changeRating } from './changeRating';
import type { OwnRating } from './useOwnRating';

interface RatingValues {
  stars: Stars | null;
  comment: string;
}

export function useRatingForm(
  place: Place,
  ownRating: OwnRating | null,
  onSubmitted: () => void,
): FormikContextType<RatingValues> {
  const stars = ownRating?.stars ?? null;
  const comment = ownRating?.comment ?? '';
  const form = useFormik<RatingValues>({
    initialValues: { stars, comment },
    validate: (values) => (values.stars === null ? { stars: translate('ratings.starsRequired') } : {}),
    onSubmit: async (values) => {
      if (await changeRating(place, ownRating, ratingFieldsSchema.parse(values))) {
        onSubmitted();
      }
    },
  });

  // Just after sign-in, the existing rating can arrive once the form is open. It never replaces typed text.
  const showRating = useEffectEvent((values: RatingValues) => {
    if (!form.dirty) {
      form.resetForm({ values });
    }
  });
  useEffect(() => showRating({ stars, comment }), [stars, comment]);

  return form;
}
