import { collection, orderBy, query, Timestamp, where } from 'firebase/firestore/lite';

import { type Walk, WALK_DURATION_MS, walkSchema } from '@domain/walks/walk';

import type { Backend } from '../backend/backend';
import { fetchRecords } from '../backend/fetchRecords';

/** Returns the walks of `userId` that have not ended, soonest first. */
export function fetchUpcomingWalks(backend: Backend, userId: string): Promise<Walk[]> {
  const walksQuery = query(
    collection(backend.firestore, 'walks'),
    where('participantIds', 'array-contains', userId),
    where('startsAt', '>', Timestamp.fromMillis(Date.now() - WALK_DURATION_MS)),
    orderBy('startsAt'),
  );
  return fetchRecords(walksQuery, walkSchema);
}
