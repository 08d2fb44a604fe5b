import { type QueryConstraint, where } from 'firebase/firestore/lite';
import type { z } from 'zod';

import { type Place, PLACE_CATEGORIES, placeSchema } from '@domain/places/place';
import type { ContentMetadata } from '@domain/records/fields';
import { type RedZone, redZoneSchema } from '@domain/zones/redZone';

/** A Firestore collection that the phone keeps a copy of. */
export interface ContentSource<Content extends ContentMetadata> {
  collectionName: string;
  schema: z.ZodType<Content>;
  /** The constraints of each query of the first load. Later loads fetch changes only. */
  getInitialQueries(): QueryConstraint[][];
}

export interface ContentSnapshot<Content> {
  records: Content[];
  /** The server's `updatedAt` up to which `records` is complete. Null until a first load succeeds. */
  cursor: { seconds: number; nanoseconds: number } | null;
}

export const placeSource: ContentSource<Place> = {
  collectionName: 'places',
  schema: placeSchema,
  getInitialQueries: () =>
    PLACE_CATEGORIES.map((category) => [where('active', '==', true), where('category', '==', category)]),
};

export const redZoneSource: ContentSource<RedZone> = {
  collectionName: 'redZones',
  schema: redZoneSchema,
  getInitialQueries: () => [[where('active', '==', true)]],
};
