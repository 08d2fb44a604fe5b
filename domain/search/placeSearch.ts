import type { Place, PlaceCategory } from '../places/place';
import type { SearchResult } from './searchAddressContract';
import { createSearchIndex, type SearchIndex } from './searchIndex';

type SearchablePlace = Pick<Place, 'id' | 'category' | 'name' | 'address' | 'lat' | 'lon'>;

/** In the plural, of which the singular is a prefix. */
const CATEGORY_WORDS: Record<PlaceCategory, string> = {
  park: 'parcs',
  offleash: 'parcs à chiens, espaces de liberté',
  beach: 'plages, baignades',
  restaurant: 'restaurants, restos',
  bar: 'bars',
};

export function setPlaceEntry(
  index: SearchIndex,
  { id, category, name, address, lat, lon }: SearchablePlace,
): void {
  index.setEntry(
    id,
    { kind: 'place', label: name, detail: address, lat, lon, placeId: id },
    CATEGORY_WORDS[category],
  );
}

/** Indexes `places` once and returns a function that searches them. */
export function createPlaceSearch(places: readonly SearchablePlace[]): (query: string) => SearchResult[] {
  const index = createSearchIndex();
  for (const place of places) {
    setPlaceEntry(index, place);
  }
  return index.search;
}
