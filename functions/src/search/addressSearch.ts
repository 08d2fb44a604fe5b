import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { placeSchema } from '../../../domain/places/place';
import { parseDocuments } from '../../../domain/records/parseDocuments';
import { setPlaceEntry } from '../../../domain/search/placeSearch';
import type { SearchResult } from '../../../domain/search/searchAddressContract';
import { createSearchIndex } from '../../../domain/search/searchIndex';
import type { StreetEntry } from '../../../domain/search/street';

const REFRESH_INTERVAL_MS = 60_000;

const indexedPlaceSchema = placeSchema.pick({
  id: true,
  category: true,
  name: true,
  address: true,
  lat: true,
  lon: true,
  active: true,
});

export type AddressSearch = (query: string, now: number) => Promise<SearchResult[]>;

/** Keeps `streets` and the published places in memory, and reads only the places changed since the last refresh. */
export function createAddressSearch(firestore: Firestore, streets: readonly StreetEntry[]): AddressSearch {
  const index = createSearchIndex();
  streets.forEach((street, streetIndex) => {
    index.setEntry(`streets/${streetIndex}`, { ...street, placeId: null });
  });
  let cursor = Timestamp.fromMillis(0);
  let refreshedAt = -Infinity;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshPlaces(now: number): Promise<void> {
    const snapshot = await firestore
      .collection('places')
      .where('updatedAt', '>', cursor)
      .orderBy('updatedAt')
      .select('category', 'name', 'address', 'lat', 'lon', 'active', 'updatedAt')
      .get();
    for (const place of parseDocuments(indexedPlaceSchema, snapshot.docs)) {
      if (place.active) {
        setPlaceEntry(index, place);
      } else {
        index.deleteEntry(place.id);
      }
    }
    cursor = (snapshot.docs.at(-1)?.get('updatedAt') as Timestamp | undefined) ?? cursor;
    refreshedAt = now;
  }

  return async (query, now) => {
    if (now - refreshedAt >= REFRESH_INTERVAL_MS) {
      pendingRefresh ??= refreshPlaces(now).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return index.search(query);
  };
}
