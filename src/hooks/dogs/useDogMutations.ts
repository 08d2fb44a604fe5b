import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type Dog, type DogFields, isVisibleForMatching, MAX_DOG_COUNT } from '@domain/dogs/dog';

import { translate } from '@/locales/translate';
import { DogLimitError } from '@/services/dogs/dogLimitError';
import { createDog, deleteDog, updateDog } from '@/services/dogs/dogRecords';
import { getErrorMessage } from '@/services/errorMessage';
import { saveApproxLocation } from '@/services/matches/approxLocation';
import { getStoredDogs } from '@/services/storage/userData';
import { selectDog } from '@/stores/dogSelection';
import { getDogsQueryKey } from '@/stores/ownDogs';
import { getUserQueryKey } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

import { useServices } from '../app/useServices';

interface DogMutations {
  creation: UseMutationResult<string, Error, { fields: DogFields; failedAttempts: readonly DogFields[] }>;
  update: UseMutationResult<void, Error, { dogId: string; changes: Partial<DogFields> }>;
  deletion: UseMutationResult<void, Error, string>;
}

/** Writes to the dogs of `ownerId`. A success shows in `useMyDogs` at once, and a failure in a toast. */
export function useDogMutations(ownerId: string): DogMutations {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getDogsQueryKey(ownerId);

  function applyChange(change: (dogs: Dog[]) => Dog[]): void {
    const dogs = queryClient.setQueryData<Dog[]>(queryKey, (cachedDogs) => cachedDogs && change(cachedDogs));
    void queryClient.invalidateQueries({ queryKey });
    // An edit that is undone would otherwise show its cached ranking, and store no position.
    void queryClient.invalidateQueries({
      queryKey: getUserQueryKey(ownerId, 'matches'),
      refetchType: 'none',
    });
    if (dogs === undefined) {
      return;
    }
    getStoredDogs(ownerId).write(dogs).catch(console.warn);
    // The position is stored for matching only, so it is erased with the last visible dog.
    if (!dogs.some(isVisibleForMatching)) {
      saveApproxLocation(backend, ownerId, null).catch(console.warn);
    }
  }

  function handleError(error: Error): void {
    showErrorToast(
      error instanceof DogLimitError
        ? translate('dogs.errors.limit', { maximum: MAX_DOG_COUNT })
        : getErrorMessage(error),
    );
    // The write may have failed because another device changed the dogs, or only its response was lost.
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    creation: useMutation({
      mutationFn: ({ fields, failedAttempts }) => createDog(backend, ownerId, fields, failedAttempts),
      onSuccess: (dogId, { fields }) => {
        const dog = { ...fields, id: dogId, ownerId, isModerated: false };
        applyChange((dogs) => [...dogs.filter(({ id }) => id !== dogId), dog]);
        selectDog(dogId);
      },
      onError: handleError,
    }),
    update: useMutation({
      mutationFn: ({ dogId, changes }) => updateDog(backend, dogId, changes),
      onSuccess: (_result, { dogId, changes }) =>
        applyChange((dogs) => dogs.map((dog) => (dog.id === dogId ? { ...dog, ...changes } : dog))),
      onError: handleError,
    }),
    deletion: useMutation({
      mutationFn: (dogId) => deleteDog(backend, dogId),
      onSuccess: (_result, dogId) => applyChange((dogs) => dogs.filter(({ id }) => id !== dogId)),
      onError: handleError,
    }),
  };
}
