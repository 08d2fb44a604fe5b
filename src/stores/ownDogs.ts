import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { type Dog, dogSchema } from '@domain/dogs/dog';

import type { Backend } from '@/services/backend/backend';
import { fetchDogs } from '@/services/dogs/dogRecords';
import { queryClient } from '@/services/queryClient';
import { defineStoredValue, type StoredValue } from '@/services/storage/storedValue';

import { getUserQueryKey, useSessionStore } from './session';

/** The copy that shows until the server answers. It is removed when its user signs out. */
function getStoredDogs(userId: string): StoredValue<Dog[]> {
  return defineStoredValue(`dogs/${userId}`, 1, z.array(dogSchema));
}

useSessionStore.subscribe(({ user }, { user: previousUser }) => {
  if (previousUser !== null && previousUser.id !== user?.id) {
    getStoredDogs(previousUser.id).remove().catch(console.warn);
  }
});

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
