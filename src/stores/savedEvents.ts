import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { type CityEvent, eventSchema } from '@domain/events/event';

import type { Backend } from '@/services/backend/backend';
import { fetchSavedEvents } from '@/services/backend/events';
import { defineStoredValue, type StoredValue } from '@/services/storage/storedValue';

import { getUserQueryKey } from './session';

/** The content cache drops withdrawn events and never loads past ones, so saved events have their own copy. */
export function getStoredSavedEvents(userId: string): StoredValue<CityEvent[]> {
  return defineStoredValue(`savedEvents/${userId}`, 1, z.array(eventSchema));
}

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
