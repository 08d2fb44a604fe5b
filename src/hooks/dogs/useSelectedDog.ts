import type { Dog } from '@domain/dogs/dog';

import { useDogSelectionStore } from '@/stores/dogSelection';

import { useMyDogs } from './useMyDogs';

/** The dog that the user chose last, or else their first. */
export function useSelectedDog(): Dog | undefined {
  const { data: dogs } = useMyDogs();
  const dogId = useDogSelectionStore((state) => state.dogId);
  return dogs?.find(({ id }) => id === dogId) ?? dogs?.[0];
}
