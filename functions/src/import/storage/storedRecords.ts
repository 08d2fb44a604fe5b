import type { CollectionReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { toPlainRecord } from '../../../../domain/records/toPlainRecord';
import type { ContentFields } from '../../content/writeContent';
import type { ContentKind } from '../kinds/contentKind';

const fieldsSchema = z.record(z.string(), z.unknown());

/** The values that imports last gave to a record. They stay out of the record, which every phone downloads. */
const baselineSchema = z.object({
  source: z.object({ sourceId: z.string().nullable(), fields: fieldsSchema }).optional(),
  export: z.object({ version: z.number().nullable(), fields: fieldsSchema }).optional(),
});

export type Baseline = z.infer<typeof baselineSchema>;

export interface StoredRecord {
  fields: ContentFields;
  baseline: Baseline;
}

export function getBaselineCollection(firestore: Firestore, kind: ContentKind): CollectionReference {
  return firestore.collection(`imports/${kind.collectionName}/importBaselines`);
}

export function toStoredRecords(
  documents: DocumentSnapshot[],
  baselines: DocumentSnapshot[],
): Map<string, StoredRecord> {
  const baselinesById = new Map(baselines.map((snapshot) => [snapshot.id, snapshot.data()]));
  return new Map(
    documents
      .filter(({ exists }) => exists)
      .map((snapshot) => [
        snapshot.id,
        {
          fields: toPlainRecord(snapshot),
          baseline: baselineSchema.parse(baselinesById.get(snapshot.id) ?? {}),
        },
      ]),
  );
}

export async function readStoredRecords(
  firestore: Firestore,
  kind: ContentKind,
): Promise<Map<string, StoredRecord>> {
  const [documents, baselines] = await Promise.all([
    firestore.collection(kind.collectionName).get(),
    getBaselineCollection(firestore, kind).get(),
  ]);
  return toStoredRecords(documents.docs, baselines.docs);
}
