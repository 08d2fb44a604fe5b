import { type FormikContextType, type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';

import { type Dog, type DogFields, dogFieldsSchema, getChangedFields } from '@domain/dogs/dog';

import { translate } from '@/locales/translate';
import { playSuccessHaptic } from '@/services/device/haptics';
import { showToast } from '@/stores/toast';

import { goBack } from '../app/goBack';
import { useDogMutations } from './useDogMutations';

export interface DogFormValues extends Omit<DogFields, 'sex' | 'size'> {
  sex: DogFields['sex'] | null;
  size: DogFields['size'] | null;
}

const NEW_DOG_VALUES: DogFormValues = {
  name: '',
  breed: '',
  birthDate: '',
  sex: null,
  size: null,
  energy: 2,
  traits: [],
  photoUrl: null,
  matchable: false,
  radiusKm: 5,
};

function finishSave(): void {
  playSuccessHaptic();
  showToast(translate('dogs.saved'));
  goBack();
}

/** The form that edits `dog`, or creates one without it. It leaves the screen once saved. */
export function useDogForm(
  ownerId: string,
  dog: Dog | undefined,
  validate: (values: DogFormValues) => FormikErrors<DogFormValues>,
): FormikContextType<DogFormValues> {
  const { creation, update } = useDogMutations(ownerId);
  // The server holds one of these if only the response was lost.
  const [failedAttempts, setFailedAttempts] = useState<DogFields[]>([]);
  const [initialDog, setInitialDog] = useState(dog);

  const form = useFormik<DogFormValues>({
    initialValues: initialDog ?? NEW_DOG_VALUES,
    enableReinitialize: true,
    validate,
    onSubmit: (values, { setSubmitting }) => {
      const fields = dogFieldsSchema.parse(values);
      const callbacks = {
        onSuccess: finishSave,
        onError: () => {
          setFailedAttempts([...failedAttempts, fields]);
          setSubmitting(false);
        },
      };
      if (initialDog === undefined) {
        creation.mutate({ fields, failedAttempts }, callbacks);
      } else {
        // Only edited fields are written, so that a change made meanwhile on another device is kept.
        const changes = getChangedFields(fields, [initialDog, ...failedAttempts]);
        update.mutate({ dogId: initialDog.id, changes }, callbacks);
      }
    },
  });

  // The form may open on the device's copy. A newer version replaces it unless the user has started editing.
  if (dog !== initialDog && !form.dirty && !form.isSubmitting && failedAttempts.length === 0) {
    setInitialDog(dog);
  }
  return form;
}
