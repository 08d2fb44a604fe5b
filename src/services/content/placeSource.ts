import { where } from 'firebase/firestore/lite';

import { type Place, PLACE_CATEGORIES, placeSchema } from '@domain/places/place';

import type { ContentSource } from './contentSource';

export const placeSource: ContentSource<Place> = {
  collectionName: 'places',
  schema: placeSchema,
  getInitialQueries: () =>
    PLACE_CATEGORIES.map((category) => [where('active', '==', true), where('category', '==', category)]),
};
