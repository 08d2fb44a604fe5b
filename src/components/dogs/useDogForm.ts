import { type FormikContextType, useFormik } from 'formik';

import { type Dog, type DogFields, dogFieldsSchema } from '@domain/dogs/dog';
import { toIsoDate } from '@domain/dogs/dogAge';

import { translate } from '@/locales/translate';
import { playSuccessHaptic } from '@/services/device/haptics';
import { showToast } from '@/stores/toast';

import { goBack } from '@/hooks/app/goBack';
import { getFormErrors } from '@/components/forms/getFormErrors';
import { useDogMutations } from '@/hooks/dogs/useDogMutations';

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

function validateDog(values: DogFormValues): Record<string, string> {
  const errors = getFormErrors(dogFieldsSchema, values, {
    name: translate('dogs.errors.name'),
    breed: translate('dogs.errors.breed'),
    birthDate: translate('dogs.errors.birthDate'),
    sex: translate('dogs.errors.sex'),
    size: translate('dogs.errors.size'),
  });
  const isInFuture = values.birthDate > toIsoDate(new Date());
  return isInFuture ? { ...errors, birthDate: translate('dogs.errors.futureBirthDate') } : errors;
}

/** Only edited fields are written, so that a change made meanwhile on another device is kept. */
function getChanges(dog: Dog, fields: DogFields): Partial<DogFields> {
  const entries = Object.entries(fields).filter(
    ([key, value]) => String(value) !== String(dog[key as keyof DogFields]),
  );
  return Object.fromEntries(entries);
}

/** The form that edits `dog`, or creates one without it. It leaves the screen once saved. */
export function useDogForm(ownerId: string, dog: Dog | undefined): FormikContextType<DogFormValues> {
  const { creation, update } = useDogMutations(ownerId);

  function finishSave(): void {
    playSuccessHaptic();
    showToast(translate('dogs.saved'));
    goBack();
  }

  return useFormik<DogFormValues>({
    initialValues: dog ?? NEW_DOG_VALUES,
    validate: validateDog,
    onSubmit: (values, { setSubmitting }) => {
      const fields = dogFieldsSchema.parse(values);
      const callbacks = { onSuccess: finishSave, onError: () => setSubmitting(false) };
      if (dog === undefined) {
        creation.mutate(fields, callbacks);
      } else {
        update.mutate({ dogId: dog.id, changes: getChanges(dog, fields) }, callbacks);
      }
    },
  });
}
