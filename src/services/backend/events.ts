import {
  collection,
  doc,
  documentId,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { type CityEvent, eventSchema } from '@domain/events/event';
import { getSavedEventId, type SaveChange, savedEventSchema } from '@domain/events/savedEvent';

import { withTimeout } from '../withTimeout';
import type { Backend } from './backend';
import { fetchRecord, fetchRecords } from './fetchRecords';

/** Firestore's limit for the values of an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

export function fetchEvent({ firestore }: Backend, eventId: string): Promise<CityEvent | null> {
  return fetchRecord(doc(firestore, 'events', eventId), eventSchema);
}

/** Returns the events that `userId` saved, including past and withdrawn ones. */
export async function fetchSavedEvents({ firestore }: Backend, userId: string): Promise<CityEvent[]> {
  const savedQuery = query(collection(firestore, 'savedEvents'), where('userId', '==', userId));
  const eventIds = (await fetchRecords(savedQuery, savedEventSchema)).map(({ eventId }) => eventId);

  const requests: Promise<CityEvent[]>[] = [];
  for (let startIndex = 0; startIndex < eventIds.length; startIndex += MAX_IDS_PER_QUERY) {
    const idFilter = where(documentId(), 'in', eventIds.slice(startIndex, startIndex + MAX_IDS_PER_QUERY));
    requests.push(fetchRecords(query(collection(firestore, 'events'), idFilter), eventSchema));
  }
  return (await Promise.all(requests)).flat();
}

export function sendSaveChange(
  { firestore }: Backend,
  userId: string,
  { event, isSaved }: SaveChange,
): Promise<void> {
  const reference = doc(firestore, 'savedEvents', getSavedEventId(userId, event.id));
  const batch = writeBatch(firestore);
  if (isSaved) {
    batch.set(reference, { userId, eventId: event.id, savedAt: serverTimestamp() });
  } else {
    batch.delete(reference);
  }
  return withTimeout(batch.commit());
}
