import type { Place } from '../places/place';
import type { SearchResult } from './searchAddressContract';
import { createSearchIndex } from './searchIndex';

type SearchablePlace = Pick<Place, 'id' | 'name' | 'address' | 'lat' | 'lon'>;

export function toPlaceResult({ id, name, address, lat, lon }: SearchablePlace): SearchResult {
  return { kind: 'place', label: name, detail: address, lat, lon, placeId: id };
}

/** Indexes `places` once and returns a function that searches them. */
export function createPlaceSearch(places: readonly SearchablePlace[]): (query: string) => SearchResult[] {
  const index = createSearchIndex();
  for (const place of places) {
    index.setEntry(place.id, toPlaceResult(place));
  }
  return index.search;
}
