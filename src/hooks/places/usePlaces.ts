import type { Place } from '@domain/places/place';

import { placeSource } from '@/services/content/contentSource';

import { type ContentState, useContent } from '../content/useContent';

export function usePlaces(): ContentState<Place> {
  return useContent(placeSource);
}
