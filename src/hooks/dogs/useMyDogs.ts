import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Dog } from '@domain/dogs/dog';

import { fetchDogs } from '@/services/dogs/dogRecords';
import { getUserQueryKey, useUser } from '@/stores/session';

import { useServices } from '../app/useServices';

export function getDogsQueryKey(userId: string | undefined): unknown[] {
  return getUserQueryKey(userId, 'dogs');
}

/** The signed-in user's dogs, in id order. For a guest, `data` stays undefined. */
export function useMyDogs(): UseQueryResult<Dog[]> {
  const { backend } = useServices();
  const user = useUser();
  return useQuery({
    queryKey: getDogsQueryKey(user?.id),
    queryFn: user ? () => fetchDogs(backend, user.id) : skipToken,
  });
}
