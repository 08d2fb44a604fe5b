import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CityEvent } from '@domain/events/event';
import { applySaveChanges } from '@domain/events/savedEvent';

import { getSavedEventsQuery } from '@/stores/savedEvents';
import { useUser } from '@/stores/session';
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
    data: events,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...getSavedEventsQuery(backend, userId),
    enabled: isSignedIn,
  });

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
  if (isSignedIn && events === undefined) {
    return { ...currentState, status: error === null ? 'loading' : 'error', error, refresh };
  }
  return { ...currentState, status: 'ready', error: isFetching ? null : error, refresh };
}
