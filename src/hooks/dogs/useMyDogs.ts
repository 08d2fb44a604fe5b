import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Dog } from '@domain/dogs/dog';

import { getDogsQuery } from '@/stores/ownDogs';
import { useUser } from '@/stores/session';

import { useServices } from '../app/useServices';

/** The signed-in user's dogs, in id order. For a guest, `data` stays undefined. */
export function useMyDogs(): UseQueryResult<Dog[]> {
  return useQuery(getDogsQuery(useServices().backend, useUser()?.id));
}
