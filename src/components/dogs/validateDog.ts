import { dogFieldsSchema } from '@domain/dogs/dog';
import { toIsoDate } from '@domain/dogs/dogAge';

import { getFormErrors } from '@/components/forms/getFormErrors';
import type { DogFormValues } from '@/hooks/dogs/useDogForm';
import { translate } from '@/locales/translate';
import { getServerNow } from '@/services/serverClock';

export function validateDog(values: DogFormValues): Record<string, string> {
  const errors = getFormErrors(dogFieldsSchema, values, {
    name: translate('dogs.errors.name'),
    breed: translate('dogs.errors.breed'),
    birthDate: translate('dogs.errors.birthDate'),
    sex: translate('dogs.errors.sex'),
    size: translate('dogs.errors.size'),
  });
  const isInFuture = values.birthDate > toIsoDate(new Date(getServerNow()));
  return isInFuture ? { ...errors, birthDate: translate('dogs.errors.futureBirthDate') } : errors;
}
