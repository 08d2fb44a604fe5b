import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import type { Dog } from '@domain/dogs/dog';

import type { Backend } from '@/services/backend/backend';
import { fetchDogs } from '@/services/dogs/dogRecords';
import { queryClient } from '@/services/queryClient';
import { getStoredDogs } from '@/services/storage/userData';

import { getUserQueryKey } from './session';

export function getDogsQueryKey(userId: string | undefined): unknown[] {
  return getUserQueryKey(userId, 'dogs');
}

/** A newer request or a sign-out aborts `signal`. */
async function loadDogs(backend: Backend, userId: string, signal: AbortSignal): Promise<Dog[]> {
  const queryKey = getDogsQueryKey(userId);
  const storedDogs = await getStoredDogs(userId).read();
  if (storedDogs !== null && !signal.aborted && queryClient.getQueryData(queryKey) === undefined) {
    queryClient.setQueryData(queryKey, storedDogs, { updatedAt: 0 });
  }

  const dogs = await fetchDogs(backend, userId);
  if (!signal.aborted) {
    await getStoredDogs(userId).write(dogs).catch(console.warn);
  }
  return dogs;
}

export function getDogsQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Dog[]> {
  return {
    queryKey: getDogsQueryKey(userId),
    queryFn: userId === undefined ? skipToken : ({ signal }) => loadDogs(backend, userId, signal),
  };
}
