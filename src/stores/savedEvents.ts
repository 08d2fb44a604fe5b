import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import type { CityEvent } from '@domain/events/event';

import type { Backend } from '@/services/backend/backend';
import { fetchSavedEvents } from '@/services/backend/events';
import { getStoredSavedEvents } from '@/services/storage/userData';

import { getUserQueryKey } from './session';

/** Fetches the user's saved events and stores them on the device. */
export function getSavedEventsQuery(backend: Backend, userId: string): UseQueryOptions<CityEvent[]> {
  return queryOptions<CityEvent[]>({
    queryKey: getUserQueryKey(userId, 'savedEvents', 'server'),
    queryFn: async ({ signal }) => {
      const events = await fetchSavedEvents(backend, userId);
      // A newer request or a sign-out aborts this one.
      if (!signal.aborted) {
        await getStoredSavedEvents(userId).write(events).catch(console.warn);
      }
      return events;
    },
  });
}
