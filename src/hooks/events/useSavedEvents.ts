import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CityEvent } from '@domain/events/event';
import { applySaveChanges } from '@domain/events/savedEvent';

import { getStoredSavedEvents } from '@/services/storage/userData';
import { getSavedEventsQuery } from '@/stores/savedEvents';
import { getUserQueryKey, useUser } from '@/stores/session';
import { usePendingItems } from '@/stores/syncQueue';

import { useServices } from '../app/useServices';
import type { ContentState } from '../content/useContent';

export interface SavedEvents extends Omit<ContentState<CityEvent>, 'records'> {
  /** Includes the effect of the pending changes. Empty for a guest. */
  eventsById: ReadonlyMap<string, CityEvent>;
  pendingIds: ReadonlySet<string>;
}

/** Returns the device's copy until the server answers. */
export function useSavedEvents(): SavedEvents {
  const { backend } = useServices();
  const userId = useUser()?.id ?? '';
  const isSignedIn = userId !== '';
  const pendingItems = usePendingItems();
  const {
    data: serverEvents,
    error,
    refetch,
  } = useQuery({
    ...getSavedEventsQuery(backend, userId),
    enabled: isSignedIn,
  });
  const { data: storedEvents, isPending: isReadingStorage } = useQuery({
    queryKey: getUserQueryKey(userId, 'savedEvents', 'device'),
    queryFn: () => getStoredSavedEvents(userId).read(),
    enabled: isSignedIn,
    staleTime: 'static',
  });
  const events = serverEvents ?? storedEvents ?? null;

  const currentState = useMemo(() => {
    const changes = pendingItems.flatMap(({ action }) =>
      action.type === 'setEventSaved' ? action.payload : [],
    );
    return {
      eventsById: applySaveChanges(events ?? [], changes),
      pendingIds: new Set(changes.map(({ event }) => event.id)),
    };
  }, [events, pendingItems]);

  const refresh = (): Promise<unknown> => (isSignedIn ? refetch() : Promise.resolve());
  if (isSignedIn && events === null) {
    return {
      ...currentState,
      status: error === null || isReadingStorage ? 'loading' : 'error',
      error,
      refresh,
    };
  }
  return { ...currentState, status: 'ready', error, refresh };
}
