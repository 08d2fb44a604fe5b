import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import type { ContentMetadata } from '@domain/records/fields';
import { parseDocuments } from '@domain/records/parseDocuments';

import type { Backend } from '../backend/backend';
import { withTimeout } from '../withTimeout';
import type { ContentSnapshot, ContentSource } from './contentSource';

const QUERY_TIMEOUT_MS = 45_000;
const EPOCH = new Timestamp(0, 0);

type QueryRunner = (constraints: QueryConstraint[]) => Promise<QueryDocumentSnapshot[]>;

function getCursor(document: QueryDocumentSnapshot | undefined): ContentSnapshot<unknown>['cursor'] {
  const updatedAt: unknown = document?.get('updatedAt');
  const { seconds, nanoseconds } = updatedAt instanceof Timestamp ? updatedAt : EPOCH;
  return { seconds, nanoseconds };
}

async function fetchAll<Content extends ContentMetadata>(
  runQuery: QueryRunner,
  source: ContentSource<Content>,
): Promise<ContentSnapshot<Content>> {
  // The cursor is read first, so that a change made between two queries is fetched by the next refresh.
  const [newest] = await runQuery([where('updatedAt', '>', EPOCH), orderBy('updatedAt', 'desc'), limit(1)]);
  const documents = await Promise.all(source.getInitialQueries().map(runQuery));
  return { records: parseDocuments(source.schema, documents.flat()), cursor: getCursor(newest) };
}

function applyChanges<Content extends ContentMetadata>(
  source: ContentSource<Content>,
  records: readonly Content[],
  changes: readonly QueryDocumentSnapshot[],
): Content[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) {
    if (change.get('active') === false) {
      recordsById.delete(change.id);
    }
  }
  const activeChanges = changes.filter((change) => change.get('active') !== false);
  for (const record of parseDocuments(source.schema, activeChanges)) {
    recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** Brings `snapshot` up to date. Returns the same object when nothing changed, and keeps unchanged records. */
export async function fetchContent<Content extends ContentMetadata>(
  backend: Backend,
  source: ContentSource<Content>,
  snapshot: ContentSnapshot<Content>,
): Promise<ContentSnapshot<Content>> {
  const runQuery: QueryRunner = async (constraints) => {
    const contentQuery = query(collection(backend.firestore, source.collectionName), ...constraints);
    return (await withTimeout(getDocs(contentQuery), QUERY_TIMEOUT_MS)).docs;
  };

  if (snapshot.cursor === null) {
    return fetchAll(runQuery, source);
  }
  const since = new Timestamp(snapshot.cursor.seconds, snapshot.cursor.nanoseconds);
  const changes = await runQuery([where('updatedAt', '>', since), orderBy('updatedAt')]);
  if (changes.length === 0) {
    return snapshot;
  }
  return { records: applyChanges(source, snapshot.records, changes), cursor: getCursor(changes.at(-1)) };
}
