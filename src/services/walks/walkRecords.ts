import { collection, orderBy, query, where } from 'firebase/firestore/lite';

import { type Walk, walkSchema } from '@domain/walks/walk';

import type { Backend } from '../backend/backend';
import { getEndCutoff } from '../backend/endCutoff';
import { fetchRecords } from '../backend/fetchRecords';

/** Returns the upcoming and the recently ended walks of `userId`, soonest first. */
export function fetchUpcomingWalks(backend: Backend, userId: string): Promise<Walk[]> {
  const walksQuery = query(
    collection(backend.firestore, 'walks'),
    where('participantIds', 'array-contains', userId),
    where('startsAt', '>', getEndCutoff()),
    orderBy('startsAt'),
  );
  return fetchRecords(walksQuery, walkSchema);
}
