import { collection, doc, query, where } from 'firebase/firestore/lite';

import type { ContentByKind, ContentKind } from '@domain/editor/contentKinds';
import { promotionSchema } from '@domain/promotions/promotion';
import { documentIdSchema } from '@domain/records/fields';

import type { Backend } from '../backend/backend';
import { fetchRecord, fetchRecords } from '../backend/fetchRecords';
import { articleSource } from '../content/articleSource';
import type { ContentSource } from '../content/contentSource';
import { redZoneSource } from '../content/redZoneSource';
import { placeSource } from '../content/placeSource';
import { eventSource } from '../content/eventSource';

export const CONTENT_SOURCES: { [Kind in ContentKind]: ContentSource<ContentByKind[Kind]> } = {
  places: placeSource,
  redZones: redZoneSource,
  // The rules allow the query for changed promotions to editors only.
  promotions: {
    collectionName: 'promotions',
    schema: promotionSchema,
    getInitialQueries: () => [[where('active', '==', true)]],
  },
  events: eventSource,
  infoArticles: articleSource,
};

export function fetchUnpublishedRecords<Kind extends ContentKind>(
  { firestore }: Backend,
  kind: Kind,
): Promise<ContentByKind[Kind][]> {
  const unpublishedQuery = query(collection(firestore, kind), where('active', '==', false));
  return fetchRecords(unpublishedQuery, CONTENT_SOURCES[kind].schema);
}

/** `id` comes from a link, so it may be invalid. */
export async function fetchEditableRecord<Kind extends ContentKind>(
  { firestore }: Backend,
  kind: Kind,
  id: string,
): Promise<ContentByKind[Kind] | null> {
  const isValidId = documentIdSchema.safeParse(id).success;
  return isValidId ? fetchRecord(doc(firestore, kind, id), CONTENT_SOURCES[kind].schema) : null;
}
