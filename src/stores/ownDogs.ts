import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import type { Dog } from '@domain/dogs/dog';

import type { Backend } from '@/services/backend/backend';
import { fetchDogs } from '@/services/dogs/dogRecords';
import { fetchWithStoredCopy } from '@/services/storage/fetchWithStoredCopy';
import { getStoredDogs } from '@/services/storage/userData';

import { getUserQueryKey } from './session';

export function getDogsQueryKey(userId: string | undefined): unknown[] {
  return getUserQueryKey(userId, 'dogs');
}

export function getDogsQuery(backend: Backend, userId: string | undefined): UseQueryOptions<Dog[]> {
  return {
    queryKey: getDogsQueryKey(userId),
    queryFn:
      userId === undefined
        ? skipToken
        : (context) => fetchWithStoredCopy(context, getStoredDogs(userId), () => fetchDogs(backend, userId)),
  };
}
