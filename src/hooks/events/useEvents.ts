import { useMemo } from 'react';

import { keepNewestCopies } from '@domain/events/agenda';
import type { CityEvent } from '@domain/events/event';

import { fetchEvent } from '@/services/backend/events';
import { eventSource } from '@/services/content/eventSource';

import { type ContentState, useContent } from '../content/useContent';
import { type LinkedRecord, useLinkedRecord } from '../content/useLinkedRecord';
import { type SavedEvents, useSavedEvents } from './useSavedEvents';

interface Events extends ContentState<CityEvent> {
  saved: SavedEvents;
}

/** Returns the cached events and the user's saved ones, each in its newest version. */
export function useEvents(): Events {
  const content = useContent(eventSource);
  const saved = useSavedEvents();
  const records = useMemo(
    () => keepNewestCopies([...content.records, ...saved.eventsById.values()]),
    [content.records, saved.eventsById],
  );
  return { ...content, records, saved, refresh: () => Promise.all([content.refresh(), saved.refresh()]) };
}

export function useEvent(id: string): LinkedRecord<CityEvent> {
  const { records } = useEvents();
  return useLinkedRecord({ collectionName: 'events', id, listedRecords: records, fetchById: fetchEvent });
}
