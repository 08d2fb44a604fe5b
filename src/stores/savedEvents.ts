import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import type { CityEvent } from '@domain/events/event';

import type { Backend } from '@/services/backend/backend';
import { fetchSavedEvents } from '@/services/backend/events';
import { fetchWithStoredCopy } from '@/services/storage/fetchWithStoredCopy';
import { getStoredSavedEvents } from '@/services/storage/userData';

import { getUserQueryKey } from './session';

export function getSavedEventsQuery(backend: Backend, userId: string): UseQueryOptions<CityEvent[]> {
  return queryOptions<CityEvent[]>({
    queryKey: getUserQueryKey(userId, 'savedEvents'),
    queryFn: (context) =>
      fetchWithStoredCopy(context, getStoredSavedEvents(userId), () => fetchSavedEvents(backend, userId)),
  });
}
